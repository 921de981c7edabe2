import { useContext } from 'react';

import {
  SnackbarSetterContext,
  type SetSnackbarMessage,
} from '@components/overlays/SnackbarProvider';

/** Returns the function that shows a message. The message survives navigation. */
export function useSnackbar(): SetSnackbarMessage {
  return useContext(SnackbarSetterContext);
}
