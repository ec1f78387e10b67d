import {createRoot} from 'react-dom/client';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {App} from '../App';
import {suppressGhostClicks} from './browser/suppressGhostClicks';
import {createPreview} from './createPreview';

// A tall window stands for a phone with a notch and a home indicator; phone.css draws both.
const insets =
  window.innerHeight >= 700
    ? {top: 47, bottom: 28, left: 0, right: 0}
    : {top: 20, bottom: 0, left: 0, right: 0};

suppressGhostClicks();

const preview = await createPreview();
window.preview = preview;
window.parent.dispatchEvent(new Event('previewready'));

createRoot(document.getElementById('root')!).render(
  <SafeAreaInsetsContext value={insets}>
    <App services={preview.services} />
  </SafeAreaInsetsContext>,
);
