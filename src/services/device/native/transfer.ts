import BlobUtil, { type FetchBlobResponse, type StatefulPromise } from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

import type {
  DownloadRequest,
  FilePath,
  TransferResponse,
  TransferService,
  UploadRequest,
} from '../types';
import { files, getAbsolutePath } from './files';
import { waitWithTimeout } from './timeout';

/** The library's own `timeout` is not a deadline: it doesn't cover a stalled body on Android. */
function waitForResponse(
  task: StatefulPromise<FetchBlobResponse>,
  timeoutMs: number,
): Promise<FetchBlobResponse> {
  return waitWithTimeout(task, timeoutMs, () => task.cancel());
}

function getStatus(response: FetchBlobResponse): number {
  const { status } = response.info();
  if (!status) {
    throw new Error('The response has no HTTP status');
  }
  return status;
}

async function uploadFile(request: UploadRequest): Promise<TransferResponse> {
  const { url, headers, fields, file, timeoutMs } = request;
  // Android would send a missing file as an empty part.
  if ((await files.getSize(file.path)) === null) {
    throw new Error(`Upload source ${file.path} is missing`);
  }

  const parts = [
    ...Object.entries(fields).map(([name, data]) => ({ name, data })),
    {
      name: 'file',
      // The library writes the name into the part's header without escaping it.
      filename: file.fileName.replace(/["\\\r\n]/g, '_'),
      type: file.mimeType,
      data: BlobUtil.wrap(getAbsolutePath(file.path)),
    },
  ];
  const task = BlobUtil.config({ timeout: timeoutMs }).fetch(
    'POST',
    url,
    { ...headers, 'Content-Type': 'multipart/form-data' },
    parts,
  );
  const response = await waitForResponse(task, timeoutMs);
  return { status: getStatus(response), body: await response.text() };
}

async function downloadFile(request: DownloadRequest): Promise<TransferResponse> {
  const { url, headers, destination, timeoutMs } = request;
  // The library writes error bodies and partial downloads to its target path too.
  const temporaryPath: FilePath = `cache/download-${createUuid()}`;
  const absolutePath = getAbsolutePath(temporaryPath);
  try {
    const task = BlobUtil.config({ path: absolutePath, timeout: timeoutMs }).fetch(
      'GET',
      url,
      headers,
    );
    const status = getStatus(await waitForResponse(task, timeoutMs));
    if (status >= 200 && status < 300) {
      await files.move(temporaryPath, destination);
      return { status, body: '' };
    }
    const hasBody = Boolean(await files.getSize(temporaryPath));
    return { status, body: hasBody ? await BlobUtil.fs.readFile(absolutePath, 'utf8') : '' };
  } finally {
    await files.remove(temporaryPath);
  }
}

export const transfer: TransferService = { upload: uploadFile, download: downloadFile };
