import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@hooks/useDevice';
import { usePreferences } from '@hooks/usePreferences';
import { useSession } from '@hooks/useSession';
import { takeProofPhoto, type CaptureRequest, type ProofPhoto } from '@services/capture/proofPhoto';

import { PermissionModal } from './PermissionModal';

export type Camera = {
  /** Resolves to null when no photo was taken. */
  takePhoto: (
    request: Pick<CaptureRequest, 'jobId' | 'kind' | 'draft'>,
  ) => Promise<ProofPhoto | null>;
  errorMessage: string | null;
  permissionModal: JSX.Element | null;
};

export function useCamera(): Camera {
  const { t } = useTranslation();
  const device = useDevice();
  const { user } = useSession();
  const { photoQuality } = usePreferences();
  const [failure, setFailure] = useState<'denied' | 'blocked' | 'unavailable' | 'failed' | null>(
    null,
  );
  const isPermissionMissing = failure === 'denied' || failure === 'blocked';

  return {
    async takePhoto(request) {
      setFailure(null);
      const result = await takeProofPhoto(device, {
        ...request,
        userId: user.id,
        quality: photoQuality,
      });
      if (result.status === 'captured') {
        return result.photo;
      }
      setFailure(result.status === 'cancelled' ? null : result.status);
      return null;
    },
    errorMessage: failure === null || isPermissionMissing ? null : t(`job.camera.${failure}`),
    permissionModal: isPermissionMissing ? (
      <PermissionModal problem="camera_denied" onClose={() => setFailure(null)} />
    ) : null,
  };
}
