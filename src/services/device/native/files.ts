import BlobUtil, { type ReactNativeBlobUtilStat } from 'react-native-blob-util';

import type { FileEntry, FilePath, FileService } from '../types';

const { fs } = BlobUtil;

export function getAbsolutePath(path: FilePath): string {
  const root = path.startsWith('documents/') ? fs.dirs.DocumentDir : fs.dirs.CacheDir;
  return root + path.slice(path.indexOf('/'));
}

export function getFileUri(path: FilePath): string {
  return `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

export function getPathFromUri(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

async function createParentDirectory(path: FilePath): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // `mkdir` rejects for a directory that exists, or that a concurrent call just created.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

/** Moves a file that a library wrote at `absoluteSource`, which can be outside our directories. */
export async function importFile(absoluteSource: string, destination: FilePath): Promise<void> {
  await createParentDirectory(destination);
  // On iOS, `mv` fails when the destination exists.
  await removePath(destination);
  await fs.mv(absoluteSource, getAbsolutePath(destination));
}

async function removePath(path: FilePath): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

async function getSize(path: FilePath): Promise<number | null> {
  const absolutePath = getAbsolutePath(path);
  return (await fs.exists(absolutePath)) ? (await fs.stat(absolutePath)).size : null;
}

/** Android's `lstat` returns null for a file that is deleted while the directory is being read. */
export async function readDirectory(absolutePath: string): Promise<ReactNativeBlobUtilStat[]> {
  return (await fs.lstat(absolutePath)).filter(Boolean);
}

async function listFiles(directory: FilePath): Promise<FileEntry[]> {
  const absolutePath = getAbsolutePath(directory);
  if (!(await fs.isDir(absolutePath))) {
    return [];
  }
  const entries = await readDirectory(absolutePath);
  // Unlike `stat`, `lstat` returns its numbers as strings.
  return entries
    .filter(entry => entry.type === 'file')
    .map(entry => ({ path: `${directory}/${entry.filename}`, sizeBytes: Number(entry.size) }));
}

export const files: FileService = {
  getSize,
  list: listFiles,
  remove: removePath,
  getUri: async path => ((await getSize(path)) ? getFileUri(path) : null),
  move: (source, destination) => importFile(getAbsolutePath(source), destination),
  readBase64: path => fs.readFile(getAbsolutePath(path), 'base64'),
  async writeText(path, text) {
    await createParentDirectory(path);
    await fs.writeFile(getAbsolutePath(path), text, 'utf8');
  },
};
