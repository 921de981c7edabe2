import type { TFunction } from 'i18next';

import type { Schemas } from '@typings/api';

export type ImportPreview = Schemas['ImportPreview'];
export type ImportRow = Schemas['ImportRow'];
export type ImportField = Schemas['ImportField'];
export type ColumnMapping = Partial<Record<ImportField, number[]>>;

export const IMPORT_FIELDS: readonly ImportField[] = [
  'address',
  'city',
  'state',
  'postalCode',
  'name',
  'clientName',
  'firstName',
  'lastName',
  'gateCode',
  'notes',
  'lat',
  'lng',
  'coordinates',
  'radiusM',
  'archived',
];

const JOINED_FIELDS: readonly ImportField[] = ['address', 'notes'];

export function findMappedField(mapping: ColumnMapping, columnIndex: number): ImportField | null {
  return IMPORT_FIELDS.find(field => mapping[field]?.includes(columnIndex)) ?? null;
}

/** An address or notes column joins the others of its field; any other column replaces them. */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const updated: ColumnMapping = Object.fromEntries(
    Object.entries(mapping).map(([name, indexes]) => [
      name,
      indexes.filter(index => index !== columnIndex),
    ]),
  );
  if (field) {
    const keptIndexes = JOINED_FIELDS.includes(field) ? (updated[field] ?? []) : [];
    updated[field] = [...keptIndexes, columnIndex].sort((first, second) => first - second);
  }
  return updated;
}

export function hasAddressColumn(mapping: ColumnMapping): boolean {
  return Boolean(mapping.address?.length);
}

export function listNewYards(preview: ImportPreview): Schemas['ImportedYard'][] {
  return preview.rows.flatMap(row => (row.status === 'new' && row.yard ? [row.yard] : []));
}

/** Returns why the row is left out, or the address of a new one. */
export function describeImportRow(row: ImportRow, t: TFunction): string {
  if (row.code === null) {
    return row.yard?.address ?? '';
  }
  return t(`yards.import.rowProblem.${row.code}`, {
    field: row.field ? t(`yards.import.field.${row.field}`) : '',
    rowNumber: row.duplicateOfRowNumber,
  });
}
