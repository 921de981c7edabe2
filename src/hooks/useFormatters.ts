import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@utils/format';

import { useSession } from './useSession';

/** Returns formatters for the user's language and the organization's time zone. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const { timeZone } = useSession().organization;
  const { language } = i18n;
  return useMemo(() => createFormatters({ language, timeZone, t }), [language, timeZone, t]);
}
