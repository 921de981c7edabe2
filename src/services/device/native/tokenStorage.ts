import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStore, TokenStorage } from '../types';

const service = 'app.swath.mobile.session';
const INSTALLATION_KEY = 'hasSavedTokens';

/** `installationStore` must be deleted with the app, which the iOS keychain is not. */
export function createTokenStorage(installationStore: KeyValueStore): TokenStorage {
  async function clear(): Promise<void> {
    await resetGenericPassword({ service });
  }

  return {
    clear,
    async load() {
      if ((await installationStore.getItem(INSTALLATION_KEY)) === null) {
        await clear();
        return null;
      }
      const credentials = await getGenericPassword({ service });
      return credentials ? JSON.parse(credentials.password) : null;
    },
    async save(tokens) {
      // One item holds both tokens, so they are replaced together.
      const result = await setGenericPassword('session', JSON.stringify(tokens), {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error('The keychain did not store the tokens');
      }
      await installationStore.setItem(INSTALLATION_KEY, 'true');
    },
  };
}
