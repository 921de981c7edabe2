import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Minus from 'lucide-react-native/icons/minus';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { Icon } from '@components/common/Icon';
import { StatusTag } from '@components/common/StatusTag';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { ModalSheet } from '@components/overlays/ModalSheet';
import { OptionSheet } from '@components/overlays/OptionSheet';
import {
  assignColumn,
  findMappedField,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
  type ImportPreview,
} from '@utils/yardImport';

type MappingSheetProps = {
  preview: ImportPreview;
  onApply: (mapping: ColumnMapping) => void;
  onClose: () => void;
};

type FileColumn = { index: number; title: string; sample: string };

export function MappingSheet({ preview, onApply, onClose }: MappingSheetProps): JSX.Element {
  const { t } = useTranslation();
  const [mapping, setMapping] = useState<ColumnMapping>(preview.mapping);
  const [openColumn, setOpenColumn] = useState<FileColumn | null>(null);

  const columns = preview.columns
    .map(({ title, sample }, index) => ({
      index,
      title: title || t('yards.import.mapping.column', { number: index + 1 }),
      sample: sample.replace(/\s+/g, ' '),
    }))
    .filter(column => column.sample !== '');
  const getFieldLabel = (field: ImportField | null): string =>
    field ? t(`yards.import.field.${field}`) : t('yards.import.mapping.ignored');

  return (
    <ModalSheet
      title={t('yards.import.mapping.title')}
      subtitle={t('yards.import.mapping.subtitle')}
      hasUnsavedChanges={mapping !== preview.mapping}
      onClose={onClose}
      footer={
        <Button
          label={t('yards.import.mapping.apply')}
          onPress={() => {
            onClose();
            onApply(mapping);
          }}
        />
      }
    >
      <ListGroup>
        {columns.map(column => {
          const field = findMappedField(mapping, column.index);
          return (
            <ListItem
              key={column.index}
              title={column.title}
              subtitle={column.sample}
              tag={
                <StatusTag
                  icon={field ? Check : Minus}
                  tone={field ? 'success' : 'neutral'}
                  label={getFieldLabel(field)}
                />
              }
              trailing={<Icon icon={ChevronDown} size={18} color="textMuted" />}
              onPress={() => setOpenColumn(column)}
            />
          );
        })}
      </ListGroup>
      {openColumn && (
        <OptionSheet
          title={openColumn.title}
          subtitle={t('yards.import.mapping.sample', { sample: openColumn.sample })}
          options={[null, ...IMPORT_FIELDS].map(value => ({ value, label: getFieldLabel(value) }))}
          value={findMappedField(mapping, openColumn.index)}
          onSelect={field => setMapping(assignColumn(mapping, openColumn.index, field))}
          onClose={() => setOpenColumn(null)}
        />
      )}
    </ModalSheet>
  );
}
