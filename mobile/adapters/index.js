// The phone's implementation of every native capability. A "file" is `{ uri, name, mimeType, sizeBytes }`.
import { camera } from './camera.js';
import { crypto } from './crypto.js';
import { DateTimePicker } from './DateTimePicker.js';
import { documentPicker } from './documentPicker.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { imagePicker } from './imagePicker.js';
import { keepAwake } from './keepAwake.js';
import { linking } from './linking.js';
import { location } from './location.js';
import { canRenderMap, MapView } from './MapView.js';
import { network } from './network.js';
import { PdfViewer } from './PdfViewer.js';
import { printer } from './printer.js';
import { secureStore } from './secureStore.js';
import { sharing } from './sharing.js';
import { storage } from './storage.js';

export const nativeAdapters = {
  secureStore,
  storage,
  files,
  camera,
  imagePicker,
  documentPicker,
  printer,
  sharing,
  location,
  haptics,
  network,
  linking,
  keepAwake,
  crypto,
  MapView,
  isMapAvailable: canRenderMap(),
  DateTimePicker,
  PdfViewer,
};
