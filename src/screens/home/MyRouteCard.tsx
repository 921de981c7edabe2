import { useNavigation } from '@react-navigation/native';
import Tractor from 'lucide-react-native/icons/tractor';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { useRunningJob } from '@hooks/useRunningJob';
import { useSession } from '@hooks/useSession';
import type { Route } from '@typings/api';
import { getStreetLine } from '@utils/format';
import { findNextJob } from '@utils/routeProgress';

/** The entry to the mower's screens, for an admin with a route today or a job still running. */
export function MyRouteCard({ routes }: { routes: Route[] }): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const runningJob = useRunningJob();
  const jobs = routes.find(route => route.mowerId === user.id)?.jobs ?? [];
  if (jobs.length === 0 && !runningJob) {
    return null;
  }

  const job = runningJob ?? findNextJob(jobs);
  return (
    <ListGroup>
      <ListItem
        isHighlighted
        icon={Tractor}
        tone="accent"
        title={t('home.myRoute')}
        subtitle={
          job
            ? t(runningJob ? 'home.route.at' : 'home.route.next', {
                street: getStreetLine(job.yard.address),
              })
            : t('home.route.finished')
        }
        onPress={() => navigation.navigate('MyRoute')}
      />
    </ListGroup>
  );
}
