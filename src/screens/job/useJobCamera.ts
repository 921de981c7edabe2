import { useAsyncAction } from '@hooks/useAsyncAction';
import { useWrites } from '@hooks/useWrites';
import type { RequiredPhotoKind } from '@utils/jobRules';

import { useCamera, type Camera } from './useCamera';

export type JobCamera = Omit<Camera, 'takePhoto'> & {
  addPhoto: (kind: RequiredPhotoKind) => void;
  isRunning: boolean;
};

/** Takes a before or after photo and queues it for the job. */
export function useJobCamera(jobId: string): JobCamera {
  const { takePhoto, ...camera } = useCamera();
  const { addPhoto } = useWrites();
  const capture = useAsyncAction(async (kind: RequiredPhotoKind) => {
    const photo = await takePhoto({ jobId, kind });
    if (photo) {
      await addPhoto(photo);
    }
  });
  return { ...camera, addPhoto: capture.run, isRunning: capture.isRunning };
}
