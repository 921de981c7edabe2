import type { TFunction } from 'i18next';

import type { FlagReason, Job } from '@typings/api';

import { getMinutesBetween } from './dates';
import type { Formatters } from './format';
import { listJobFixes, MAX_ACCURACY_M } from './jobEvidence';

type FlagDescription = { title: string; message: string };

type TextContext = { t: TFunction; formatMeters: Formatters['formatMeters'] };

function describeDistance(job: Job, { t, formatMeters }: TextContext): FlagDescription {
  const distantFixes = listJobFixes(job).filter(fix => fix.isOutsideRadius);
  const moment = distantFixes.length > 1 ? 'both' : (distantFixes[0]?.moment ?? 'end');
  return {
    title: t(`review.flags.distance.${moment}`, {
      start: formatMeters(job.startDistanceM),
      end: formatMeters(job.endDistanceM),
    }),
    message: t('review.flags.distance.message', { radius: formatMeters(job.yard.radiusM) }),
  };
}

function describeAccuracy(job: Job, { t, formatMeters }: TextContext): FlagDescription {
  return {
    title: t('review.flags.accuracy.title'),
    message: t('review.flags.accuracy.message', {
      accuracy: formatMeters(Math.max(job.startAccuracyM ?? 0, job.endAccuracyM ?? 0)),
      limit: formatMeters(MAX_ACCURACY_M),
    }),
  };
}

function describeDuration(job: Job, { t }: TextContext): FlagDescription {
  // Rounded down, so that 4:59 does not read as the 5 minutes that would pass.
  const minutes = Math.floor(getMinutesBetween(job.startedAt, job.completedAt) ?? 0);
  return {
    title:
      minutes === 0
        ? t('review.flags.duration.underOneMinute')
        : t('review.flags.duration.title', { minutes }),
    message: t('review.flags.duration.message'),
  };
}

export function describeFlag(job: Job, reason: FlagReason, context: TextContext): FlagDescription {
  switch (reason) {
    case 'distance':
      return describeDistance(job, context);
    case 'accuracy':
      return describeAccuracy(job, context);
    case 'duration':
      return describeDuration(job, context);
    default:
      return {
        title: context.t(`review.flags.${reason}.title`),
        message: context.t(`review.flags.${reason}.message`),
      };
  }
}
