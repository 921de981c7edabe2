import { putPushToken, updateLanguage } from '@services/session.service';
import type { Language } from '@typings/api';

import type { SyncContext } from './context';

/** Returns a function that sends this phone's push token and language, unless it already has. */
export function createDeviceRegistration({
  device,
  http,
  getUser,
}: SyncContext): (language: Language) => Promise<void> {
  let isPushRegistered = false;
  let sentLanguage: Language | undefined;

  return async language => {
    if (!isPushRegistered) {
      const pushToken = await device.push.register();
      if (pushToken !== null) {
        await putPushToken(http.api, pushToken);
      }
      isPushRegistered = true;
    }
    if (language !== sentLanguage && language !== getUser().language) {
      await updateLanguage(http.api, language);
    }
    sentLanguage = language;
  };
}
