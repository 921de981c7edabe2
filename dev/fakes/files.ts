import type { FilePath, FileService, TransferService } from '@services/device/types';

import { type Disk, listKeys, removeKeys } from './disk';

export type Bytes = Uint8Array<ArrayBuffer>;

export type FakeFileService = FileService & {
  readBytes(path: FilePath): Bytes;
  writeBytes(path: FilePath, bytes: Bytes): Promise<void>;
};

function encodeBase64(bytes: Bytes): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export function createFakeFiles(
  disk: Disk,
  createUri: (path: FilePath, bytes: Bytes) => string = path => `file:///${path}`,
): FakeFileService {
  function readBytes(path: FilePath): Bytes {
    const value = disk.entries.get(path);
    if (value === undefined || typeof value === 'string') {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return value;
  }

  const writeBytes = (path: FilePath, bytes: Bytes): Promise<void> => disk.write({ [path]: bytes });

  return {
    readBytes,
    writeBytes,
    getUri: async path =>
      disk.entries.get(path)?.length ? createUri(path, readBytes(path)) : null,
    getSize: async path => disk.entries.get(path)?.length ?? null,
    list: async directory =>
      (listKeys(disk, `${directory}/`) as FilePath[])
        .filter(path => !path.includes('/', directory.length + 1))
        .map(path => ({ path, sizeBytes: readBytes(path).length })),
    readBase64: async path => encodeBase64(readBytes(path)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    move: async (source, destination) =>
      disk.write({ [source]: null, [destination]: readBytes(source) }),
    remove: path => removeKeys(disk, [path, ...listKeys(disk, `${path}/`)]),
  };
}

export function createFakeTransfer(files: FakeFileService, send: typeof fetch): TransferService {
  return {
    async upload({ url, headers, timeoutMs, file, fields }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      const blob = new Blob([files.readBytes(file.path)], { type: file.mimeType });
      body.append('file', blob, file.fileName);
      const signal = AbortSignal.timeout(timeoutMs);
      const response = await send(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
    async download({ url, headers, timeoutMs, destination }) {
      const response = await send(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
      if (!response.ok) {
        return { status: response.status, body: await response.text() };
      }
      await files.writeBytes(destination, new Uint8Array(await response.arrayBuffer()));
      return { status: response.status, body: '' };
    },
  };
}
