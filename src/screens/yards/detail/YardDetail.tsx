import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { Callout } from '@components/feedback/Callout';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useSnackbar } from '@hooks/useSnackbar';
import { useWrites } from '@hooks/useWrites';
import type { Yard } from '@typings/api';

import { useLastMowedText } from '../useLastMowedText';
import { ArchiveRefusalSheet } from './ArchiveRefusalSheet';
import { useUnfinishedJobs } from './useYardJobs';
import { YardFacts } from './YardFacts';
import { YardHistory } from './YardHistory';
import { YardLocationCard } from './YardLocationCard';

type YardDetailProps = { yard: Yard };

export function YardDetail({ yard }: YardDetailProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { saveYard } = useWrites();
  const lastMowedText = useLastMowedText(yard);
  const unfinishedJobs = useUnfinishedJobs(yard.id);
  const [isRefusalOpen, setIsRefusalOpen] = useState(false);

  const restoreAction = useAsyncAction(async () => {
    await saveYard({ ...yard, archived: false });
    showSnackbar({ text: t('yards.archive.restored') });
  });
  const archiveAction = useAsyncAction(async () => {
    await saveYard({ ...yard, archived: true });
    showSnackbar({
      text: t('yards.archive.archived'),
      action: { label: t('common.undo'), onPress: restoreAction.run },
    });
  });
  const editYard = (): void => navigation.navigate('YardForm', { yardId: yard.id });

  const actions = (
    <>
      {!yard.archived && (
        <IconButton
          icon={Archive}
          label={t('yards.archive.archive')}
          onPress={unfinishedJobs.length > 0 ? () => setIsRefusalOpen(true) : archiveAction.run}
        />
      )}
      <IconButton icon={Pencil} label={t('yards.form.editTitle')} onPress={editYard} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={yard.name} subtitle={lastMowedText} actions={actions} />
          <SyncBanner />
        </>
      }
      footer={
        yard.archived && (
          <Button
            icon={ArchiveRestore}
            label={t('yards.archive.restore')}
            onPress={restoreAction.run}
          />
        )
      }
    >
      <YardHistory yardId={yard.id}>
        {yard.archived && (
          <Callout
            icon={Archive}
            tone="neutral"
            title={t('yards.archive.noticeTitle')}
            message={t('yards.archive.noticeMessage')}
          />
        )}
        <YardLocationCard yard={yard} onEdit={editYard} />
        <YardFacts yard={yard} nextJob={unfinishedJobs[0]} onEdit={editYard} />
      </YardHistory>
      {isRefusalOpen && (
        <ArchiveRefusalSheet jobs={unfinishedJobs} onClose={() => setIsRefusalOpen(false)} />
      )}
    </Screen>
  );
}
