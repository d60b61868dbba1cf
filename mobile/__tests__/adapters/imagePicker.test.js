// Tests the imagePicker adapter's calls to expo-image-picker and expo-image-manipulator.
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { imagePicker } from '../../adapters/imagePicker.js';
import { createSourceFile } from './fileFixtures.js';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ASSET = { uri: 'file:///picked.heic', width: 0, height: 0 };
const CANCELED_RESULT = { canceled: true, assets: null };
const PERMISSION_ERROR = { name: 'PermissionDeniedError', permission: 'camera' };

function stubDecodedImage(size = { width: 4000, height: 3000 }) {
  const { uri } = createSourceFile('jpeg');
  const image = { ...size, saveAsync: jest.fn(async () => ({ uri })), release: jest.fn() };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image, uri };
}

beforeEach(() => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
  stubDecodedImage();
});

describe('takePhoto', () => {
  test("deletes the picker's copy in the cache directory", async () => {
    const pickedFile = createSourceFile('original');
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: pickedFile.uri }] });

    await imagePicker.takePhoto();

    expect(pickedFile.exists).toBe(false);
  });

  test('returns the photo as a JPEG file', async () => {
    const { image, uri } = stubDecodedImage();

    const photo = await imagePicker.takePhoto();

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    expect(photo).toEqual({
      uri,
      name: expect.stringMatching(/^photo-[\d-]+\.jpg$/),
      mimeType: 'image/jpeg',
      sizeBytes: 4,
    });
  });

  test.each([
    [4000, 3000, 2000, 1500],
    [3000, 4000, 1500, 2000],
    [2001, 2001, 2000, 2000],
    [800, 600, 800, 600],
    [9000, 1, 2000, 1],
  ])('resizes %i × %i to %i × %i', async (width, height, expectedWidth, expectedHeight) => {
    const { context } = stubDecodedImage({ width, height });

    await imagePicker.takePhoto();

    expect(context.resize).toHaveBeenCalledWith({ width: expectedWidth, height: expectedHeight });
  });

  test('releases the native images when saving fails', async () => {
    const { context, image } = stubDecodedImage();
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(imagePicker.takePhoto()).rejects.toThrow('ENOSPC');

    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(2);
  });

  test('resolves null on cancellation', async () => {
    ImagePicker.launchCameraAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await imagePicker.takePhoto()).toBeNull();
  });

  test('throws PermissionDeniedError when the camera permission is denied', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    await expect(imagePicker.takePhoto()).rejects.toMatchObject(PERMISSION_ERROR);
  });

  test('throws PermissionDeniedError on ERR_USER_REJECTED_PERMISSIONS', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

    await expect(imagePicker.takePhoto()).rejects.toMatchObject(PERMISSION_ERROR);
  });
});

describe('pickPhotos', () => {
  test('returns every selected photo', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [ASSET, ASSET] });

    expect(await imagePicker.pickPhotos()).toHaveLength(2);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mediaTypes: ['images'], allowsMultipleSelection: true }),
    );
  });

  test('resolves an empty array on cancellation', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await imagePicker.pickPhotos()).toEqual([]);
  });
});

test.each([
  [{ canceled: false, assets: [ASSET] }, 1],
  [{ code: 'ERR_FAILED_TO_PICK_MEDIA' }, 0],
  [null, 0],
])('recoverPhotos converts the pending result %j to %i photos', async (pendingResult, expectedCount) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await imagePicker.recoverPhotos()).toHaveLength(expectedCount);
});
