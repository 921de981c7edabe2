import csv
import io

import pytest

from swath.spreadsheets import encode_csv_header, encode_csv_rows, escape_formula, unescape_formula

FORMULAS = ["=1+1", "+1", "-1+1", "@SUM(A1)", "\tcmd", "\rcmd", "  =1+1", "\uff1d1+1"]


def parse_rows(content):
    return list(csv.reader(io.StringIO(content.decode(), newline="")))


def test_header_starts_with_a_byte_order_mark():
    assert encode_csv_header(["date", "yard"]) == b"\xef\xbb\xbfdate,yard\r\n"


@pytest.mark.parametrize("formula", FORMULAS)
def test_formula_gets_a_leading_apostrophe(formula):
    assert parse_rows(encode_csv_rows([[formula]])) == [[f"'{formula}"]]


def test_negative_number_is_not_escaped():
    assert encode_csv_rows([[-72.5]]) == b"-72.5\r\n"


def test_none_is_an_empty_cell():
    assert encode_csv_rows([["a", None, "b"]]) == b"a,,b\r\n"


def test_separators_quotes_and_line_breaks_stay_in_their_cell():
    row = ['Peña, "Sr."', "first\nsecond"]

    assert parse_rows(encode_csv_rows([row])) == [row]


@pytest.mark.parametrize("text", [*FORMULAS, "58 Juniper Lane", "'Tis the yard", ""])
def test_unescape_reverses_escape(text):
    assert unescape_formula(escape_formula(text)) == text
