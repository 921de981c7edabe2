import { MAX_RESTORE_ATTEMPTS, RESTORE_RETRY_DELAY_MS } from '@services/runtime';

import { logIn, setUpUnsentJob } from './support/company';
import type { Phone } from './support/phone';

describe('a keychain that cannot be read', () => {
  async function launchWithBrokenKeychain() {
    const setup = await setUpUnsentJob();
    setup.phone.isKeychainBroken = true;
    await setup.phone.restart();
    return setup;
  }

  async function exhaustRestoreAttempts(phone: Phone) {
    for (let count = 1; count < MAX_RESTORE_ATTEMPTS; count++) {
      await phone.advanceTimers(RESTORE_RETRY_DELAY_MS);
    }
  }

  test('does not sign out at the first failure', async () => {
    const { phone } = await launchWithBrokenKeychain();
    expect(phone.state.session.status).toBe('restoring');
  });

  test('does not sign out in the background, where it may only be locked', async () => {
    const { phone } = await launchWithBrokenKeychain();
    phone.device.settings.update({ isAppActive: false });

    await exhaustRestoreAttempts(phone);

    expect(phone.state.session.status).toBe('restoring');
  });

  test('leads to the sign-in screen when it keeps failing', async () => {
    const { phone } = await launchWithBrokenKeychain();

    await exhaustRestoreAttempts(phone);

    expect(phone.state.session.status).toBe('signedOut');
  });

  test('keeps unsent work for the next sign-in', async () => {
    const { company, phone, jobId } = await launchWithBrokenKeychain();
    await exhaustRestoreAttempts(phone);

    await phone.runtime.session.startSession(await logIn(company.mower));
    await phone.reconnect();

    expect((await company.fetchJob(jobId)).status).toBe('completed');
  });
});

describe('a stored value that is not JSON', () => {
  async function launchWithCorruptValue(getStoreName: (userId: string) => string, key: string) {
    const setup = await setUpUnsentJob();
    const storeName = getStoreName(setup.company.mower.user.id);
    await setup.phone.device.services.storage.openStore(storeName).setItem(key, '{"trunca');
    await setup.phone.restart();
    return setup;
  }

  const getUserStoreName = (userId: string) => `user-${userId}`;

  test.each(['preferences', 'clockOffsetMs'])('in %s does not stop the launch', async key => {
    const { phone } = await launchWithCorruptValue(() => 'app', key);
    expect(phone.state.session.status).toBe('signedIn');
  });

  test('in the queue does not hide the other items', async () => {
    const { phone } = await launchWithCorruptValue(getUserStoreName, 'queue/corrupt');
    expect(phone.queue).toHaveLength(4);
  });

  test('in the cache does not hide the other records', async () => {
    const { phone, jobId } = await launchWithCorruptValue(getUserStoreName, 'cache/jobs/corrupt');
    expect(phone.data.jobs[jobId]).toBeDefined();
  });
});
