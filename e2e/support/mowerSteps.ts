import { expect } from '@playwright/test';

import type { Job } from '@typings/api';
import { getStreetLine } from '@utils/format';

import type { Phone } from './Phone';

/** Opens `job` from the list on Today. */
export async function openJob(phone: Phone, job: Job): Promise<void> {
  await phone.getRow(getStreetLine(job.yard.address)).click();
  await expect(phone.getButton(phone.t('common.back'))).toBeVisible();
}

export async function takePhoto(phone: Phone, kind: 'before' | 'after'): Promise<void> {
  await phone.tap(phone.t(`job.photos.take.${kind}`));
  await expect(phone.getButton(phone.t(`review.photos.open.${kind}`))).toBeVisible();
}

/** Takes the before photo of the open job and starts it. */
export async function startOpenJob(phone: Phone): Promise<void> {
  await takePhoto(phone, 'before');
  await phone.tap(phone.t('job.start'));
  await expect(phone.getButton(phone.t('job.complete'))).toBeEnabled();
}

/** Takes the after photo of the open job and completes it, which returns to Today. */
export async function completeOpenJob(phone: Phone): Promise<void> {
  await takePhoto(phone, 'after');
  await phone.tap(phone.t('job.complete'));
  await expect(phone.screen.getByTestId('stop-row').first()).toBeVisible();
}
