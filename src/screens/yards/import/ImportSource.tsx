import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { OptionSheet } from '@components/overlays/OptionSheet';
import type { PreviewRequest } from '@services/yardImport.service';
import { hasAddressColumn, IMPORT_FIELDS } from '@utils/yardImport';

import { MappingSheet } from './MappingSheet';
import type { LoadedPreview } from './useYardImport';

type ImportSourceProps = {
  loaded: LoadedPreview;
  onPickFile: () => void;
  onReload: (request: PreviewRequest) => void;
};

/** The file, sheet and columns that the preview was read from, each of which can be changed. */
export function ImportSource({ loaded, onPickFile, onReload }: ImportSourceProps): JSX.Element {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'worksheet' | 'mapping' | null>(null);
  const { document, preview } = loaded;
  const { sheetName, sheetNames, mapping } = preview;
  const hasAddress = hasAddressColumn(mapping);
  const mappedFields = IMPORT_FIELDS.filter(field => mapping[field]?.length);

  return (
    <>
      <ListGroup>
        <ListItem
          icon={FileSpreadsheet}
          title={document.fileName}
          subtitle={t('yards.import.changeFile')}
          onPress={onPickFile}
        />
        {sheetName !== null && sheetNames.length > 1 && (
          <ListItem
            icon={Layers}
            title={sheetName}
            subtitle={t('yards.import.sheetHint', { count: sheetNames.length })}
            onPress={() => setOpenSheet('worksheet')}
          />
        )}
        {hasAddress && (
          <ListItem
            icon={Columns3}
            title={t('yards.import.mapping.title')}
            subtitle={mappedFields.map(field => t(`yards.import.field.${field}`)).join(', ')}
            onPress={() => setOpenSheet('mapping')}
          />
        )}
      </ListGroup>
      {!hasAddress && (
        <Button
          icon={Columns3}
          label={t('yards.import.mapping.title')}
          onPress={() => setOpenSheet('mapping')}
        />
      )}
      {openSheet === 'worksheet' && (
        <OptionSheet
          title={t('yards.import.sheet')}
          options={sheetNames.map(name => ({ value: name, label: name }))}
          value={sheetName ?? undefined}
          onSelect={name => onReload({ document, sheetName: name })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'mapping' && (
        <MappingSheet
          preview={preview}
          onApply={corrected => onReload({ document, sheetName, mapping: corrected })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
