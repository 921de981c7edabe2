"""Reads the rows of an XLSX workbook."""

import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import openpyxl

from swath.errors import ApiError
from swath.yard_import.limits import MAX_EXPANDED_WORKBOOK_BYTES, MAX_SHEET_CELL_COUNT, MAX_SHEET_COUNT

ZIP_SIGNATURE = b"PK\x03\x04"
# The container of .xls files and of password-protected .xlsx files.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_ZERO_PADDED_FORMAT = re.compile(r"0{2,20}")


@contextmanager
def _translate_workbook_errors() -> Iterator[None]:
    # openpyxl has no error type of its own: a damaged file raises KeyError, ValueError, zlib.error and more.
    try:
        yield
    except ApiError:
        raise
    except Exception as error:
        message = f"The file is damaged or is not an XLSX workbook ({type(error).__name__})."
        raise ApiError(422, "import_file_unreadable", message) from error


def open_worksheets(content: bytes) -> dict[str, Any]:
    """Return the visible worksheets by name."""
    with _translate_workbook_errors():
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            expanded_bytes = sum(entry.file_size for entry in archive.infolist())
        if expanded_bytes > MAX_EXPANDED_WORKBOOK_BYTES:
            message = f"The workbook expands to {expanded_bytes} bytes, over {MAX_EXPANDED_WORKBOOK_BYTES}."
            raise ApiError(413, "import_file_too_large", message)
        workbook = openpyxl.load_workbook(
            io.BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
    worksheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if len(worksheets) > MAX_SHEET_COUNT:
        raise ApiError(413, "import_file_too_large", f"The workbook has over {MAX_SHEET_COUNT} sheets.")
    return {sheet.title: sheet for sheet in worksheets}


def read_worksheet_rows(worksheet: Any) -> Iterator[list[str]]:
    with _translate_workbook_errors():
        # Some programs declare dimensions that would cut off rows.
        worksheet.reset_dimensions()
        cell_count = 0
        for cells in worksheet.iter_rows():
            cell_count += len(cells)
            if cell_count > MAX_SHEET_CELL_COUNT:
                raise ApiError(
                    413, "import_file_too_large", f"A sheet has over {MAX_SHEET_CELL_COUNT} cells."
                )
            yield [_format_cell(cell) for cell in cells]


def _format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if type(value) in (int, float) and value == int(value):
        # Excel stores the gate code 0417 as 417 with the number format "0000".
        width = len(cell.number_format) if _ZERO_PADDED_FORMAT.fullmatch(cell.number_format) else 0
        return str(int(value)).zfill(width)
    return str(value).removesuffix(" 00:00:00")
