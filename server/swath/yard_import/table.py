"""Finds the table of yards in an uploaded file: its sheet or delimiter, header and rows."""

import re
import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import islice

from swath.errors import ApiError, build_validation_error
from swath.spreadsheets import unescape_formula
from swath.yard_import import text_reader, workbook_reader
from swath.yard_import.headers import match_title
from swath.yard_import.limits import (
    MAX_COLUMN_COUNT,
    MAX_FILE_BYTES,
    MAX_LEADING_ROW_COUNT,
    MAX_ROW_COUNT,
    MAX_ROW_NUMBER,
)
from swath.yard_import.schemas import ImportField

# Control characters other than tab and line feed, zero-width characters and stray byte order marks.
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f\u200b\ufeff\ud800-\udfff]|_x000D_")
# Exports write ="0417" to keep Excel from dropping the zero.
_TEXT_FORMULA = re.compile(r'="(.*)"')
_STREET_ADDRESS = re.compile(r"\d+\w? \w")


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    cells: list[str]
    """Cleaned, and without trailing empty cells."""
    width: int
    """The number of cells in the file, empty ones included."""

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Table:
    header: Row | None
    rows: list[Row]
    sheet_names: list[str]
    sheet_name: str | None


def read_table(content: bytes, *, sheet_name: str | None = None) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise ApiError(413, "import_file_too_large", f"The file is over {MAX_FILE_BYTES} bytes.")
    if content.startswith(workbook_reader.COMPOUND_FILE_SIGNATURE):
        message = "The file is an .xls or password-protected workbook. Save it as XLSX or CSV."
        raise ApiError(422, "import_workbook_unsupported", message)
    if content.startswith(workbook_reader.ZIP_SIGNATURE):
        return _read_workbook_table(content, sheet_name)
    return _read_text_table(content)


def _read_text_table(content: bytes) -> Table:
    text = text_reader.decode_text(content)
    delimiter = max(text_reader.DELIMITERS, key=lambda delimiter: _rate_delimiter(text, delimiter))
    header, rows = _split_header(text_reader.read_text_rows(text, delimiter=delimiter, is_strict=True))
    return Table(header, rows, sheet_names=[], sheet_name=None)


def _rate_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Prefer the most recognized titles, then rows as wide as the header or, without one, the widest."""
    rows = _take_leading_rows(text_reader.read_text_rows(text, delimiter=delimiter, is_strict=False))
    if not rows:
        raise _build_empty_file_error()
    header = max(rows, key=_count_fields)
    field_count = _count_fields(header)
    return field_count, -abs(header.width - rows[-1].width) if field_count else rows[-1].width


def _read_workbook_table(content: bytes, sheet_name: str | None) -> Table:
    worksheets = workbook_reader.open_worksheets(content)
    leading_rows_by_name = {
        name: rows
        for name, worksheet in worksheets.items()
        if (rows := _take_leading_rows(workbook_reader.read_worksheet_rows(worksheet)))
    }
    if not leading_rows_by_name:
        raise _build_empty_file_error()
    if sheet_name is None:
        sheet_name = max(leading_rows_by_name, key=lambda name: _rate_sheet(leading_rows_by_name[name]))
    elif sheet_name not in leading_rows_by_name:
        raise build_validation_error({"sheetName": "The workbook has no such sheet."})

    header, rows = _split_header(workbook_reader.read_worksheet_rows(worksheets[sheet_name]))
    return Table(header, rows, sheet_names=list(leading_rows_by_name), sheet_name=sheet_name)


def _rate_sheet(leading_rows: list[Row]) -> tuple[bool, bool]:
    """Prefer a sheet whose header names an address and has rows below it."""
    header = _find_header(leading_rows)
    fields = _list_fields(header) if header else set()
    return header is not leading_rows[-1], ImportField.ADDRESS in fields


def _clean_cell(cell: str) -> str:
    text = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", cell)).replace("\xa0", " ").strip()
    if formula := _TEXT_FORMULA.fullmatch(text):
        return formula[1].strip()
    return unescape_formula(text)


def _iterate_filled_rows(raw_rows: Iterable[list[str]]) -> Iterator[Row]:
    for number, raw_cells in enumerate(raw_rows, start=1):
        if number > MAX_ROW_NUMBER:
            message = f"The file has over {MAX_ROW_NUMBER} rows, counting empty ones."
            raise ApiError(413, "import_too_many_rows", message)
        if not any(raw_cells):
            continue
        if any(raw_cells[MAX_COLUMN_COUNT:]):
            message = f"Row {number} has over {MAX_COLUMN_COUNT} columns."
            raise ApiError(422, "import_too_many_columns", message)
        cells = [cell and _clean_cell(cell) for cell in raw_cells[:MAX_COLUMN_COUNT]]
        while cells and not cells[-1]:
            cells.pop()
        if cells:
            yield Row(number, cells, len(raw_cells))


def _take_leading_rows(raw_rows: Iterable[list[str]]) -> list[Row]:
    return list(islice(_iterate_filled_rows(raw_rows), MAX_LEADING_ROW_COUNT))


def _list_fields(row: Row) -> set[ImportField]:
    return {matches[0].field for cell in row.cells if (matches := match_title(cell))}


def _count_fields(row: Row) -> int:
    return len(_list_fields(row))


def _find_header(leading_rows: list[Row]) -> Row | None:
    """Return the row with the most recognized titles, else the first that is not a one-cell title.

    Return None if that first row holds a street address: the table then has no header.
    """
    filled_counts = [sum(map(bool, row.cells)) for row in leading_rows]
    full_row_cell_count = min(2, max(filled_counts))
    best_row = max(leading_rows, key=_count_fields)
    if _count_fields(best_row) >= full_row_cell_count:
        return best_row
    first_row = next(
        row for row, count in zip(leading_rows, filled_counts, strict=True) if count >= full_row_cell_count
    )
    if _count_fields(best_row) and best_row.number < first_row.number:
        return best_row
    return None if any(map(_STREET_ADDRESS.match, first_row.cells)) else first_row


def _split_header(raw_rows: Iterable[list[str]]) -> tuple[Row | None, list[Row]]:
    rows = list(islice(_iterate_filled_rows(raw_rows), MAX_LEADING_ROW_COUNT + MAX_ROW_COUNT + 1))
    header = _find_header(rows[:MAX_LEADING_ROW_COUNT]) if rows else None
    if header:
        rows = [row for row in rows if row.number > header.number]
    if len(rows) > MAX_ROW_COUNT:
        raise ApiError(413, "import_too_many_rows", f"The file has over {MAX_ROW_COUNT} rows.")
    # Paged reports repeat their header.
    rows = [row for row in rows if header is None or row.cells != header.cells]
    if not rows:
        raise _build_empty_file_error()
    return header, rows


def _build_empty_file_error() -> ApiError:
    return ApiError(422, "import_file_empty", "The file has no data rows.")
