// The `imagePicker` and `documentPicker` adapters. Each returns the results that a test queued, then a default file.
import { PermissionDeniedError } from '../../../adapters/errors.js';

export function createFakePickers({ createPhoto, createPdf, getCameraPermission }) {
  const nextPhotos = [];
  const nextDocuments = [];
  const recoverablePhotos = [];

  const dequeuePhoto = () => (nextPhotos.length > 0 ? nextPhotos.shift() : createPhoto());

  const imagePicker = {
    takePhoto: jest.fn(async () => {
      if (getCameraPermission() === 'denied') throw new PermissionDeniedError('camera');
      return dequeuePhoto();
    }),
    pickPhotos: jest.fn(async () => [dequeuePhoto(), ...nextPhotos.splice(0)].filter(Boolean)),
    recoverPhotos: jest.fn(async () => recoverablePhotos.splice(0)),
  };

  const documentPicker = {
    pickFile: jest.fn(async () => (nextDocuments.length > 0 ? nextDocuments.shift() : createPdf())),
  };

  // A `file` of null simulates cancellation. `pickPhotos` returns every queued photo at once.
  const controls = {
    setNextPhoto(file) {
      nextPhotos.push(file);
    },
    setNextDocument(file) {
      nextDocuments.push(file);
    },
    setRecoverablePhoto(file = createPhoto()) {
      recoverablePhotos.push(file);
    },
  };

  return { pickers: { imagePicker, documentPicker }, controls };
}
