import { v4 as createUuid } from 'uuid';

import type { FilePath, PushMessage } from '@services/device/types';

import { createFakeDevice, type FakeDevice, type PickedFile } from '../../fakes/createFakeDevice';
import type { DeviceSettings } from '../../fakes/deviceState';
import type { Bytes } from '../../fakes/files';
import { API_PATH } from '../launchOptions';
import { SchematicMap } from '../map/SchematicMap';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openIndexedDbDisk } from './indexedDbDisk';
import { getPhotoBytes, getYardCoordinates } from './jobSite';

const PUSH_POLL_INTERVAL_MS = 1000;

const objectUrls = new WeakMap<Bytes, string>();

function createFileUri(_path: FilePath, bytes: Bytes): string {
  const url = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes]));
  objectUrls.set(bytes, url);
  return url;
}

async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  return { fileName: file.name, mimeType: file.type || 'application/octet-stream', bytes };
}

function getPushToken(phoneName: string): string {
  const key = `push-token:${phoneName}`;
  const pushToken = localStorage.getItem(key) ?? createUuid();
  localStorage.setItem(key, pushToken);
  return pushToken;
}

async function pollPushMessages(device: FakeDevice, pushToken: string): Promise<void> {
  const response = await device.fetch(`${API_PATH}/dev/push/${pushToken}`).catch(() => null);
  if (response?.ok) {
    const { items }: { items: PushMessage[] } = await response.json();
    items.forEach(device.receivePush);
  }
  setTimeout(() => pollPushMessages(device, pushToken), PUSH_POLL_INTERVAL_MS);
}

/** Extends the in-memory fakes with persistent storage, drawn photos, a map and push delivery. */
export async function createBrowserDevice(
  phoneName: string,
  settings: Partial<DeviceSettings>,
): Promise<FakeDevice> {
  const pushToken = getPushToken(phoneName);
  const device = createFakeDevice({
    settings,
    disk: await openIndexedDbDisk(phoneName),
    pushToken,
    initialUrl: new URLSearchParams(window.location.search).get('link') ?? undefined,
    createFileUri,
    getPhotoBytes,
    getYardCoordinates,
    pickFile,
  });
  setTimeout(() => pollPushMessages(device, pushToken), PUSH_POLL_INTERVAL_MS);
  return {
    ...device,
    services: {
      ...device.services,
      DatePicker: BrowserDatePicker,
      MapView: device.services.MapView && SchematicMap,
    },
  };
}
