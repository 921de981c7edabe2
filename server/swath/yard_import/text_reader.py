"""Reads the rows of a CSV or TSV file."""

import csv
import io
from collections.abc import Iterator

import charset_normalizer

from swath.errors import ApiError

DELIMITERS = (",", ";", "\t", "|")
# A short file gives too little evidence to choose among all encodings.
ENCODINGS = ["utf_8", "utf_16", "utf_16_le", "utf_16_be", "cp1252"]


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None or "\x00" in str(match):
        raise ApiError(422, "import_file_unreadable", "The file is not CSV, TSV or XLSX.")
    return str(match)


def read_text_rows(text: str, *, delimiter: str, is_strict: bool) -> Iterator[list[str]]:
    """Yield the cells of each row. Without `is_strict`, an unclosed quote absorbs the next rows."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=is_strict
    )
    row_number = 1
    try:
        for cells in reader:
            yield cells
            row_number += 1
    except csv.Error as error:
        message = f"Row {row_number} has a misplaced quotation mark or an oversized cell: {error}."
        raise ApiError(422, "import_row_malformed", message, fields={"rowNumber": str(row_number)}) from None
