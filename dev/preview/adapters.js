// Browser implementations of the app's adapters, with the interface of `nativeAdapters`.
import { camera } from './camera.js';
import { DateTimePicker } from './DateTimePicker.js';
import { createFilesAdapter, downloadFile } from './files.js';
import { location } from './location.js';
import { MapView } from './MapView.js';
import { PdfViewer } from './PdfViewer.js';
import { documentPicker, imagePicker } from './pickers.js';
import { secureStore, storage } from './storage.js';

const noop = () => {};

async function openUrl(url) {
  window.open(url, '_blank', 'noopener');
}

function createPrinter(apiUrl) {
  return {
    async renderPdf({ html }) {
      const response = await fetch(`${apiUrl}/dev/pdf`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ html }),
      });
      if (!response.ok) throw new Error(`POST /dev/pdf returned HTTP status ${response.status}`);
      return URL.createObjectURL(await response.blob());
    },
    printPdf: openUrl,
  };
}

const sharing = {
  shareFile: async (file) => downloadFile(file),
  shareText: async (text) => downloadFile({ uri: URL.createObjectURL(new Blob([text])), name: 'shared.txt' }),
};

const network = {
  addListener(listener) {
    const controller = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

/** An object URL ends in a random UUID. Unlike crypto.randomUUID, it is available over HTTP on a LAN address. */
function createUuid() {
  const url = URL.createObjectURL(new Blob());
  URL.revokeObjectURL(url);
  return url.split('/').at(-1);
}

export async function createBrowserAdapters({ apiUrl }) {
  return {
    secureStore,
    storage,
    files: await createFilesAdapter(),
    camera,
    imagePicker,
    documentPicker,
    printer: createPrinter(apiUrl),
    sharing,
    location,
    haptics: { signalSuccess: noop, signalWarning: noop, signalError: noop, signalSelection: noop },
    network,
    linking: { openSettings: async () => window.alert('On a phone, this opens Settings.'), openUrl },
    keepAwake: { useKeepAwake: noop },
    crypto: { createUuid },
    MapView,
    isMapAvailable: true,
    DateTimePicker,
    PdfViewer,
  };
}
