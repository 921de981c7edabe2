import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@services/apiError';

import { useSnackbar } from './useSnackbar';

type AsyncAction<Args extends unknown[]> = {
  /** Never rejects. A call made while an earlier one is running is ignored. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
};

/**
 * Wraps `action` for a button: no double submit, and a visible failure. The failure goes to the
 * snackbar unless `isErrorInline` is set, for a sheet that shows `errorMessage` itself.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  { isErrorInline = false } = {},
): AsyncAction<Args> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  // State alone would let two taps in the same frame through.
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      const text = getErrorMessage(error, t);
      setErrorMessage(text);
      if (!isErrorInline) {
        showSnackbar({ text, isError: true });
      }
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage };
}
