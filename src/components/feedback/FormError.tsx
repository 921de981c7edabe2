import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type JSX } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Callout } from './Callout';

type FormErrorProps = { message: string | null | undefined };

/** A failure that belongs to no single field. Sheets need it, since they cover the snackbar. */
export function FormError({ message }: FormErrorProps): JSX.Element | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? <Callout icon={CircleAlert} tone="danger" title={message} /> : null;
}
