import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, type ImagePickerResponse } from 'react-native-image-picker';

import { camera } from '@services/device/native/camera';

import { disk, putFile } from './blobUtilStub';

jest.mock('react-native-blob-util', () => require('./blobUtilStub').blobUtil);
jest.mock('react-native-image-picker', () => ({ launchCamera: jest.fn() }));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));

const PICKER_FILE = '/app/Caches/rn_image_picker_lib_temp_1.jpg';
const LAUNCHED_AT = 1_800_000_000_000;

function captureWith(response: ImagePickerResponse) {
  jest.mocked(launchCamera).mockResolvedValue(response);
  return camera.capturePhoto();
}

function captureTemporaryFile() {
  putFile('/app/tmp/photo.jpg', 'photo');
  return captureWith({ assets: [{ uri: 'file:///app/tmp/photo.jpg', type: 'image/jpg' }] });
}

test("a photo moves from the picker's temporary directory into the cache", async () => {
  expect(await captureTemporaryFile()).toMatchObject({ status: 'captured' });
  expect([...disk.keys()]).toEqual([expect.stringMatching('^/app/Caches/capture-')]);
});

test('each photo gets its own path', async () => {
  expect(await captureTemporaryFile()).not.toEqual(await captureTemporaryFile());
});

test('closing the camera is a cancellation', async () => {
  expect(await captureWith({ didCancel: true })).toEqual({ status: 'cancelled' });
});

test.each(['camera_unavailable', 'permission', 'others'] as const)(
  'the error %s makes the camera unavailable',
  async errorCode => {
    expect(await captureWith({ errorCode })).toEqual({ status: 'unavailable' });
  },
);

test('an interrupted photo is found', async () => {
  putFile(PICKER_FILE, 'photo', LAUNCHED_AT + 5_000);
  expect(await camera.findInterruptedPhoto(LAUNCHED_AT)).toBe(
    'cache/rn_image_picker_lib_temp_1.jpg',
  );
});

test.each([
  ['the empty file of an unused camera', PICKER_FILE, '', LAUNCHED_AT],
  ['an earlier photo', PICKER_FILE, 'photo', LAUNCHED_AT - 60_000],
  ['an unrelated file', '/app/Caches/download-1', 'photo', LAUNCHED_AT],
])('%s is not an interrupted photo', async (_, path, text, lastModified) => {
  putFile(path, text, lastModified);
  expect(await camera.findInterruptedPhoto(LAUNCHED_AT)).toBeNull();
});

describe('resizing', () => {
  beforeEach(async () => {
    putFile('/app/Caches/resized.jpg', 'small');
    jest.mocked(ImageResizer.createResizedImage).mockResolvedValue({
      path: '/app/Caches/resized.jpg',
      uri: 'file:///app/Caches/resized.jpg',
      name: 'resized.jpg',
      size: 5,
      width: 1600,
      height: 1200,
    });
    await camera.resizePhoto({
      source: 'cache/a.jpg',
      destination: 'documents/photos/a.jpg',
      maxSidePx: 1600,
      quality: 70,
    });
  });

  test('limits both sides, drops metadata and never enlarges', () => {
    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      ...['file:///app/Caches/a.jpg', 1600, 1600, 'JPEG', 70, 0, null, false],
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  test('moves the result out of the cache', () => {
    expect([...disk.keys()]).toEqual(['/app/Documents/photos/a.jpg']);
  });
});
