import {
  recoverInterruptedCapture,
  takeProofPhoto,
  type CaptureRequest,
} from '@services/capture/proofPhoto';
import { PHOTO_DIRECTORY, getPhotoPath } from '@services/device/paths';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';

const request: CaptureRequest = {
  userId: 'user-1',
  jobId: 'job-1',
  kind: 'issue',
  quality: 'standard',
  draft: { text: 'Broken sprinkler' },
};

/** Returns a device whose storage is what a kill during the camera launch would leave. */
async function createRelaunchedDevice() {
  const { services } = createFakeDevice();
  const relaunched = createFakeDevice();
  services.camera.capturePhoto = async () => {
    const store = services.storage.openStore('pending-captures');
    const record = await store.getItem(request.userId);
    await relaunched.services.storage
      .openStore('pending-captures')
      .setItem(request.userId, record!);
    return { status: 'cancelled' };
  };
  await takeProofPhoto(services, request);
  return relaunched.services;
}

describe('taking a photo', () => {
  test('stores it in the documents directory under its id', async () => {
    const { services } = createFakeDevice();
    const result = await takeProofPhoto(services, request);
    const photoId = result.status === 'captured' ? result.photo.id : '';
    expect(await services.files.list(PHOTO_DIRECTORY)).toMatchObject([
      { path: getPhotoPath(photoId) },
    ]);
  });

  test('stamps it with the corrected time', async () => {
    const { services } = createFakeDevice();
    services.clock.now = () => Date.parse('2027-06-08T14:27:00Z');
    expect(await takeProofPhoto(services, request)).toMatchObject({
      photo: { takenAt: '2027-06-08T14:27:00.000Z' },
    });
  });

  test('removes the full-size original', async () => {
    const { services } = createFakeDevice();
    const resizePhoto = jest.spyOn(services.camera, 'resizePhoto');
    await takeProofPhoto(services, request);
    expect(await services.files.getSize(resizePhoto.mock.calls[0]![0].source)).toBeNull();
  });

  test.each([
    ['standard', 70],
    ['high', 90],
  ] as const)('resizes %s quality to 1600 px at %d%%', async (quality, percentage) => {
    const { services } = createFakeDevice();
    const resizePhoto = jest.spyOn(services.camera, 'resizePhoto');
    await takeProofPhoto(services, { ...request, quality });
    expect(resizePhoto.mock.calls[0]![0]).toMatchObject({ maxSidePx: 1600, quality: percentage });
  });

  test.each(['denied', 'blocked'] as const)('stops when the permission is %s', async status => {
    const { services } = createFakeDevice({ settings: { cameraPermission: status } });
    expect(await takeProofPhoto(services, request)).toEqual({ status });
  });

  test.each(['cancelled', 'unavailable'] as const)('reports the camera result %s', async status => {
    const { services } = createFakeDevice({ settings: { cameraStatus: status } });
    expect(await takeProofPhoto(services, request)).toEqual({ status });
  });

  test('fails when the disk is full', async () => {
    const { services } = createFakeDevice({ settings: { isDiskFull: true } });
    expect(await takeProofPhoto(services, request)).toEqual({ status: 'failed' });
  });

  test('fails when resizing leaves an empty file', async () => {
    const { services } = createFakeDevice();
    services.camera.resizePhoto = ({ destination }) => services.files.writeText(destination, '');
    expect(await takeProofPhoto(services, request)).toEqual({ status: 'failed' });
  });

  test('opens the camera once for a double tap', async () => {
    const { services } = createFakeDevice();
    const capturePhoto = jest.spyOn(services.camera, 'capturePhoto');
    await Promise.all([takeProofPhoto(services, request), takeProofPhoto(services, request)]);
    expect(capturePhoto).toHaveBeenCalledTimes(1);
  });

  test('leaves nothing to recover', async () => {
    const { services } = createFakeDevice();
    await takeProofPhoto(services, request);
    expect(await recoverInterruptedCapture(services, request.userId)).toBeNull();
  });
});

describe('after the app was killed in the camera', () => {
  test('the photo that was taken is stored', async () => {
    const services = await createRelaunchedDevice();
    await services.files.writeText('cache/original.jpg', 'photo');
    services.camera.findInterruptedPhoto = async () => 'cache/original.jpg';
    const capture = await recoverInterruptedCapture(services, request.userId);
    expect(await services.files.getSize(getPhotoPath(capture!.photo!.id))).toBe(5);
  });

  test('the job and draft are returned even without a photo', async () => {
    const services = await createRelaunchedDevice();
    expect(await recoverInterruptedCapture(services, request.userId)).toEqual({
      request,
      photo: null,
    });
  });

  test('the capture is recovered only once', async () => {
    const services = await createRelaunchedDevice();
    await recoverInterruptedCapture(services, request.userId);
    expect(await recoverInterruptedCapture(services, request.userId)).toBeNull();
  });

  test('another user recovers nothing', async () => {
    const services = await createRelaunchedDevice();
    expect(await recoverInterruptedCapture(services, 'user-2')).toBeNull();
  });
});
