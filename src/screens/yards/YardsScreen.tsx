import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/buttons/IconButton';
import { QueryContent } from '@components/feedback/QueryContent';
import { ListSkeleton, Skeleton } from '@components/feedback/Skeleton';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useSession } from '@hooks/useSession';
import { useYards } from '@hooks/useYards';

import { NoYardsState } from './list/NoYardsState';
import { YardList } from './list/YardList';
import { YardsMenu } from './list/YardsMenu';

const SKELETON = (
  <>
    <Skeleton height={52} />
    <Skeleton height={40} width="64%" />
    <Skeleton height={20} width={96} />
    <ListSkeleton />
  </>
);

export function YardsScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { organization } = useSession();
  const yardsQuery = useYards();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasYards = Boolean(yardsQuery.data?.length);

  const actions = (
    <>
      {hasYards && (
        <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsMenuOpen(true)} />
      )}
      <IconButton
        variant="accent"
        icon={Plus}
        label={t('yards.newYard')}
        onPress={() => navigation.navigate('YardForm')}
      />
    </>
  );

  return (
    <Screen
      isScrollable={!hasYards}
      onRefresh={yardsQuery.refetch}
      header={
        <>
          <ScreenHeader title={t('yards.title')} subtitle={organization.name} actions={actions} />
          <SyncBanner />
        </>
      }
    >
      <QueryContent query={yardsQuery} skeleton={SKELETON}>
        {yards =>
          hasYards ? <YardList yards={yards} onRefresh={yardsQuery.refetch} /> : <NoYardsState />
        }
      </QueryContent>
      {isMenuOpen && <YardsMenu onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}
