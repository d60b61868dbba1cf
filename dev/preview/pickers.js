// The `imagePicker` and `documentPicker` adapters on the browser's file chooser.
import { PermissionDeniedError } from '@cellhaul/mobile/adapters/errors.js';
import { MIME_TYPES_BY_KIND } from '@cellhaul/mobile/adapters/fileTypes.js';
import { createPhotoName, getPhotoSize, JPEG_QUALITY } from '@cellhaul/mobile/adapters/photoFormat.js';
import { getCameraPermission } from './camera.js';

/** Resolves the selected files, or an empty array on cancellation. */
function selectFiles({ accept, multiple = false }) {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, accept, multiple });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files]);
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

function createFile(blob, name) {
  const mimeType = blob.type || 'application/octet-stream';
  return { uri: URL.createObjectURL(blob), name, mimeType, sizeBytes: blob.size };
}

async function resizePhoto(blob) {
  const bitmap = await createImageBitmap(blob);
  const { width, height } = getPhotoSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, width, height);
  return createFile(await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY }), createPhotoName());
}

export const imagePicker = {
  async takePhoto() {
    if (getCameraPermission() === 'denied') throw new PermissionDeniedError('camera');
    const [selectedFile] = await selectFiles({ accept: 'image/*' });
    return selectedFile ? resizePhoto(selectedFile) : null;
  },
  async pickPhotos() {
    const selectedFiles = await selectFiles({ accept: 'image/*', multiple: true });
    return Promise.all(selectedFiles.map(resizePhoto));
  },
  recoverPhotos: async () => [],
};

export const documentPicker = {
  async pickFile({ kind }) {
    const [selectedFile] = await selectFiles({ accept: MIME_TYPES_BY_KIND[kind].join(',') });
    return selectedFile ? createFile(selectedFile, selectedFile.name) : null;
  },
};
