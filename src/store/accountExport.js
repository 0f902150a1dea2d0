import { toDownloadError } from '../api/errors';
import { createAuthHeaders } from '../api/httpClient';
import { presentSystemModal } from './device';
import { selectToken } from './session/slice';

// One name, so that a new export replaces the last one in the cache.
const FILE_NAME = 'plainlab-export.zip';

/** Downloads the account's ZIP and opens the share sheet. Rejects with an API error. */
export const shareAccountExport =
  () =>
  async (dispatch, getState, { services: { apiUrl, files, share } }) => {
    const uri = await files
      .download(`${apiUrl}/me/export`, {
        headers: createAuthHeaders(selectToken(getState())),
        fileName: FILE_NAME,
        reload: true,
      })
      .catch(error => Promise.reject(toDownloadError(error)));
    await dispatch(
      presentSystemModal(() => share.shareFile(uri, 'application/zip')),
    );
  };
