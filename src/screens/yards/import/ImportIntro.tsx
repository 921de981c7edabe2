import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@components/feedback/Callout';
import { EmptyState } from '@components/feedback/EmptyState';
import { FormError } from '@components/feedback/FormError';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { useSyncStatus } from '@hooks/useSyncStatus';

type ImportIntroProps = { errorMessage: string | null };

const TIPS = [
  { name: 'address', icon: MapPin },
  { name: 'columns', icon: Columns3 },
  { name: 'review', icon: ListChecks },
] as const;

export function ImportIntro({ errorMessage }: ImportIntroProps): JSX.Element {
  const { t } = useTranslation();
  const { isOnline } = useSyncStatus();
  return (
    <>
      <FormError message={errorMessage} />
      {!isOnline && !errorMessage && (
        <Callout icon={WifiOff} tone="accent" title={t('yards.import.offline')} />
      )}
      <EmptyState
        isCompact
        icon={FileSpreadsheet}
        title={t('yards.import.intro.title')}
        message={t('yards.import.intro.message')}
      />
      <ListGroup>
        {TIPS.map(({ name, icon }) => (
          <ListItem
            key={name}
            icon={icon}
            title={t(`yards.import.tip.${name}.title`)}
            subtitle={t(`yards.import.tip.${name}.message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
