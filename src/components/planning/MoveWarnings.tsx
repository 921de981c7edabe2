import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@components/feedback/Callout';
import type { JobMove } from '@utils/moveJobs';
import { MAX_STOPS_PER_ROUTE } from '@utils/routeDraft';

type MoveWarningsProps = { blockedJobs: JobMove['blockedJobs']; isDestinationMissing: boolean };

export function MoveWarnings({
  blockedJobs,
  isDestinationMissing,
}: MoveWarningsProps): JSX.Element {
  const { t } = useTranslation();
  const blockers = [...new Set(blockedJobs.map(({ blocker }) => blocker))];
  return (
    <>
      {blockers.map(blocker => (
        <Callout
          key={blocker}
          icon={TriangleAlert}
          tone="accent"
          title={t('plan.move.blocked', {
            count: blockedJobs.filter(entry => entry.blocker === blocker).length,
          })}
          message={t(`plan.move.blockers.${blocker}`, { limit: MAX_STOPS_PER_ROUTE })}
        />
      ))}
      {isDestinationMissing && (
        <Callout
          icon={CloudOff}
          tone="neutral"
          title={t('plan.dayNotLoaded')}
          message={t('plan.move.destinationMissing')}
        />
      )}
    </>
  );
}
