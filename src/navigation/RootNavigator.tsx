import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useState, type JSX } from 'react';

import { useOptionalSession } from '@hooks/useSession';
import { useSessionStatus } from '@hooks/useSessionStatus';
import { LaunchScreen } from '@screens/LaunchScreen';
import { colors } from '@theme/colors';

import { IncomingLinks } from './IncomingLinks';
import { navigationRef } from './navigationRef';
import { RootStack } from './RootStack';
import { SessionNavigation } from './SessionNavigation';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

export function RootNavigator(): JSX.Element {
  const status = useSessionStatus();
  const user = useOptionalSession()?.user ?? null;
  const [isReady, setIsReady] = useState(false);

  if (status === 'restoring') {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <RootStack user={user} />
      {isReady && <IncomingLinks />}
      {isReady && user && <SessionNavigation key={user.id} />}
    </NavigationContainer>
  );
}
