"""Reads the rows of a CSV or TSV file."""

import csv
import io
from collections.abc import Iterator

import charset_normalizer

from swath.errors import ApiError

DELIMITERS = (",", ";", "\t", "|")
# A short file gives too little evidence to choose among all encodings.
ENCODINGS = ["utf_8", "utf_16", "cp1252"]
# The whole file must decode, but only this much is scored as prose. Scoring names and codes made
# valid UTF-8 lose to Windows-1252.
SCORED_BYTE_COUNT = 16


def decode_text(content: bytes) -> str:
    match = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, steps=1, chunk_size=SCORED_BYTE_COUNT, threshold=1.0
    ).best()
    if match is None or "\x00" in str(match):
        message = "The file is neither XLSX nor text in UTF-8, Windows-1252 or UTF-16 with a byte order mark."
        raise ApiError(422, "import_file_unreadable", message)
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
