import Share from 'lucide-react-native/icons/share';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { useApi } from '@hooks/useApi';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDevice } from '@hooks/useDevice';
import { useSession } from '@hooks/useSession';
import { createProofLink } from '@services/proofLink.service';
import type { Job } from '@typings/api';
import { getStreetLine } from '@utils/format';

import { useRefreshProofLinks } from './useProofLinks';

type ShareProofButtonProps = { job: Job; isCompact?: boolean };

/** Creates a proof link and opens the share sheet with it. */
export function ShareProofButton({ job, isCompact = false }: ShareProofButtonProps): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const { share } = useDevice();
  const { organization } = useSession();
  const refreshLinks = useRefreshProofLinks(job.id);

  const { run, isRunning } = useAsyncAction(async () => {
    const { url } = await createProofLink(api, job.id);
    void refreshLinks();
    const values = { company: organization.name, address: getStreetLine(job.yard.address), url };
    await share.shareText({
      title: t('review.links.shareTitle', values),
      message: t('review.links.shareMessage', values),
    });
  });

  return isCompact ? (
    <IconButton icon={Share} label={t('review.links.share')} isDisabled={isRunning} onPress={run} />
  ) : (
    <Button grow={1} icon={Share} label={t('review.links.send')} isBusy={isRunning} onPress={run} />
  );
}
