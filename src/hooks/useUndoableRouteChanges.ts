import { useTranslation } from 'react-i18next';

import type { RouteChange } from '@utils/moveJobs';

import { useAsyncAction } from './useAsyncAction';
import { useSnackbar } from './useSnackbar';
import { useWrites } from './useWrites';

type UndoableChanges = {
  changes: RouteChange[];
  /** Null offers no Undo. */
  undoChanges: RouteChange[] | null;
  message: string;
};

/** Returns a function that queues route writes as one batch and confirms them with Undo. */
export function useUndoableRouteChanges(): (batch: UndoableChanges) => Promise<void> {
  const { t } = useTranslation();
  const { saveRoutes } = useWrites();
  const showSnackbar = useSnackbar();

  const undo = useAsyncAction(async (undoChanges: RouteChange[]) => {
    await saveRoutes(undoChanges);
    showSnackbar({ text: t('plan.undone') });
  });

  return async ({ changes, undoChanges, message }) => {
    await saveRoutes(changes);
    showSnackbar({
      text: message,
      action: undoChanges
        ? { label: t('common.undo'), onPress: () => undo.run(undoChanges) }
        : undefined,
    });
  };
}
