import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Timer from 'lucide-react-native/icons/timer';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@components/common/StatusTag';

const APPEARANCES = {
  scheduled: { icon: Clock, tone: 'neutral' },
  in_progress: { icon: Timer, tone: 'accent' },
  completed: { icon: Check, tone: 'success' },
  skipped: { icon: SkipForward, tone: 'neutral' },
  next: { icon: ArrowRight, tone: 'accent' },
  flagged: { icon: Flag, tone: 'danger' },
  verified: { icon: BadgeCheck, tone: 'success' },
} as const;

type DisplayStatus = keyof typeof APPEARANCES;

export function JobStatusTag({ status }: { status: DisplayStatus }): JSX.Element {
  const { t } = useTranslation();
  return <StatusTag {...APPEARANCES[status]} label={t(`common.jobStatus.${status}`)} />;
}
