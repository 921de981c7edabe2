import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '@hooks/useDevice';

import { parseAppLink } from './links';

/** Opens the screen of an invite or reset link, on cold and warm start. */
export function IncomingLinks(): null {
  const { links } = useDevice();
  const navigation = useNavigation();

  useEffect(() => {
    function openLink(url: string | null): void {
      const link = url && parseAppLink(url);
      if (link) {
        navigation.navigate(link.screen, { token: link.token });
      }
    }
    void links.getInitialUrl().then(openLink);
    return links.onUrl(openLink);
  }, [links, navigation]);

  return null;
}
