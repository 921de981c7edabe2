import { useTranslation } from 'react-i18next';

import { useFormatters } from '@hooks/useFormatters';
import { useToday } from '@hooks/useToday';
import type { Yard } from '@typings/api';

export function useLastMowedText({ lastMowedDate }: Yard): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();

  if (lastMowedDate === null) {
    return t('yards.lastMowed.never');
  }
  if (lastMowedDate === today) {
    return t('yards.lastMowed.today');
  }
  const isThisYear = lastMowedDate.slice(0, 4) === today.slice(0, 4);
  return t('yards.lastMowed.date', {
    date: formatDate(lastMowedDate, isThisYear ? 'short' : 'withYear'),
  });
}
