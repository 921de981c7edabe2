import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@components/buttons/Chip';
import { Row } from '@components/layout/Stack';
import { OptionSheet } from '@components/overlays/OptionSheet';
import { useFormatters } from '@hooks/useFormatters';
import { useTeam } from '@hooks/useTeam';
import { useToday } from '@hooks/useToday';
import { useYards } from '@hooks/useYards';
import { getFirstName, getStreetLine } from '@utils/format';
import { formatDateRange, getPresetRange, RANGE_PRESETS } from '@utils/reportRanges';

import { CustomRangeSheet } from './CustomRangeSheet';
import type { NamedChoice, ReportFilterState } from './useReportFilter';

type SheetName = 'period' | 'customRange' | 'mower' | 'yard';

export function ReportFilters({
  selection,
  updateSelection,
  filter,
}: ReportFilterState): JSX.Element {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const { data: members = [] } = useTeam();
  const { data: yards = [] } = useYards();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);

  const { period, mower, yard } = selection;
  const periodName = typeof period === 'string' ? period : 'custom';
  const presetOptions = RANGE_PRESETS.map(preset => ({
    value: preset,
    label: t(`reports.periods.${preset}`),
    description: formatDateRange(getPresetRange(preset, today), formatDate),
  }));

  return (
    <Row gap="xs" isWrapping>
      <Chip
        kind="dropdown"
        isSelected
        label={t(`reports.periods.${periodName}`)}
        onPress={() => setSheet('period')}
      />
      <Chip
        kind="dropdown"
        isSelected={mower !== null}
        label={mower ? getFirstName(mower.name) : t('reports.filters.mower')}
        onPress={() => setSheet('mower')}
      />
      <Chip
        kind="dropdown"
        isSelected={yard !== null}
        label={yard?.name ?? t('reports.filters.yard')}
        onPress={() => setSheet('yard')}
      />

      {sheet === 'period' && (
        <OptionSheet
          title={t('reports.filters.period')}
          options={[...presetOptions, { value: 'custom', label: t('reports.periods.custom') }]}
          value={periodName}
          onClose={closeSheet}
          onSelect={value =>
            value === 'custom' ? setSheet('customRange') : updateSelection({ period: value })
          }
        />
      )}
      {sheet === 'customRange' && (
        <CustomRangeSheet
          initialRange={filter}
          onClose={closeSheet}
          onApply={range => updateSelection({ period: range })}
        />
      )}
      {sheet === 'mower' && (
        <ChoiceSheet
          title={t('reports.filters.mower')}
          allLabel={t('reports.filters.allMowers')}
          choices={members
            .filter(member => member.status !== 'invited')
            .map(member => ({ id: member.id, name: member.displayName }))}
          selected={mower}
          onClose={closeSheet}
          onSelect={choice => updateSelection({ mower: choice })}
        />
      )}
      {sheet === 'yard' && (
        <ChoiceSheet
          title={t('reports.filters.yard')}
          allLabel={t('reports.filters.allYards')}
          choices={yards.map(({ id, name, address }) => ({
            id,
            name,
            description: getStreetLine(address),
          }))}
          selected={yard}
          onClose={closeSheet}
          onSelect={choice => updateSelection({ yard: choice })}
        />
      )}
    </Row>
  );
}

type ChoiceSheetProps = {
  title: string;
  allLabel: string;
  choices: (NamedChoice & { description?: string })[];
  selected: NamedChoice | null;
  onSelect: (choice: NamedChoice | null) => void;
  onClose: () => void;
};

function ChoiceSheet({
  allLabel,
  choices,
  selected,
  onSelect,
  ...sheet
}: ChoiceSheetProps): JSX.Element {
  const options = choices.map(({ id, name, description }) => ({
    value: id,
    label: name,
    description,
  }));
  return (
    <OptionSheet
      {...sheet}
      options={[{ value: null, label: allLabel }, ...options]}
      value={selected?.id ?? null}
      onSelect={id => onSelect(choices.find(choice => choice.id === id) ?? null)}
    />
  );
}
