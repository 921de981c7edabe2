import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDevice } from '@hooks/useDevice';
import { useSession } from '@hooks/useSession';
import { useWrites } from '@hooks/useWrites';
import { recoverInterruptedCapture } from '@services/capture/proofPhoto';

/** Navigation that the user did not start in the app: a notification tap or an interrupted photo. */
export function SessionNavigation(): null {
  const device = useDevice();
  const navigation = useNavigation();
  const { user } = useSession();
  const { addPhoto } = useWrites();

  const captureRecovery = useAsyncAction(async () => {
    const capture = await recoverInterruptedCapture(device, user.id);
    if (!capture) {
      return;
    }
    const { jobId, kind, draft } = capture.request;
    const photo = capture.photo ?? undefined;
    if (kind === 'issue') {
      navigation.navigate('Job', { jobId, issueDraft: { ...draft, photo } });
      return;
    }
    navigation.navigate('Job', { jobId });
    if (photo) {
      await addPhoto(photo);
    }
  });
  const recoverCapture = useEffectEvent(captureRecovery.run);

  useEffect(() => {
    void recoverCapture();
  }, []);

  useEffect(
    () =>
      device.notifications.onPress(() => {
        if (user.role === 'admin') {
          navigation.navigate('MyRoute', undefined, { pop: true });
        } else {
          navigation.navigate('MowerTabs', { screen: 'Today' }, { pop: true });
        }
      }),
    [device, navigation, user.role],
  );

  return null;
}
