import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDevice } from '@hooks/useDevice';
import { useRunningJob } from '@hooks/useRunningJob';
import { useSnackbar } from '@hooks/useSnackbar';
import { useWrites } from '@hooks/useWrites';
import { waitForBestFix, type FixProgress } from '@services/capture/bestFix';
import type { LocationFix } from '@services/device/types';
import type { Job } from '@typings/api';
import { getStreetLine } from '@utils/format';
import { findMissingPhotoKind, type RequiredPhotoKind } from '@utils/jobRules';

import type { PermissionProblem } from './PermissionModal';

type ProofStepPrompt =
  | { type: 'permission'; problem: PermissionProblem }
  | { type: 'other_job'; job: Job }
  | { type: 'missing_photo'; kind: RequiredPhotoKind }
  | { type: 'waiting'; progress: FixProgress }
  | { type: 'no_fix' };

export type ProofStepControl = {
  prompt: ProofStepPrompt | null;
  isRunning: boolean;
  run: () => void;
  saveWithoutFix: () => void;
  /** Closes the prompt and cancels a GPS wait. */
  dismiss: () => void;
};

const LOCATION_PROBLEMS = {
  denied: 'location_denied',
  blocked: 'location_denied',
  approximate: 'location_approximate',
  services_off: 'location_off',
} as const;

/** Runs Start for a scheduled job and Complete for a running one: checks, GPS wait, then write. */
export function useProofStep(job: Job): ProofStepControl {
  const { t } = useTranslation();
  const device = useDevice();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { startJob, completeJob } = useWrites();
  const runningJob = useRunningJob();
  const [prompt, setPrompt] = useState<ProofStepPrompt | null>(null);
  const fixController = useRef<AbortController | null>(null);
  const step = job.status === 'in_progress' ? 'complete' : 'start';

  useEffect(() => () => fixController.current?.abort(), []);

  async function saveStep(fix: LocationFix | null): Promise<void> {
    setPrompt(null);
    if (step === 'start') {
      await startJob(job.id, fix);
      showSnackbar({ text: t('job.started') });
    } else {
      await completeJob(job.id, fix);
      showSnackbar({ text: t('job.completed', { street: getStreetLine(job.yard.address) }) });
      navigation.goBack();
    }
    device.haptics.vibrate();
  }

  async function captureFixAndSave(): Promise<void> {
    fixController.current = new AbortController();
    const result = await waitForBestFix(device, {
      signal: fixController.current.signal,
      onProgress: progress => setPrompt({ type: 'waiting', progress }),
    });
    switch (result.status) {
      case 'fixed':
        return saveStep(result.fix);
      case 'no_fix':
        return setPrompt({ type: 'no_fix' });
      case 'cancelled':
        return setPrompt(null);
      default:
        return setPrompt({ type: 'permission', problem: LOCATION_PROBLEMS[result.status] });
    }
  }

  const attempt = useAsyncAction(async () => {
    setPrompt(null);
    const permission = await device.permissions.requestLocation();
    const missingKind = findMissingPhotoKind(job.photos, step);
    if (permission !== 'granted') {
      setPrompt({ type: 'permission', problem: LOCATION_PROBLEMS[permission] });
    } else if (step === 'start' && runningJob) {
      setPrompt({ type: 'other_job', job: runningJob });
    } else if (missingKind) {
      setPrompt({ type: 'missing_photo', kind: missingKind });
    } else {
      await captureFixAndSave();
    }
  });
  const attemptWithoutFix = useAsyncAction(() => saveStep(null));

  return {
    prompt,
    isRunning: attempt.isRunning || attemptWithoutFix.isRunning,
    run: attempt.run,
    saveWithoutFix: attemptWithoutFix.run,
    dismiss() {
      fixController.current?.abort();
      setPrompt(null);
    },
  };
}
