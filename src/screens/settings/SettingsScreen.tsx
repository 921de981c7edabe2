import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutModal } from '@components/account/SignOutModal';
import { AppText } from '@components/common/AppText';
import { Avatar } from '@components/common/Avatar';
import { Card } from '@components/common/Card';
import { Logo } from '@components/common/Logo';
import { GradientHeader } from '@components/headers/GradientHeader';
import { Screen } from '@components/layout/Screen';
import { Column, Row } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { useAppConfig } from '@hooks/useAppConfig';
import { useSession } from '@hooks/useSession';
import { joinDetails } from '@utils/format';

import { AccountSection } from './AccountSection';
import { CompanySection } from './CompanySection';
import { PhoneSection } from './PhoneSection';
import { SyncSection } from './SyncSection';

export function SettingsScreen(): JSX.Element {
  const { t } = useTranslation();
  const { user, organization } = useSession();
  const { appVersion } = useAppConfig();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Screen
      hero={
        <GradientHeader
          eyebrow={organization.name}
          title={t('common.tabs.settings')}
          summary={
            <Card variant="raised">
              <Row>
                <Avatar name={user.displayName} />
                <Column gap="xxs" isFlexible>
                  <AppText variant="row">{user.displayName}</AppText>
                  <AppText variant="meta" color="textSecondary">
                    {joinDetails(t(`team.roles.${user.role}`), user.email)}
                  </AppText>
                </Column>
              </Row>
            </Card>
          }
        />
      }
    >
      <SyncSection />
      <PhoneSection />
      {user.role === 'admin' && <CompanySection />}
      <AccountSection />
      <ListGroup>
        <ListItem
          icon={LogOut}
          tone="neutral"
          title={t('settings.signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
      </ListGroup>
      <Row gap="sm" justify="center" padding="md">
        <Logo size={22} />
        <AppText variant="meta" color="textSecondary">
          {t('settings.version', { version: appVersion })}
        </AppText>
      </Row>
      {isSigningOut && <SignOutModal onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
