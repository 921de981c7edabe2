import { useTranslation } from 'react-i18next';

import { getDestination } from '@services/capture/directions';
import type { JobYard } from '@typings/api';

import { useDevice } from './useDevice';
import { useSnackbar } from './useSnackbar';

/** Returns a function that hands a yard to the phone's maps app. */
export function useDirections(): (yard: JobYard) => Promise<void> {
  const { t } = useTranslation();
  const { launcher } = useDevice();
  const showSnackbar = useSnackbar();
  return async yard => {
    if (!(await launcher.openDirections(getDestination(yard)))) {
      showSnackbar({ text: t('job.noMapsApp'), isError: true });
    }
  };
}
