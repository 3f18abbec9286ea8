import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import type { Services } from '../../src/platform/services';
import type { Device } from '../standIns/device';
import { BrowserPicker } from './BrowserPicker';
import { createBrowserDevice, eraseAppData } from './createBrowserDevice';
import { startStatusBar } from './statusBar';

declare global {
  interface Window {
    /** The simulated phone. The panel and the end-to-end tests control it. */
    device: Device;
    /** `/app?paused` waits for this call, so that a test can prepare the phone first. */
    launchApp(): void;
  }
}

const root = createRoot(document.querySelector('#root') as HTMLElement);

async function startDevice(): Promise<void> {
  const launchMode = location.search.slice(1);
  history.replaceState(null, '', location.pathname);
  const device = createBrowserDevice();
  if (launchMode === 'fresh-install') await eraseAppData(device);

  const services: Services = {
    ...device,
    dateTimePicker: { presentation: 'inline', Picker: BrowserPicker },
  };
  window.device = device;
  window.launchApp = () => {
    startStatusBar(device);
    root.render(<App services={services} />);
  };
  if (launchMode !== 'paused') window.launchApp();
  window.parent.postMessage('launched', location.origin);
}

// Two tabs would be two app processes on one store, which a phone never has.
const noticeTimer = setTimeout(() => {
  root.render(
    <p className="notice">
      The preview is open in another tab. Close that tab, and Ayumi starts here.
    </p>,
  );
}, 1_000);

void navigator.locks.request('app-process', async () => {
  clearTimeout(noticeTimer);
  await startDevice();
  // The lock is held until this promise settles or the page closes.
  await new Promise(() => {});
});
