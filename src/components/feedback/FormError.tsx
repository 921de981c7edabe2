import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { JSX } from 'react';

import { Callout } from './Callout';

type FormErrorProps = { message: string | null | undefined };

/** A failure that belongs to no single field. Sheets need it, since they cover the snackbar. */
export function FormError({ message }: FormErrorProps): JSX.Element | null {
  return message ? <Callout icon={CircleAlert} tone="danger" title={message} /> : null;
}
