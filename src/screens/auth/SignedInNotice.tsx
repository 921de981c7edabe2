import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutModal } from '@components/account/SignOutModal';
import { TextButton } from '@components/buttons/TextButton';
import { EmptyState } from '@components/feedback/EmptyState';
import { goBackOrHome } from '@navigation/actions';
import type { Schemas, User } from '@typings/api';

import { AuthScreen } from './AuthScreen';

type SignedInNoticeProps = { invite: Schemas['InviteDetails']; user: User };

/** Shown when an invite link opens on a phone where somebody is signed in. */
export function SignedInNotice({ invite, user }: SignedInNoticeProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <AuthScreen
      title={t('auth.invite.joinTitle', { company: invite.organizationName })}
      action={{ label: t('auth.invite.signOutToJoin'), onPress: () => setIsSigningOut(true) }}
    >
      <EmptyState
        icon={UserRound}
        title={t('auth.invite.signedInTitle', { name: user.displayName })}
        message={t('auth.invite.signedInMessage', { email: invite.email })}
      >
        <TextButton
          label={t('auth.invite.staySignedIn')}
          onPress={() => navigation.dispatch(goBackOrHome)}
        />
      </EmptyState>
      {isSigningOut && <SignOutModal onClose={() => setIsSigningOut(false)} />}
    </AuthScreen>
  );
}
