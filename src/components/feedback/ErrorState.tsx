import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { getErrorMessage } from '@services/apiError';

import { EmptyState } from './EmptyState';

type ErrorStateProps = { error: unknown; onRetry: () => void; isCompact?: boolean };

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudAlert}
      tone="accent"
      title={t('common.loadFailed')}
      message={getErrorMessage(error, t)}
      isCompact={isCompact}
    >
      <Button variant="secondary" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
