import { createRoot } from 'react-dom/client';
import App from '../../App';
import { getDeviceSetting } from './device';
import { emulateFontScale } from './fontScale';
import { reportMovedListRows } from './listLayout';
import { previewServices } from './services';

reportMovedListRows();
const fontScale = Number(getDeviceSetting('fontScale'));
if (fontScale !== 1) {
  emulateFontScale(fontScale);
}

createRoot(document.getElementById('root')).render(
  <App services={previewServices} />,
);
