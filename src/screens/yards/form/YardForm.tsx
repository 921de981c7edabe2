import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { AppText } from '@components/common/AppText';
import { SectionHeading } from '@components/common/SectionHeading';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { FormInput } from '@components/inputs/FormInput';
import { Screen } from '@components/layout/Screen';
import { Column } from '@components/layout/Stack';
import { useDiscardGuard } from '@hooks/useDiscardGuard';
import { useSnackbar } from '@hooks/useSnackbar';
import { useToday } from '@hooks/useToday';
import { useValidatedForm } from '@hooks/useValidatedForm';
import { useWrites } from '@hooks/useWrites';
import type { Yard } from '@typings/api';
import { createId } from '@utils/ids';
import {
  createYardSchema,
  getInitialValues,
  toYardFields,
  type YardFormValues,
} from '@utils/yardForm';
import { isPinConfirmed, toPinFields } from '@utils/yardPin';

import { useDeferredPinSave } from '../pin/useDeferredPinSave';
import { usePin } from '../pin/usePin';
import { PinFields } from './PinFields';
import { ScheduleFields } from './ScheduleFields';

type YardFormProps = { savedYard: Yard | undefined };

export function YardForm({ savedYard }: YardFormProps): JSX.Element {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { saveYard } = useWrites();
  const saveDeferredPin = useDeferredPinSave();
  const initialValues = getInitialValues(savedYard, useToday());
  const schema = useMemo(() => createYardSchema(t), [t]);
  const form = useValidatedForm({ initialValues, schema, onSubmit: saveValues });
  const { address, placedPin } = form.values;
  const { pin, lookupStatus, pinToSave, fetchPin } = usePin({ address, placedPin, savedYard });
  const { discardModal, leaveScreen } = useDiscardGuard(form.isDirty);

  async function saveValues(values: YardFormValues): Promise<void> {
    const id = savedYard?.id ?? createId();
    await saveYard({
      id,
      archived: savedYard?.archived ?? false,
      ...toYardFields(values, savedYard),
      ...toPinFields(pinToSave),
    });
    if (lookupStatus === 'pending') {
      void saveDeferredPin({ id, address: address.trim() }, fetchPin());
    }
    showSnackbar({
      text: t(isPinConfirmed(pinToSave) ? 'yards.form.saved' : 'yards.form.savedWithoutPin'),
    });
    leaveScreen();
  }

  // The form is longer than the screen, so an invalid field may be out of view.
  const fieldNames = Object.keys(initialValues) as (keyof YardFormValues)[];
  const footerError =
    form.submitError ?? (fieldNames.some(form.getError) && t('yards.form.invalid'));

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(savedYard ? 'yards.form.editTitle' : 'yards.newYard')}
          subtitle={savedYard?.name}
        />
      }
      footer={
        <Column gap="sm">
          {footerError ? (
            <AppText role="alert" variant="metaStrong" color="danger" align="center">
              {footerError}
            </AppText>
          ) : null}
          <Button
            icon={Check}
            label={t('yards.form.save')}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </Column>
      }
    >
      <FormInput
        icon={House}
        label={t('yards.field.name')}
        placeholder={t('yards.form.namePlaceholder')}
        autoCapitalize="words"
        {...form.getTextProps('name')}
      />
      <FormInput
        isWrapping
        icon={MapPin}
        label={t('yards.field.address')}
        placeholder={t('yards.form.addressPlaceholder')}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.getTextProps('address')}
      />
      <PinFields form={form} pin={pin} lookupStatus={lookupStatus} />

      <SectionHeading title={t('yards.form.crewHeading')} />
      <FormInput
        isOptional
        icon={UserRound}
        label={t('yards.field.clientName')}
        autoCapitalize="words"
        {...form.getTextProps('clientName')}
      />
      <FormInput
        isOptional
        icon={KeyRound}
        label={t('yards.field.gateCode')}
        hint={t('yards.form.gateCodeHint')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...form.getTextProps('gateCode')}
      />
      <FormInput
        isOptional
        multiline
        label={t('yards.field.notes')}
        placeholder={t('yards.form.notesPlaceholder')}
        {...form.getTextProps('notes')}
      />

      <SectionHeading title={t('yards.schedule.heading')} />
      <ScheduleFields form={form} />
      {discardModal}
    </Screen>
  );
}
