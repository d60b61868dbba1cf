// Fake adapters with the interface of `nativeAdapters`, and a `device` object through which a test controls them.
import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import { PermissionDeniedError } from '../../adapters/errors.js';
import { createFakeCamera } from './fakeAdapters/camera.js';
import { createFakeComponents } from './fakeAdapters/components.js';
import { createFakeFiles } from './fakeAdapters/files.js';
import { createFakePickers } from './fakeAdapters/pickers.js';
import { createFakeSecureStore, createFakeStorage } from './fakeAdapters/storage.js';

function createFakeNetwork() {
  const listeners = new Set();
  let isConnected = true;

  const network = {
    addListener(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => {
        listeners.delete(listener);
      };
    },
  };

  /** Changes the connectivity that the phone reports. HTTP requests are not affected. */
  function setConnected(value) {
    isConnected = value;
    act(() => listeners.forEach((listener) => listener(isConnected)));
  }

  return { network, controls: { setConnected } };
}

function createFakeLocation() {
  const listeners = new Set();
  let coordinates = { latitude: 51.9496, longitude: 4.1453 };
  let permissionStatus = 'granted';

  const createPosition = () => ({ capturedAt: new Date().toISOString(), ...coordinates });

  function assertPermission() {
    if (permissionStatus === 'denied') throw new PermissionDeniedError('location');
  }

  const location = {
    async getPosition() {
      assertPermission();
      return createPosition();
    },
    async watchPosition(onPosition) {
      assertPermission();
      listeners.add(onPosition);
      onPosition(createPosition());
      return () => {
        listeners.delete(onPosition);
      };
    },
  };

  const controls = {
    setPosition(position) {
      coordinates = position;
      act(() => listeners.forEach((listener) => listener(createPosition())));
    },
    setLocationPermission(status) {
      permissionStatus = status;
    },
    isWatchingPosition: () => listeners.size > 0,
  };

  return { location, controls };
}

/** Returns the adapters of one phone. Rendering the app again with the same adapters simulates a restart. */
export function createFakeAdapters() {
  const { storage, controls: storageControls } = createFakeStorage();
  const { files, controls: fileControls } = createFakeFiles();
  const { camera, controls: cameraControls } = createFakeCamera();
  const { pickers, controls: pickerControls } = createFakePickers({ ...fileControls, ...cameraControls });
  const { components, controls: componentControls } = createFakeComponents();
  const { network, controls: networkControls } = createFakeNetwork();
  const { location, controls: locationControls } = createFakeLocation();

  const adapters = {
    secureStore: createFakeSecureStore(),
    storage,
    files,
    camera,
    ...pickers,
    printer: { renderPdf: jest.fn(async () => fileControls.createPdf().uri), printPdf: jest.fn(async () => {}) },
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    location,
    haptics: { signalSuccess: jest.fn(), signalWarning: jest.fn(), signalError: jest.fn(), signalSelection: jest.fn() },
    network,
    linking: { openSettings: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) },
    keepAwake: { useKeepAwake: jest.fn() },
    crypto: { createUuid: () => randomUUID() },
    ...components,
  };

  const device = {
    ...storageControls,
    ...fileControls,
    ...cameraControls,
    ...pickerControls,
    ...componentControls,
    ...networkControls,
    ...locationControls,
  };

  return { adapters, device };
}
