import { transfer } from '@services/device/native/transfer';
import type { DownloadRequest, UploadRequest } from '@services/device/types';

import { config, disk, fetch, putFile } from './blobUtilStub';

jest.mock('react-native-blob-util', () => require('./blobUtilStub').blobUtil);

const request = {
  url: 'https://example.com/photos',
  headers: { Authorization: 'Bearer a' },
  timeoutMs: 10,
};
const upload: UploadRequest = {
  ...request,
  fields: { kind: 'before' },
  file: { path: 'documents/a.jpg', fileName: 'a.jpg', mimeType: 'image/jpeg' },
};
const download: DownloadRequest = { ...request, destination: 'cache/photos/a.jpg' };

function respondWith(status: number, body: string) {
  fetch.mockImplementation(async () => {
    const targetPath = config.mock.lastCall?.[0].path;
    if (targetPath) {
      putFile(targetPath, body);
    }
    return { info: () => ({ status }), text: () => body };
  });
}

describe('an upload', () => {
  beforeEach(() => putFile('/app/Documents/a.jpg', 'photo'));

  test('sends the fields and the file as multipart', async () => {
    respondWith(200, '{}');
    await transfer.upload(upload);
    expect(fetch).toHaveBeenCalledWith(
      'POST',
      request.url,
      { Authorization: 'Bearer a', 'Content-Type': 'multipart/form-data' },
      [
        { name: 'kind', data: 'before' },
        {
          name: 'file',
          filename: 'a.jpg',
          type: 'image/jpeg',
          data: 'ReactNativeBlobUtil-file:///app/Documents/a.jpg',
        },
      ],
    );
  });

  test.each([401, 413, 500])('resolves with the status %d and its body', async status => {
    respondWith(status, 'refused');
    expect(await transfer.upload(upload)).toEqual({ status, body: 'refused' });
  });

  test('keeps quotes and line breaks out of the file name header', async () => {
    respondWith(200, '{}');
    await transfer.upload({ ...upload, file: { ...upload.file, fileName: 'a"\r\nb.csv' } });
    expect(fetch.mock.lastCall[3][1].filename).toBe('a___b.csv');
  });

  test('of a missing file rejects', async () => {
    disk.clear();
    await expect(transfer.upload(upload)).rejects.toThrow('is missing');
  });

  test('rejects without a network', async () => {
    fetch.mockRejectedValue(new Error('Unable to resolve host'));
    await expect(transfer.upload(upload)).rejects.toThrow('Unable to resolve host');
  });

  test('that stalls is cancelled at its deadline', async () => {
    const cancel = jest.fn();
    fetch.mockReturnValue(Object.assign(new Promise(() => {}), { cancel }));
    await expect(transfer.upload(upload)).rejects.toThrow('Timed out');
    expect(cancel).toHaveBeenCalled();
  });
});

describe('a download', () => {
  test('ends at its destination', async () => {
    respondWith(200, 'photo');
    await transfer.download(download);
    expect([...disk.keys()]).toEqual(['/app/Caches/photos/a.jpg']);
  });

  test('returns an error body', async () => {
    respondWith(401, '{"code":"invalid_token"}');
    expect(await transfer.download(download)).toEqual({
      status: 401,
      body: '{"code":"invalid_token"}',
    });
  });

  test('keeps no file for an error status', async () => {
    respondWith(404, 'Not found');
    await transfer.download(download);
    expect(disk.size).toBe(0);
  });

  test('keeps no partial file when it is interrupted', async () => {
    fetch.mockImplementation(async () => {
      putFile(config.mock.lastCall![0].path!, 'pho');
      throw new Error('Download interrupted.');
    });
    await expect(transfer.download(download)).rejects.toThrow('interrupted');
    expect(disk.size).toBe(0);
  });
});
