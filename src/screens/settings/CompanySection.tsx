import Globe from 'lucide-react-native/icons/globe';
import Store from 'lucide-react-native/icons/store';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyNameInput } from '@components/account/AccountInputs';
import { SectionHeading } from '@components/common/SectionHeading';
import { Column } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { OptionSheet } from '@components/overlays/OptionSheet';
import { useApi } from '@hooks/useApi';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDevice } from '@hooks/useDevice';
import { useSession } from '@hooks/useSession';
import { useSessionActions } from '@hooks/useSessionActions';
import { useSnackbar } from '@hooks/useSnackbar';
import { updateOrganization } from '@services/team.service';
import type { Schemas } from '@typings/api';

import { RenameSheet } from './RenameSheet';
import { getTimeZoneName, listTimeZones } from './timeZones';

export function CompanySection(): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const { locale } = useDevice();
  const showSnackbar = useSnackbar();
  const { organization } = useSession();
  const { updateSession } = useSessionActions();
  const [sheet, setSheet] = useState<'name' | 'timeZone' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const phoneZone = locale.getTimeZone();

  async function saveOrganization(change: Schemas['OrganizationUpdate']): Promise<void> {
    await updateSession({ organization: await updateOrganization(api, change) });
    showSnackbar({ text: t('settings.saved') });
  }
  const zoneChange = useAsyncAction((timeZone: string) => saveOrganization({ timeZone }));

  return (
    <Column gap="sm">
      <SectionHeading title={t('settings.sections.company')} />
      <ListGroup>
        <ListItem
          icon={Store}
          title={t('auth.fields.companyName')}
          subtitle={organization.name}
          onPress={() => setSheet('name')}
        />
        <ListItem
          icon={Globe}
          title={t('settings.timeZone.title')}
          subtitle={
            zoneChange.isRunning ? t('settings.saving') : getTimeZoneName(organization.timeZone, t)
          }
          onPress={() => setSheet('timeZone')}
        />
      </ListGroup>
      {sheet === 'name' && (
        <RenameSheet
          title={t('settings.rename.companyTitle')}
          subtitle={t('settings.rename.companySubtitle')}
          input={CompanyNameInput}
          currentName={organization.name}
          onSave={name => saveOrganization({ name })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'timeZone' && (
        <OptionSheet
          title={t('settings.timeZone.title')}
          subtitle={t('settings.timeZone.subtitle')}
          options={listTimeZones([organization.timeZone, phoneZone]).map(value => ({
            value,
            label: getTimeZoneName(value, t),
            description: value === phoneZone ? t('settings.timeZone.phoneZone') : undefined,
          }))}
          value={organization.timeZone}
          onSelect={zoneChange.run}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
