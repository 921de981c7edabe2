import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button } from '@components/buttons/Button';
import { IconButton } from '@components/buttons/IconButton';
import { AppText } from '@components/common/AppText';
import { FormError } from '@components/feedback/FormError';
import { ChoiceField } from '@components/inputs/ChoiceField';
import { FormInput } from '@components/inputs/FormInput';
import { ISSUE_ICONS } from '@components/jobs/issueIcons';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { PhotoThumbnail } from '@components/proof/PhotoThumbnail';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDevice } from '@hooks/useDevice';
import { useSnackbar } from '@hooks/useSnackbar';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { useWrites } from '@hooks/useWrites';
import type { InterruptedIssue } from '@navigation/types';
import { discardProofPhoto } from '@services/capture/proofPhoto';
import type { IssueType, Job } from '@typings/api';
import { getStreetLine } from '@utils/format';
import { canAddPhoto, createJobTextSchema } from '@utils/jobRules';

import { useCamera } from './useCamera';

type IssueSheetProps = { job: Job; draft?: InterruptedIssue; onClose: () => void };

const ISSUE_TYPES = Object.keys(ISSUE_ICONS) as IssueType[];

export function IssueSheet({ job, draft, onClose }: IssueSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { reportIssue } = useWrites();
  const showSnackbar = useSnackbar();
  const device = useDevice();
  const camera = useCamera();
  const [photo, setPhoto] = useState(draft?.photo);

  const form = useValidatedForm({
    initialValues: { type: draft?.type ?? '', text: draft?.text ?? '' },
    schema: v.pipe(
      v.object({
        type: v.picklist(ISSUE_TYPES, t('job.issue.typeRequired')),
        text: createJobTextSchema(t),
      }),
      v.forward(
        v.check(({ type, text }) => type !== 'other' || text !== '', t('job.issue.textRequired')),
        ['text'],
      ),
    ),
    async onSubmit(issue) {
      await reportIssue({ ...issue, jobId: job.id, photo });
      onClose();
      showSnackbar({ text: t('job.issue.saved') });
    },
  });

  const capture = useAsyncAction(async () => {
    const request = { jobId: job.id, kind: 'issue', draft: form.values } as const;
    setPhoto((await camera.takePhoto(request)) ?? undefined);
  });

  function removePhoto(): void {
    if (photo) {
      void discardProofPhoto(device, photo.id);
    }
    setPhoto(undefined);
  }

  const photoControl = canAddPhoto(job.photos, 'issue') ? (
    <Button
      variant="secondary"
      icon={Camera}
      label={t('job.issue.addPhoto')}
      isBusy={capture.isRunning}
      onPress={capture.run}
    />
  ) : (
    <AppText variant="meta" color="textSecondary">
      {t('job.photos.noSlotLeft')}
    </AppText>
  );

  return (
    <ModalSheet
      title={t('job.issue.report')}
      subtitle={getStreetLine(job.yard.address)}
      onClose={() => {
        removePhoto();
        onClose();
      }}
      hasUnsavedChanges={form.values.text !== '' || photo !== undefined}
      footer={
        <Button label={t('job.issue.send')} isBusy={form.isSubmitting} onPress={form.submit} />
      }
    >
      <FormError message={form.submitError ?? camera.errorMessage} />
      <ChoiceField<string>
        label={t('job.issue.typeLabel')}
        options={ISSUE_TYPES.map(type => ({
          value: type,
          label: t(`common.issueType.${type}`),
          icon: ISSUE_ICONS[type],
        }))}
        value={form.values.type}
        error={form.getError('type')}
        onChange={type => form.setValue('type', type)}
      />
      <FormInput
        multiline
        label={t('job.issue.textLabel')}
        placeholder={t('job.issue.textPlaceholder')}
        {...form.getTextProps('text')}
      />
      {photo ? (
        <ListGroup>
          <ListItem
            title={t('job.issue.photoAttached')}
            leading={<PhotoThumbnail photoId={photo.id} />}
            trailing={
              <IconButton
                variant="plain"
                icon={Trash}
                label={t('job.issue.removePhoto')}
                onPress={removePhoto}
              />
            }
          />
        </ListGroup>
      ) : (
        photoControl
      )}
      {camera.permissionModal}
    </ModalSheet>
  );
}
