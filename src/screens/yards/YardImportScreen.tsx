import Check from 'lucide-react-native/icons/check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { ListSkeleton, Skeleton } from '@components/feedback/Skeleton';
import { ScreenHeader } from '@components/headers/ScreenHeader';
import { Screen } from '@components/layout/Screen';
import { listNewYards } from '@utils/yardImport';

import { ImportIntro } from './import/ImportIntro';
import { ImportPreviewList } from './import/ImportPreviewList';
import { ImportSuccess } from './import/ImportSuccess';
import { useYardImport } from './import/useYardImport';

const SUMMARY_HEIGHT = 76;

export function YardImportScreen(): JSX.Element {
  const { t } = useTranslation();
  const yardImport = useYardImport();
  const { loaded, isLoading, loadError, importedCount } = yardImport;
  const header = <ScreenHeader title={t('yards.import.title')} />;

  if (importedCount !== null) {
    return (
      <Screen header={header}>
        <ImportSuccess importedCount={importedCount} />
      </Screen>
    );
  }

  if (isLoading) {
    return (
      <Screen
        header={header}
        footer={
          <Button isDisabled label={t('yards.import.reading')} onPress={yardImport.pickFile} />
        }
      >
        <Skeleton height={SUMMARY_HEIGHT} />
        <ListSkeleton />
      </Screen>
    );
  }

  const pickButton = (
    <Button
      icon={FileSpreadsheet}
      label={t(loadError ? 'yards.import.chooseAnother' : 'yards.import.choose')}
      onPress={yardImport.pickFile}
    />
  );

  if (loaded === null) {
    return (
      <Screen header={header} footer={pickButton}>
        <ImportIntro errorMessage={loadError} />
      </Screen>
    );
  }

  const newCount = listNewYards(loaded.preview).length;
  const saveButton = (
    <Button
      icon={Check}
      label={t('yards.import.save', { count: newCount })}
      isBusy={yardImport.isSaving}
      onPress={() => yardImport.saveYards(loaded.preview)}
    />
  );
  return (
    <Screen isScrollable={false} header={header} footer={newCount > 0 && saveButton}>
      <ImportPreviewList
        loaded={loaded}
        errorMessage={loadError}
        onPickFile={yardImport.pickFile}
        onReload={yardImport.loadPreview}
      />
    </Screen>
  );
}
