"""CSV output that spreadsheet programs open correctly and never evaluate."""

import codecs
import csv
import io
import re
from collections.abc import Iterable, Sequence
from decimal import Decimal

CSV_MEDIA_TYPE = "text/csv; charset=utf-8"

Cell = str | int | float | Decimal | None

# Spreadsheet programs skip leading whitespace and accept the full-width operators too.
FORMULA_PATTERN = re.compile(r"[\t\r\n]|\s*[=+\-@\uff1d\uff0b\uff0d\uff20]")


def escape_formula(text: str) -> str:
    """Prefix `text` with an apostrophe if a spreadsheet would evaluate it as a formula."""
    return f"'{text}" if FORMULA_PATTERN.match(text) else text


def unescape_formula(text: str) -> str:
    """Remove the apostrophe that `escape_formula` adds, so that an export imports unchanged."""
    is_escaped = text.startswith("'") and FORMULA_PATTERN.match(text, 1)
    return text[1:] if is_escaped else text


def encode_csv_header(columns: Sequence[str]) -> bytes:
    """Encode the first line of a file. Excel needs the byte order mark to detect UTF-8."""
    return codecs.BOM_UTF8 + encode_csv_rows([columns])


def encode_csv_rows(rows: Iterable[Sequence[Cell]]) -> bytes:
    """Encode `rows` as UTF-8 lines. Strings are escaped; numbers, negative ones too, are not."""
    buffer = io.StringIO()
    csv.writer(buffer).writerows(
        [escape_formula(cell) if isinstance(cell, str) else cell for cell in row] for row in rows
    )
    return buffer.getvalue().encode()
