// Queues photos from the camera or the library, also when Android kills the app while either is open.
import { throwStorageError } from './errors.js';

export function createPhotoCapture({ adapters, queue, userId }) {
  const { storage, imagePicker } = adapters;
  const storageKey = `capture:${userId}`;

  /** `source` is 'camera' or 'library'. Returns no photos when the user cancels. */
  async function selectPhotos(source) {
    if (source === 'library') return imagePicker.pickPhotos();
    const photo = await imagePicker.takePhoto();
    return photo ? [photo] : [];
  }

  async function enqueuePhotos(action, photos) {
    for (const file of photos) await queue.enqueueAction({ ...action, file });
    return photos.length;
  }

  /** Queues `action` once for each selected photo, and returns their number. */
  async function capturePhotos(source, action) {
    await storage.setItem(storageKey, JSON.stringify(action)).catch(throwStorageError);
    try {
      return await enqueuePhotos(action, await selectPhotos(source));
    } finally {
      await storage.removeItem(storageKey);
    }
  }

  /** Completes a capture that was interrupted by the app being killed. */
  async function recoverPhotos() {
    const action = JSON.parse(await storage.getItem(storageKey));
    if (!action) return;
    await enqueuePhotos(action, await imagePicker.recoverPhotos());
    await storage.removeItem(storageKey);
  }

  return { capturePhotos, recoverPhotos };
}
