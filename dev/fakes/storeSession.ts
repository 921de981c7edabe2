import { openAppStorage } from '@services/appStorage';
import type { DeviceServices } from '@services/device/types';
import type { AuthSession } from '@typings/api';

/** Leaves the device as a sign-in does, so that the app launches signed in. */
export async function storeSession(
  services: DeviceServices,
  { accessToken, refreshToken, user, organization }: AuthSession,
): Promise<void> {
  await services.tokenStorage.save({ accessToken, refreshToken });
  await openAppStorage(services.storage).write('session', { user, organization });
}
