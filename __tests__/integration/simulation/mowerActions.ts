import type { Job, PhotoKind } from '@typings/api';
import { createId } from '@utils/ids';

import { POSITION } from '../support/company';
import type { Phone } from '../support/phone';
import type { ExpectedState } from './expectedState';
import { selectChoice, type Step } from './steps';

/** Leaves room for the before and after photos. */
const MAX_ISSUE_PHOTO_COUNT = 8;

/** Does one thing that the job screen offers. An action is recorded once the app confirms it. */
export async function actAsMower(phone: Phone, expected: ExpectedState, choices: Step['choices']) {
  const openJobs = Object.values(phone.data.jobs).filter(
    ({ status }) => status === 'scheduled' || status === 'in_progress',
  );
  const job =
    openJobs.find(({ status }) => status === 'in_progress') ?? selectChoice(openJobs, choices[1]);
  if (!job) {
    return phone.sync();
  }
  const jobId = job.id;
  expected.touchedJobIds.add(jobId);

  async function ensurePhoto({ photos }: Job, kind: PhotoKind) {
    if (!photos.some(photo => photo.kind === kind)) {
      expected.photos.push({ id: await phone.takePhoto(jobId, kind), jobId });
    }
  }

  const advanceJob = async () => {
    if (job.status === 'scheduled') {
      await ensurePhoto(job, 'before');
      await phone.writes.startJob(jobId, POSITION);
    } else {
      await ensurePhoto(job, 'after');
      await phone.writes.completeJob(jobId, { ...POSITION, accuracyM: choices[2] });
      expected.completions.set(jobId, choices[2]);
    }
  };

  const addNote = async () => {
    const text = createId();
    await phone.writes.addNote(jobId, text);
    expected.notes.push({ text, jobId });
  };

  const reportIssue = async () => {
    if (job.photos.length < MAX_ISSUE_PHOTO_COUNT) {
      const [text, photo] = [createId(), await phone.capturePhoto()];
      await phone.writes.reportIssue({ jobId, type: 'dog', text, photo });
      expected.photos.push({ id: photo.id, jobId });
      expected.issues.push({ text, jobId, photoId: photo.id });
    }
  };

  const skipJob = () => phone.writes.skipJob(jobId, 'Gate locked');

  const actions = [advanceJob, advanceJob, advanceJob, advanceJob, addNote, reportIssue, skipJob];
  await selectChoice(actions, choices[0])?.();
}
