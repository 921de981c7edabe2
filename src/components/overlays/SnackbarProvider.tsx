import { createContext, useEffect, useState, type JSX, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

type SnackbarMessage = {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

export type SetSnackbarMessage = (message: SnackbarMessage | null) => void;

export const SnackbarMessageContext = createContext<SnackbarMessage | null>(null);
export const SnackbarSetterContext = createContext<SetSnackbarMessage>(() => {
  throw new Error('useSnackbar requires a SnackbarProvider ancestor');
});

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;

export function SnackbarProvider({ children }: { children: ReactNode }): JSX.Element {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (!message) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const durationMs = message.action || message.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setMessage(null), durationMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SnackbarSetterContext value={setMessage}>
      <SnackbarMessageContext value={message}>{children}</SnackbarMessageContext>
    </SnackbarSetterContext>
  );
}
