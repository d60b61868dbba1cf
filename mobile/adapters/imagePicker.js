// Photos from the camera and the library, converted to JPEG and scaled down.
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { PermissionDeniedError } from './errors.js';
import { createPhotoName, getPhotoSize, JPEG_QUALITY } from './photoFormat.js';

// At quality 1 the picker does not compress, so a photo is compressed only once.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const MAX_SELECTION_COUNT = 10;

async function convertAsset(asset) {
  const context = ImageManipulator.manipulate(asset.uri);
  const nativeObjects = [context];
  try {
    // The picker's width and height may be 0 or precede the EXIF rotation, so the decoded image is measured.
    const originalImage = await context.renderAsync();
    nativeObjects.push(originalImage);
    const resizedImage = await context.resize(getPhotoSize(originalImage)).renderAsync();
    nativeObjects.push(resizedImage);

    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // The picker's full-size copy would otherwise stay on the phone. A file outside the cache is not the app's.
    if (asset.uri.startsWith(Paths.cache.uri)) new File(asset.uri).delete();
    return { uri, name: createPhotoName(), mimeType: 'image/jpeg', sizeBytes: new File(uri).size };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

/** Converts one asset at a time, because a decoded 48-megapixel photo takes about 200 MB. */
async function convertResult(result) {
  const photos = [];
  for (const asset of result?.assets ?? []) photos.push(await convertAsset(asset));
  return photos;
}

async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('camera');

  try {
    const [photo = null] = await convertResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
    return photo;
  } catch (error) {
    // Before Android 10 the camera also requests the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') throw new PermissionDeniedError('camera');
    throw error;
  }
}

/** Opens the system's photo picker, which needs no permission. */
async function pickPhotos() {
  const options = { ...PICKER_OPTIONS, allowsMultipleSelection: true, selectionLimit: MAX_SELECTION_COUNT };
  return convertResult(await ImagePicker.launchImageLibraryAsync(options));
}

/** Returns, once, the photos that arrived after Android destroyed the app while the camera or picker was open. */
async function recoverPhotos() {
  return convertResult(await ImagePicker.getPendingResultAsync());
}

export const imagePicker = { takePhoto, pickPhotos, recoverPhotos };
