import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Forward from 'lucide-react-native/icons/forward';
import Send from 'lucide-react-native/icons/send';
import { useCallback, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { SyncBanner } from '@components/sync/SyncBanner';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useFormatters } from '@hooks/useFormatters';
import { useIsNarrow } from '@hooks/useIsNarrow';
import { useSession } from '@hooks/useSession';
import { useSnackbar } from '@hooks/useSnackbar';
import { useTeam } from '@hooks/useTeam';
import type { ScreenProps } from '@navigation/types';
import { capitalizeText, getFirstName, joinDetails } from '@utils/format';
import { findRoute, getMovableJobs, type Stop } from '@utils/routeDraft';

import { RouteContent } from './RouteContent';
import { RouteSheets, type RouteSheet } from './RouteSheets';
import { useRouteDraft } from './useRouteDraft';

export function RouteEditorScreen({ route }: ScreenProps<'RouteEditor'>): JSX.Element {
  const { mowerId, date } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { user } = useSession();
  const isNarrow = useIsNarrow();
  const showSnackbar = useSnackbar();
  const draft = useRouteDraft(mowerId, date);
  const { discardModal, leaveScreen } = useDiscardGuard(draft.hasUnsavedChanges);
  const [openSheet, setOpenSheet] = useState<RouteSheet | null>(null);
  const openStopMenu = useCallback((stop: Stop) => setOpenSheet({ name: 'stopMenu', stop }), []);

  const member = useTeam().data?.find(({ id }) => id === mowerId);
  const mowerName =
    member?.displayName ?? findRoute(draft.routesQuery.data ?? [], mowerId, date)?.mowerName ?? '';
  const isDeactivated = member?.status === 'deactivated';
  const isNotified = mowerId !== user.id && !isDeactivated;
  const stopCount = draft.stops.length;
  const mustMoveJobs =
    isDeactivated && !draft.hasUnsavedChanges && getMovableJobs(draft.stops).length > 0;

  const save = useAsyncAction(async () => {
    await draft.saveDraft();
    showSnackbar({ text: t('route.saved') });
    leaveScreen();
  });

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader
            title={mowerName || t('route.title')}
            subtitle={joinDetails(
              capitalizeText(formatDate(date, isNarrow ? 'medium' : 'long')),
              stopCount > 0 && t('route.yardCount', { count: stopCount }),
            )}
            actions={
              <IconButton
                icon={Ellipsis}
                label={t('common.more')}
                isDisabled={stopCount === 0}
                onPress={() => setOpenSheet({ name: 'routeMenu' })}
              />
            }
          />
          <SyncBanner />
        </>
      }
      footer={
        mustMoveJobs ? (
          <Button
            icon={Forward}
            label={t('plan.move.title')}
            onPress={() => setOpenSheet({ name: 'selectJobs' })}
          />
        ) : (
          <Button
            icon={Send}
            label={
              isNotified
                ? t('route.saveAndNotify', { name: getFirstName(mowerName) })
                : t('route.save')
            }
            isDisabled={!draft.hasUnsavedChanges}
            isBusy={save.isRunning}
            onPress={save.run}
          />
        )
      }
    >
      <RouteContent
        draft={draft}
        isMowerDeactivated={isDeactivated}
        onAddYards={() => setOpenSheet({ name: 'yardPicker' })}
        onOpenStopMenu={openStopMenu}
      />
      {openSheet && (
        <RouteSheets
          sheet={openSheet}
          mowerId={mowerId}
          mowerName={mowerName}
          date={date}
          draft={draft}
          onChange={setOpenSheet}
        />
      )}
      {discardModal}
    </Screen>
  );
}
