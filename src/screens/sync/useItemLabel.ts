import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '@components/common/Icon';
import { useFormatters } from '@hooks/useFormatters';
import type { SyncItem } from '@services/sync/types';

type ItemLabel = {
  icon: IconComponent;
  /** "After photo, 58 Juniper Lane" */
  name: string;
  savedAt: string;
};

const ICONS: Record<SyncItem['entity'], IconComponent> = {
  yard: House,
  route: Route,
  job: CalendarCheck,
  photo: Camera,
  note: StickyNote,
  issue: TriangleAlert,
  verification: ShieldCheck,
  resolution: CircleCheck,
};

/** Describes a queued write in the user's words. */
export function useItemLabel(item: SyncItem): ItemLabel {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();

  function getKind(): string {
    switch (item.entity) {
      case 'route':
        return t('sync.items.route', { date: formatDate(item.payload.date, 'short') });
      case 'job':
        return t(`sync.items.job.${item.payload.status}`);
      case 'photo':
        return t(`sync.items.photo.${item.payload.kind}`);
      default:
        return t(`sync.items.${item.entity}`);
    }
  }

  return {
    icon: ICONS[item.entity],
    name: [getKind(), item.subject].filter(Boolean).join(', '),
    savedAt: t('sync.saved', { time: formatDateTime(item.createdAt) }),
  };
}
