import type { Coordinates, DeviceServices, FilePath, PushMessage } from '@services/device/types';

import { createFakeClock } from './clock';
import {
  DEFAULT_DEVICE_SETTINGS,
  type DeviceOutput,
  type DeviceSettings,
  EMPTY_DEVICE_OUTPUT,
} from './deviceState';
import { createMemoryDisk, type Disk, limitDiskSpace } from './disk';
import { type Bytes, createFakeFiles, createFakeTransfer, type FakeFileService } from './files';
import {
  createBufferedEmitter,
  createEmitter,
  createObservable,
  type Observable,
} from './observable';
import { createOutputServices } from './outputs';
import { createFakeCamera, createFakeLocation } from './sensors';
import { createFakeStorage, createFakeTokenStorage } from './storage';
import { FakeDatePicker, FakeMapView } from './views';

export const DEFAULT_COORDINATES: Coordinates = { lat: 39.7817, lng: -89.6501 };

export type PickedFile = { fileName: string; mimeType: string; bytes: Bytes };

export type FakeDeviceOptions = {
  settings?: Partial<DeviceSettings>;
  /** Pass the disk of an earlier device to imitate a relaunch. */
  disk?: Disk;
  /** Sends the phone's requests while airplane mode is off. */
  fetch?: typeof fetch;
  pushToken?: string;
  initialUrl?: string;
  createFileUri?: (path: FilePath, bytes: Bytes) => string;
  getPhotoBytes?: () => Promise<Bytes>;
  getYardCoordinates?: () => Promise<Coordinates>;
  /** Resolves with null when the user cancels. */
  pickFile?: () => Promise<PickedFile | null>;
};

export type FakeDevice = {
  services: DeviceServices & { files: FakeFileService };
  settings: Observable<DeviceSettings>;
  output: Observable<DeviceOutput>;
  disk: Disk;
  /** Rejects in airplane mode, as a request without a network does. */
  fetch: typeof fetch;
  openLink(url: string): void;
  receivePush(message: PushMessage): void;
  pressNotification(notificationId: string): void;
};

export function createFakeDevice({
  settings: initialSettings,
  disk = createMemoryDisk(),
  fetch: sendRequest = (input, init) => fetch(input, init),
  pushToken,
  initialUrl,
  createFileUri,
  getPhotoBytes = async () => new TextEncoder().encode('photo'),
  getYardCoordinates = async () => DEFAULT_COORDINATES,
  pickFile = async () => null,
}: FakeDeviceOptions = {}): FakeDevice {
  const settings = createObservable({ ...DEFAULT_DEVICE_SETTINGS, ...initialSettings });
  const output = createObservable(EMPTY_DEVICE_OUTPUT);
  const links = createBufferedEmitter<string>();
  const pushMessages = createEmitter<PushMessage>();
  const notificationPresses = createBufferedEmitter<string>();
  const limitedDisk = limitDiskSpace(disk, () => settings.get().isDiskFull);
  const files = createFakeFiles(limitedDisk, createFileUri);
  const unreadInitialUrls = [initialUrl];

  const fetchUnlessOffline: typeof fetch = async (input, init) => {
    if (settings.get().isAirplaneMode) {
      throw new TypeError('Failed to fetch');
    }
    return sendRequest(input, init);
  };

  const services: FakeDevice['services'] = {
    ...createOutputServices({ output, settings, files, notificationPresses }),
    appState: {
      isActive: () => settings.get().isAppActive,
      onChange: listener =>
        settings.subscribe(({ isAppActive }) => isAppActive !== undefined && listener(isAppActive)),
    },
    camera: createFakeCamera(settings, files, getPhotoBytes),
    clock: createFakeClock(settings),
    documentPicker: {
      async pickSpreadsheet() {
        const file = await pickFile();
        if (!file) {
          return null;
        }
        const { fileName, mimeType, bytes } = file;
        const path = `cache/picked/${fileName}` as const;
        await files.writeBytes(path, bytes);
        return { path, fileName, mimeType, sizeBytes: bytes.length };
      },
    },
    files,
    links: { getInitialUrl: async () => unreadInitialUrls.pop() ?? null, onUrl: links.subscribe },
    locale: {
      getLanguageTag: () => settings.get().languageTag,
      getTimeZone: () => settings.get().timeZone,
    },
    location: createFakeLocation(settings, getYardCoordinates),
    network: {
      isOnline: () => !settings.get().isAirplaneMode,
      onChange: listener =>
        settings.subscribe(
          ({ isAirplaneMode }) => isAirplaneMode !== undefined && listener(!isAirplaneMode),
        ),
    },
    pdf: { createPdf: ({ html, destination }) => files.writeText(destination, html) },
    permissions: {
      requestCamera: async () => settings.get().cameraPermission,
      requestLocation: async () => settings.get().locationPermission,
      requestNotifications: async () => settings.get().notificationPermission,
    },
    push: { register: async () => pushToken ?? null, onMessage: pushMessages.subscribe },
    storage: createFakeStorage(limitedDisk),
    tokenStorage: createFakeTokenStorage(limitedDisk),
    transfer: createFakeTransfer(files, fetchUnlessOffline),
    DatePicker: FakeDatePicker,
    MapView: settings.get().hasMap ? FakeMapView : null,
  };

  return {
    services,
    settings,
    output,
    disk,
    fetch: fetchUnlessOffline,
    openLink: links.emit,
    receivePush: pushMessages.emit,
    pressNotification: notificationPresses.emit,
  };
}
