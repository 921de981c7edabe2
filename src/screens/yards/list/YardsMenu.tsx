import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { FormError } from '@components/feedback/FormError';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useDevice } from '@hooks/useDevice';
import { useHttpClient } from '@hooks/useHttpClient';
import { useToday } from '@hooks/useToday';
import { EXPORT_DIRECTORY } from '@services/device/paths';
import { downloadYardExport } from '@services/yardImport.service';

type YardsMenuProps = { onClose: () => void };

export function YardsMenu({ onClose }: YardsMenuProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share } = useDevice();
  const http = useHttpClient();
  const today = useToday();

  // The sheet stays open meanwhile: iOS cannot present the share sheet over a closing modal.
  const exportAction = useAsyncAction(
    async () => {
      const path = `${EXPORT_DIRECTORY}/yards-${today}.csv` as const;
      await downloadYardExport(http, path);
      await share.shareFiles({ paths: [path], mimeType: 'text/csv', title: t('yards.title') });
      onClose();
    },
    { isErrorInline: true },
  );

  return (
    <ModalSheet title={t('yards.menu.title')} onClose={onClose}>
      <ListGroup>
        <ListItem
          icon={Upload}
          title={t('yards.importSpreadsheet')}
          subtitle={t('yards.menu.importHint')}
          onPress={() => {
            onClose();
            navigation.navigate('YardImport');
          }}
        />
        <ListItem
          icon={Download}
          title={t('yards.menu.export')}
          subtitle={t(exportAction.isRunning ? 'yards.menu.exporting' : 'yards.menu.exportHint')}
          isDisabled={exportAction.isRunning}
          onPress={exportAction.run}
        />
      </ListGroup>
      <FormError message={exportAction.errorMessage} />
    </ModalSheet>
  );
}
