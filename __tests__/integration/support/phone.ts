import { setTimeout as sleep } from 'node:timers/promises';

import { getPhotoPath } from '@services/device/paths';
import type { Timeouts } from '@services/httpClient';
import { createRuntime } from '@services/runtime';
import { selectDisplayedData } from '@store/selectors';
import type { AuthSession, PhotoKind } from '@typings/api';
import { createId } from '@utils/ids';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createMemoryDisk, type Disk } from '../../../dev/fakes/disk';
import { deliver, dropRequest } from './faults';
import { createManualClock } from './manualClock';
import { getApiUrl, type Interceptor, openConnection } from './network';
import { createPhotoBytes } from './photos';

const runningPhones = new Set<Phone>();

/** The app's real data layer on a fake device, with a network and a clock that a test controls. */
export class Phone {
  readonly disk = createMemoryDisk();
  /** The endpoint of each request, in order. */
  readonly requests: string[] = [];
  intercept: Interceptor = deliver;
  clockSkewMs = 0;
  /** These three apply from the next launch. */
  isKeychainBroken = false;
  serverUrl = getApiUrl();
  timeouts: Timeouts | undefined;
  /** The app is killed right after this many more storage writes. */
  writesUntilCrash = Infinity;
  private process!: ReturnType<Phone['createProcess']>;

  static async signIn(session: AuthSession) {
    const phone = new Phone();
    await phone.launch();
    await phone.runtime.session.startSession(session);
    await phone.waitUntilIdle();
    return phone;
  }

  get runtime() {
    return this.process.runtime;
  }

  get device() {
    return this.process.device;
  }

  get hasCrashed() {
    return !this.process.status.isAlive;
  }

  get engine() {
    return this.runtime.session.getEngine()!;
  }

  get writes() {
    return this.engine.writes;
  }

  get state() {
    return this.runtime.store.getState();
  }

  get queue() {
    return this.state.sync.items;
  }

  /** What the screens show. */
  get data() {
    return selectDisplayedData(this.state);
  }

  private createProcess() {
    const status = { isAlive: true };
    const disk: Disk = {
      entries: this.disk.entries,
      write: async changes => {
        if (status.isAlive) {
          const written = this.disk.write(changes);
          status.isAlive = --this.writesUntilCrash > 0;
          await written;
        }
        if (!status.isAlive) {
          throw new Error('The app was killed');
        }
      },
    };
    const connection = openConnection(this.serverUrl, (request, forward) => {
      this.requests.push(request.endpoint);
      return (status.isAlive ? this.intercept : dropRequest)(request, forward);
    });
    const device = createFakeDevice({ disk, fetch: connection.fetch, pushToken: createId() });
    if (this.isKeychainBroken) {
      device.services.tokenStorage.load = () => Promise.reject(new Error('Decryption failed'));
    }
    const { clock, advanceTimers } = createManualClock(() => this.clockSkewMs);
    const runtime = createRuntime({
      device: { ...device.services, clock },
      apiUrl: connection.apiUrl,
      timeouts: this.timeouts,
    });
    return { advanceTimers, clock, connection, device, runtime, status };
  }

  private async launch() {
    this.writesUntilCrash = Infinity;
    this.process = this.createProcess();
    runningPhones.add(this);
    await this.runtime.start();
  }

  /** Kills the app: nothing that is in progress reaches storage. */
  async stop() {
    runningPhones.delete(this);
    this.process.status.isAlive = false;
    await this.process.connection.close();
    await this.runtime.stop();
  }

  async restart() {
    await this.stop();
    await this.launch();
  }

  /** Resolves when no sync pass is running. It ends no backoff and starts no pass. */
  async waitUntilIdle() {
    await sleep(2);
    await this.waitUntil(() => !this.state.sync.isSyncing);
  }

  /** Resolves when `condition` holds, also in the middle of a sync pass. */
  async waitUntil(condition: () => boolean) {
    while (!condition() && runningPhones.has(this)) {
      await sleep(2);
    }
  }

  sync() {
    return this.engine.syncNow();
  }

  /** Unlike `advanceTimers`, it does not wait for the running sync pass. */
  fireTimers(durationMs: number) {
    this.process.advanceTimers(durationMs);
  }

  async advanceTimers(durationMs: number) {
    await this.waitUntilIdle();
    this.fireTimers(durationMs);
    await this.waitUntilIdle();
  }

  goOffline() {
    this.intercept = dropRequest;
  }

  async reconnect() {
    await this.waitUntilIdle();
    this.intercept = deliver;
    await this.sync();
  }

  /** Stores a photo file, as the camera does. */
  async capturePhoto(id = createId(), bytes = createPhotoBytes(id)) {
    await this.device.services.files.writeBytes(getPhotoPath(id), bytes);
    return { id, takenAt: new Date(this.process.clock.now()).toISOString() };
  }

  async takePhoto(jobId: string, kind: PhotoKind) {
    const photo = await this.capturePhoto();
    await this.writes.addPhoto({ ...photo, jobId, kind });
    return photo.id;
  }

  hasPhotoFile(photoId: string) {
    return this.disk.entries.has(getPhotoPath(photoId));
  }
}

export async function stopAllPhones() {
  await Promise.all([...runningPhones].map(phone => phone.stop()));
}
