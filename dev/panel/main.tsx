import {createRoot} from 'react-dom/client';
import {ControlPanel} from './ControlPanel';

const phoneWindow = document.querySelector('iframe')!.contentWindow!;
const root = createRoot(document.getElementById('panel')!);
let launchCount = 0;

function renderPanel(): void {
  if (phoneWindow.preview) {
    launchCount += 1;
    root.render(
      <ControlPanel
        key={launchCount}
        preview={phoneWindow.preview}
        onRestart={() => phoneWindow.location.reload()}
      />,
    );
  }
}

window.addEventListener('previewready', renderPanel);
renderPanel();
