MEBIBYTE = 1024 * 1024

MAX_FILE_BYTES = 5 * MEBIBYTE
MAX_EXPANDED_WORKBOOK_BYTES = 25 * MEBIBYTE
MAX_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 300
MAX_SHEET_COUNT = 50
# These two count empty rows and cells too: a tiny workbook can address millions of them.
MAX_ROW_NUMBER = 100_000
MAX_SHEET_CELL_COUNT = 2_000_000
# The header is searched for among this many non-empty rows at the top of a table.
MAX_LEADING_ROW_COUNT = 30
