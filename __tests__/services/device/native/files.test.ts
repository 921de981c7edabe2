import { files } from '@services/device/native/files';

import { blobUtil, disk, putFile } from './blobUtilStub';

jest.mock('react-native-blob-util', () => require('./blobUtilStub').blobUtil);

test('moving creates the destination directory', async () => {
  putFile('/app/Caches/a.jpg', 'photo');
  await files.move('cache/a.jpg', 'documents/photos/a.jpg');
  expect([...disk.keys()]).toEqual(['/app/Documents/photos/a.jpg']);
});

test('moving replaces an existing file', async () => {
  putFile('/app/Caches/new.jpg', 'new');
  putFile('/app/Caches/old.jpg', 'old');
  await files.move('cache/new.jpg', 'cache/old.jpg');
  expect(disk.get('/app/Caches/old.jpg')?.text).toBe('new');
});

test('concurrent writes can share a new directory', async () => {
  await Promise.all([files.writeText('cache/new/a', 'a'), files.writeText('cache/new/b', 'b')]);
  expect(disk.size).toBe(2);
});

test('a missing file has no size', async () => {
  expect(await files.getSize('documents/missing.jpg')).toBeNull();
});

test('an empty file has no URI', async () => {
  putFile('/app/Documents/empty.jpg', '');
  expect(await files.getUri('documents/empty.jpg')).toBeNull();
});

test('a URI is percent-encoded', async () => {
  putFile('/app/Caches/June #2.pdf', 'pdf');
  expect(await files.getUri('cache/June #2.pdf')).toBe('file:///app/Caches/June%20%232.pdf');
});

test('removing a missing file succeeds', async () => {
  await expect(files.remove('cache/missing')).resolves.toBeUndefined();
});

test('a listing has relative paths and numeric sizes', async () => {
  await files.writeText('documents/photos/a.jpg', 'photo');
  expect(await files.list('documents/photos')).toEqual([
    { path: 'documents/photos/a.jpg', sizeBytes: 5 },
  ]);
});

test('a listing omits a file that was deleted while Android read the directory', async () => {
  await files.writeText('documents/photos/a.jpg', 'photo');
  jest.spyOn(blobUtil.fs, 'lstat').mockResolvedValueOnce([null as never]);
  expect(await files.list('documents/photos')).toEqual([]);
});

test('a missing directory lists nothing', async () => {
  expect(await files.list('documents/photos')).toEqual([]);
});
