"""Classifies the rows of a table as new, duplicate or invalid. Runs without the database."""

from dataclasses import dataclass

from swath.errors import build_validation_error
from swath.geocoding.address_parser import ParsedAddress
from swath.yard_import.duplicates import AddressIndex
from swath.yard_import.headers import propose_mapping
from swath.yard_import.row_parser import MAX_LABEL_LENGTH, InvalidRowError, MappedRow, parse_row
from swath.yard_import.schemas import ColumnMapping, ImportColumn, ImportedYard, ImportPreview, ImportRow
from swath.yard_import.table import Table


@dataclass(frozen=True)
class UngeocodedPreview:
    preview: ImportPreview
    yards_without_pin: list[tuple[ImportedYard, ParsedAddress]]


def build_preview(
    table: Table, *, mapping: ColumnMapping | None, yard_names: AddressIndex[str]
) -> UngeocodedPreview:
    columns = _describe_columns(table)
    if mapping is None:
        filled_indexes = {index for index, column in enumerate(columns) if column.sample}
        mapping = propose_mapping([column.title for column in columns], filled_indexes=filled_indexes)
    elif any(index >= len(columns) for indexes in mapping.values() for index in indexes):
        raise build_validation_error({"mapping": f"Column indexes must be below {len(columns)}."})

    # In a workbook, a cell beyond the header cannot have shifted its neighbors.
    title_count = table.header.width if table.header and table.sheet_name is None else None
    row_numbers: AddressIndex[int] = AddressIndex()
    rows: list[ImportRow] = []
    yards_without_pin: list[tuple[ImportedYard, ParsedAddress]] = []
    for table_row in table.rows:
        mapped_row = MappedRow(table_row, mapping)
        row = _create_row(mapped_row)
        rows.append(row)
        try:
            row.yard, address = parse_row(mapped_row, title_count=title_count)
        except InvalidRowError as error:
            row.status, row.code, row.message, row.field = "invalid", error.code, str(error), error.field
            continue
        _mark_duplicate(row, address, yard_names=yard_names, row_numbers=row_numbers)
        if row.yard.lat is None:
            yards_without_pin.append((row.yard, address))

    preview = ImportPreview(
        sheet_names=table.sheet_names,
        sheet_name=table.sheet_name,
        columns=columns,
        mapping=mapping,
        rows=rows,
    )
    return UngeocodedPreview(preview, yards_without_pin)


def _describe_columns(table: Table) -> list[ImportColumn]:
    header_rows = [table.header] if table.header else []
    column_count = max(len(row.cells) for row in [*header_rows, *table.rows])
    return [
        ImportColumn(
            title=table.header.get_cell(index)[:MAX_LABEL_LENGTH] if table.header else "",
            sample=next(filter(None, (row.get_cell(index) for row in table.rows)), "")[:MAX_LABEL_LENGTH],
        )
        for index in range(column_count)
    ]


def _create_row(mapped_row: MappedRow) -> ImportRow:
    return ImportRow(
        row_number=mapped_row.row.number,
        status="new",
        code=None,
        message=None,
        field=None,
        duplicate_of_row_number=None,
        label=mapped_row.get_label(),
        yard=None,
    )


def _mark_duplicate(
    row: ImportRow, address: ParsedAddress, *, yard_names: AddressIndex[str], row_numbers: AddressIndex[int]
) -> None:
    if yard_name := yard_names.find(address):
        row.status, row.code = "duplicate", "duplicate_of_yard"
        row.message = f'The yard "{yard_name}" already has this address.'
    elif row_number := row_numbers.find(address):
        row.status, row.code = "duplicate", "duplicate_in_file"
        row.message = f"Row {row_number} has the same address."
        row.duplicate_of_row_number = row_number
    else:
        row_numbers.add(address, row.row_number)
