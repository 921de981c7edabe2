/** An in-memory react-native-blob-util that fails wherever its Android or iOS code does. */
export const disk = new Map<string, { text: string; lastModified: number }>();
const directories = new Set<string>();

const getParent = (path: string) => path.slice(0, path.lastIndexOf('/'));

export function putFile(path: string, text: string, lastModified = 0) {
  disk.set(path, { text, lastModified });
}

function addDirectory(path: string) {
  if (path) {
    directories.add(path);
    addDirectory(getParent(path));
  }
}

function getFile(path: string) {
  const file = disk.get(path);
  if (!file) {
    throw new Error(`No such file: ${path}`);
  }
  return file;
}

const fs = {
  dirs: { DocumentDir: '/app/Documents', CacheDir: '/app/Caches' },
  exists: async (path: string) => disk.has(path) || directories.has(path),
  isDir: async (path: string) => directories.has(path),
  stat: async (path: string) => ({ size: getFile(path).text.length }),
  readFile: async (path: string) => getFile(path).text,
  writeFile: async (path: string, text: string) => putFile(path, text),
  async lstat(directory: string) {
    return [...disk]
      .filter(([path]) => getParent(path) === directory)
      .map(([path, { text, lastModified }]) => ({
        filename: path.slice(directory.length + 1),
        type: 'file',
        size: String(text.length),
        lastModified: String(lastModified),
      }));
  },
  async mkdir(path: string) {
    if (directories.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    addDirectory(path);
  },
  async mv(source: string, destination: string) {
    if (disk.has(destination) || !directories.has(getParent(destination))) {
      throw new Error(`Cannot move to ${destination}`);
    }
    disk.set(destination, getFile(source));
    disk.delete(source);
  },
  async unlink(path: string) {
    getFile(path);
    disk.delete(path);
  },
};

export const fetch = jest.fn();
export const config = jest.fn((_options: { path?: string }) => ({ fetch }));

export const blobUtil = {
  fs,
  config,
  wrap: (path: string) => `ReactNativeBlobUtil-file://${path}`,
};

beforeEach(() => {
  disk.clear();
  directories.clear();
  Object.values(fs.dirs).forEach(addDirectory);
  fetch.mockReset();
  config.mockClear();
});
