import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { NameInput } from '@components/account/AccountInputs';
import { SectionHeading } from '@components/common/SectionHeading';
import { Column } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { useApi } from '@hooks/useApi';
import { useSession } from '@hooks/useSession';
import { useSessionActions } from '@hooks/useSessionActions';
import { useSnackbar } from '@hooks/useSnackbar';
import { updateDisplayName } from '@services/auth.service';

import { PasswordSheet } from './PasswordSheet';
import { RenameSheet } from './RenameSheet';

export function AccountSection(): JSX.Element {
  const { t } = useTranslation();
  const api = useApi();
  const showSnackbar = useSnackbar();
  const { user } = useSession();
  const { updateSession } = useSessionActions();
  const [sheet, setSheet] = useState<'name' | 'password' | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function saveName(displayName: string): Promise<void> {
    await updateSession(await updateDisplayName(api, displayName));
    showSnackbar({ text: t('settings.saved') });
  }

  return (
    <Column gap="sm">
      <SectionHeading title={t('settings.sections.account')} />
      <ListGroup>
        <ListItem
          icon={UserRound}
          title={t('auth.fields.name')}
          subtitle={user.displayName}
          onPress={() => setSheet('name')}
        />
        <ListItem
          icon={Lock}
          title={t('settings.password.title')}
          onPress={() => setSheet('password')}
        />
      </ListGroup>
      {sheet === 'name' && (
        <RenameSheet
          title={t('settings.rename.userTitle')}
          subtitle={t('settings.rename.userSubtitle')}
          input={NameInput}
          currentName={user.displayName}
          onSave={saveName}
          onClose={closeSheet}
        />
      )}
      {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </Column>
  );
}
