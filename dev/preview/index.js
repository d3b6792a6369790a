import { App } from '@pipit/mobile/App.js';
import { openDeviceRecords } from '@pipit/mobile/src/services/recordStore.js';
import { createRoot } from 'react-dom/client';
import { previewAdapters } from './adapters/index.js';
import { Controls } from './controls/Controls.js';
import { deviceStore } from './deviceStore.js';

// Acceptance tests drive the simulated device through this handle.
window.deviceStore = deviceStore;

async function renderApp() {
  const { initialTheme } = deviceStore.getState();
  if (initialTheme) {
    await openDeviceRecords(previewAdapters.storage).cacheRecords({ theme: initialTheme });
  }
  createRoot(document.getElementById('root')).render(<App platformAdapters={previewAdapters} />);
}

renderApp();

// The phone is an iframe. Its controls render beside it, in the parent page.
const controlsPanel = window.parent.document.getElementById('controls');
if (controlsPanel) {
  const container = window.parent.document.createElement('div');
  controlsPanel.replaceChildren(container);
  createRoot(container).render(<Controls />);
}
