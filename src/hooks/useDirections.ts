import { useTranslation } from 'react-i18next';

import type { Destination } from '@services/device/types';

import { useDevice } from './useDevice';
import { useSnackbar } from './useSnackbar';

/** Returns a function that hands a destination to the phone's maps app. */
export function useDirections(): (destination: Destination) => Promise<void> {
  const { t } = useTranslation();
  const { launcher } = useDevice();
  const showSnackbar = useSnackbar();
  return async destination => {
    if (!(await launcher.openDirections(destination))) {
      showSnackbar({ text: t('job.noMapsApp'), isError: true });
    }
  };
}
