import { billing } from './billing';
import { CameraView } from './CameraView';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { network } from './network';
import { notifications } from './notifications';
import { passkeys } from './passkeys';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { scanner } from './scanner';
import { screenReader } from './screenReader';
import { share } from './share';
import { storage } from './storage';
import { tokenStore } from './tokenStore';

/**
 * Everything that the app needs from the device. Each adapter documents its
 * own contract, which its stand-in follows too.
 *
 * @typedef {ReturnType<typeof createNativeServices>} Services
 */

/** @param {string} apiUrl The server's base URL, without a trailing slash. */
export function createNativeServices(apiUrl) {
  return {
    apiUrl,
    billing,
    clipboard,
    files,
    network,
    notifications,
    openSocket: url => new WebSocket(url),
    passkeys,
    permissions,
    pickers,
    scanner,
    screenReader,
    share,
    storage,
    tokenStore,
    CameraView,
    DatePicker,
    PdfView,
  };
}
