import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@components/buttons/TextButton';
import { SectionHeading } from '@components/common/SectionHeading';
import { FormError } from '@components/feedback/FormError';
import { ListSkeleton } from '@components/feedback/Skeleton';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ConfirmModal } from '@components/overlays/ConfirmModal';
import { useApi } from '@hooks/useApi';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFormatters } from '@hooks/useFormatters';
import { useSnackbar } from '@hooks/useSnackbar';
import { getErrorCode, getErrorMessage } from '@services/apiError';
import { revokeProofLink } from '@services/proofLink.service';

import { useProofLinks, useRefreshProofLinks } from './useProofLinks';

export function ProofLinkList({ jobId }: { jobId: string }): JSX.Element {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data: links, error, isPending, refetch } = useProofLinks(jobId);
  const [selectedLinkId, setSelectedLinkId] = useState<string | null>(null);

  return (
    <>
      <SectionHeading title={t('review.links.title')} count={links?.length || undefined} />
      {isPending ? (
        <ListSkeleton rowCount={1} />
      ) : (
        <ListGroup>
          {error && (
            <ListItem
              icon={CloudOff}
              tone="neutral"
              title={t('review.links.loadFailed')}
              subtitle={getErrorMessage(error, t)}
              onPress={refetch}
            />
          )}
          {links?.length === 0 && (
            <ListItem
              icon={Link}
              title={t('review.links.emptyTitle')}
              subtitle={t('review.links.emptyMessage')}
            />
          )}
          {links?.map(link => (
            <ListItem
              key={link.id}
              title={t('review.links.created', { time: formatDateTime(link.createdAt) })}
              subtitle={t('review.links.expires', { time: formatDateTime(link.expiresAt) })}
              trailing={
                <TextButton
                  label={t('review.links.revoke')}
                  onPress={() => setSelectedLinkId(link.id)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
      {selectedLinkId && (
        <RevokeLinkModal
          jobId={jobId}
          linkId={selectedLinkId}
          onClose={() => setSelectedLinkId(null)}
        />
      )}
    </>
  );
}

type RevokeLinkModalProps = { jobId: string; linkId: string; onClose: () => void };

function RevokeLinkModal({ jobId, linkId, onClose }: RevokeLinkModalProps): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const showSnackbar = useSnackbar();
  const refreshLinks = useRefreshProofLinks(jobId);

  const revoke = useAsyncAction(
    async () => {
      await revokeProofLink(api, linkId).catch((error: unknown) => {
        // Another admin, or an attempt whose response was lost, has already revoked it.
        if (getErrorCode(error) !== 'not_found') {
          throw error;
        }
      });
      await refreshLinks();
      onClose();
      showSnackbar({ text: t('review.links.revokedMessage') });
    },
    { isErrorInline: true },
  );

  return (
    <ConfirmModal
      isDestructive
      icon={Unlink}
      title={t('review.links.revokeTitle')}
      message={t('review.links.revokeMessage')}
      confirm={{
        label: t('review.links.revokeConfirm'),
        onPress: revoke.run,
        isBusy: revoke.isRunning,
      }}
      onCancel={onClose}
    >
      <FormError message={revoke.errorMessage} />
    </ConfirmModal>
  );
}
