import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import MailX from 'lucide-react-native/icons/mail-x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@components/buttons/TextButton';
import { EmptyState } from '@components/feedback/EmptyState';
import { ErrorState } from '@components/feedback/ErrorState';
import { useApi } from '@hooks/useApi';
import { useOptionalSession } from '@hooks/useSession';
import { resetToHome } from '@navigation/actions';
import type { ScreenProps } from '@navigation/types';
import { getErrorCode, getErrorMessage } from '@services/apiError';
import { fetchInviteDetails } from '@services/auth.service';

import { AuthScreen } from './AuthScreen';
import { InviteCodeForm } from './InviteCodeForm';
import { JoinForm, JoinFormSkeleton } from './JoinForm';
import { SignedInNotice } from './SignedInNotice';

const UNUSABLE_INVITE_CODES = ['invite_invalid', 'invite_expired', 'invite_used'];

export function AcceptInviteScreen({
  navigation,
  route,
}: ScreenProps<'AcceptInvite'>): JSX.Element {
  const token = route.params?.token;
  const setToken = (nextToken?: string): void => navigation.setParams({ token: nextToken });
  return token ? (
    <InviteLookup key={token} token={token} onEnterCode={() => setToken()} />
  ) : (
    <InviteCodeForm onFound={setToken} />
  );
}

type InviteLookupProps = { token: string; onEnterCode: () => void };

function InviteLookup({ token, onEnterCode }: InviteLookupProps): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const navigation = useNavigation();
  const session = useOptionalSession();
  const {
    data: invite,
    error,
    refetch,
  } = useQuery({
    queryKey: ['invite', token],
    queryFn: () => fetchInviteDetails(api, token),
    gcTime: 0,
  });

  if (invite && session) {
    return <SignedInNotice invite={invite} user={session.user} />;
  }
  if (invite) {
    return <JoinForm invite={invite} token={token} />;
  }
  if (UNUSABLE_INVITE_CODES.includes(getErrorCode(error))) {
    const label = t(session ? 'auth.backToApp' : 'auth.signIn.action');
    return (
      <AuthScreen
        title={t('auth.invite.title')}
        action={{ label, onPress: () => navigation.dispatch(resetToHome) }}
      >
        <EmptyState
          icon={MailX}
          tone="accent"
          title={t('auth.invite.unusableTitle')}
          message={getErrorMessage(error, t)}
        >
          <TextButton label={t('auth.invite.enterAnotherCode')} onPress={onEnterCode} />
        </EmptyState>
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title={t('auth.invite.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <JoinFormSkeleton />}
    </AuthScreen>
  );
}
