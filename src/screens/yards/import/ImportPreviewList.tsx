import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Copy from 'lucide-react-native/icons/copy';
import House from 'lucide-react-native/icons/house';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { Card } from '@components/common/Card';
import { FigureRow } from '@components/common/FigureRow';
import { SectionHeading } from '@components/common/SectionHeading';
import { Callout } from '@components/feedback/Callout';
import { FormError } from '@components/feedback/FormError';
import { CardList } from '@components/lists/CardList';
import { ListItem } from '@components/lists/ListItem';
import { useFormatters } from '@hooks/useFormatters';
import type { PreviewRequest } from '@services/yardImport.service';
import { describeImportRow, hasAddressColumn, type ImportRow } from '@utils/yardImport';

import { ImportSource } from './ImportSource';
import type { LoadedPreview } from './useYardImport';

type ImportPreviewListProps = {
  loaded: LoadedPreview;
  errorMessage: string | null;
  onPickFile: () => void;
  onReload: (request: PreviewRequest) => void;
};

const STATUS_STYLES = {
  new: { icon: House, tone: 'primary' },
  duplicate: { icon: Copy, tone: 'neutral' },
  invalid: { icon: CircleAlert, tone: 'danger' },
} as const;

export function ImportPreviewList({
  errorMessage,
  ...source
}: ImportPreviewListProps): JSX.Element {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const { rows, mapping } = source.loaded.preview;
  const hasAddress = hasAddressColumn(mapping);
  const listRows = (status: ImportRow['status']): ImportRow[] =>
    rows.filter(row => row.status === status);

  const figures = (['new', 'duplicate', 'invalid'] as const).map(status => {
    const count = listRows(status).length;
    return {
      value: formatCount(count),
      label: t(`yards.import.count.${status}`, { count }),
      isAlert: status === 'invalid' && count > 0,
    };
  });

  const header = (
    <>
      <FormError message={errorMessage} />
      {hasAddress ? (
        <Card>
          <FigureRow figures={figures} />
        </Card>
      ) : (
        <Callout
          icon={Columns3}
          tone="accent"
          title={t('yards.import.noAddress.title')}
          message={t('yards.import.noAddress.message')}
        />
      )}
      {hasAddress && listRows('new').length === 0 && (
        <Callout icon={Copy} tone="neutral" title={t('yards.import.nothingNew')} />
      )}
      <ImportSource {...source} />
      {hasAddress && (
        <SectionHeading title={t('yards.import.rows')} count={formatCount(rows.length)} />
      )}
    </>
  );

  return (
    <CardList
      items={
        hasAddress ? [...listRows('invalid'), ...listRows('duplicate'), ...listRows('new')] : []
      }
      getKey={row => String(row.rowNumber)}
      header={header}
      renderItem={row => (
        <ListItem
          {...STATUS_STYLES[row.status]}
          title={row.label}
          subtitle={describeImportRow(row, t)}
          trailing={
            <AppText variant="caption" color="textSecondary">
              {t('yards.import.rowNumber', { rowNumber: row.rowNumber })}
            </AppText>
          }
        />
      )}
    />
  );
}
