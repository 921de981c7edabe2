import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@components/lists/ListItem';
import type { SyncItem } from '@services/sync/types';

import { useItemLabel } from './useItemLabel';

type WaitingItemRowProps = { item: SyncItem; isBlocked: boolean };

export function WaitingItemRow({ item, isBlocked }: WaitingItemRowProps): JSX.Element {
  const { t } = useTranslation();
  const { icon, name, savedAt } = useItemLabel(item);
  return (
    <ListItem
      icon={icon}
      tone={isBlocked ? 'neutral' : 'primary'}
      title={name}
      subtitle={isBlocked ? t('sync.blocked') : savedAt}
    />
  );
}
