import io
import zipfile

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from tests.yard_import.support import (
    create_workbook,
    encode_workbook,
    post_preview,
    preview_rows,
    preview_yards,
)

CLEAN = (
    "Name,Street,City,State,Zip,Gate code\n"
    "Muñoz Café,8 Alder Road,Avon,CT,06001,0093\n"
    "O’Neil,21 Fern Lane,Avon,CT,06001,#15\n"
)
HEADER = ["Name", "Address"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(CLEAN.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN.replace(",", " , "), id="padded cells"),
        pytest.param("sep=;\n" + CLEAN.replace(",", ";"), id="sep line"),
        pytest.param(CLEAN.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN.replace("\n", "\r"), id="CR"),
        pytest.param(CLEAN.replace("\n", "\n\n,,,\n"), id="empty rows"),
        pytest.param("Customers\nPrinted May 1, 2026\n\n" + CLEAN, id="title rows"),
        pytest.param(CLEAN.replace("Gate code", " GATE_CODE "), id="letter case"),
        pytest.param(CLEAN.replace("06001", "6001.0"), id="numeric ZIP code"),
        pytest.param(CLEAN.replace("06001", "6 001"), id="ZIP code with a group separator"),
        pytest.param(CLEAN.replace("0093", '"=""0093"""'), id="text formula"),
        pytest.param(CLEAN + CLEAN.splitlines()[0], id="repeated header"),
        *(
            pytest.param(CLEAN.encode(encoding), id=encoding)
            for encoding in ("utf-8-sig", "utf-16", "cp1252")
        ),
    ],
)
def test_variant_gives_the_yards_of_the_clean_file(admin, content):
    assert preview_yards(admin, content) == preview_yards(admin, CLEAN)


def test_clean_file_keeps_accents_and_leading_zeros(admin):
    yard = preview_yards(admin, CLEAN)[0]

    assert (yard["name"], yard["address"], yard["gateCode"]) == (
        "Muñoz Café",
        "8 Alder Road, Avon, CT 06001",
        "0093",
    )


def test_utf_8_with_unusual_names_is_not_read_as_windows_1252(admin):
    name = "茧弗肚从" * 3

    assert preview_yards(admin, f"ClientName;PhysicalAddress\n{name};1 Elm St")[0]["name"] == name


def test_row_numbers_count_the_title_and_empty_rows(admin):
    rows = preview_rows(admin, "Customers\n\nName,Address\nA,1 Elm St\n\nB,2 Elm St\n")

    assert [row["rowNumber"] for row in rows] == [4, 6]


def test_single_column_keeps_its_unquoted_commas(admin):
    [yard] = preview_yards(admin, "Address\n8 Alder Road, Avon, CT\n")

    assert yard["address"] == "8 Alder Road, Avon, CT"


def test_numeric_workbook_cells_keep_their_displayed_zeros(admin):
    workbook = create_workbook(
        Yards=[
            ["Name", "Street", "City", "State", "Zip", "Gate code"],
            ["Muñoz Café", "8 Alder Road", "Avon", "CT", 6001, 93],
        ]
    )
    workbook["Yards"]["F2"].number_format = "0000"

    assert preview_yards(admin, encode_workbook(workbook)) == preview_yards(admin, CLEAN)[:1]


def test_first_sheet_with_addresses_is_read(admin):
    workbook = create_workbook(About=[["Spring list"]], Monday=[HEADER, ["A", "1 Elm St"]], Blank=[])

    preview = post_preview(admin, encode_workbook(workbook)).json()

    assert (preview["sheetName"], preview["sheetNames"]) == ("Monday", ["About", "Monday"])


def test_requested_sheet_is_read(admin):
    workbook = create_workbook(Monday=[HEADER, ["A", "1 Elm St"]], Friday=[HEADER, ["B", "2 Elm St"]])

    [yard] = preview_yards(admin, encode_workbook(workbook), sheetName="Friday")

    assert yard["name"] == "B"


def build_archive(content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("xl/sharedStrings.xml", content)
    return buffer.getvalue()


def build_rows(row_count):
    return "Address\n" + "".join(f"{number} Elm St\n" for number in range(1, row_count + 1))


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "import_file_empty", id="no bytes"),
        pytest.param("Name,Address\n", "import_file_empty", id="header only"),
        pytest.param(bytes(range(256)) * 4, "import_file_unreadable", id="binary"),
        pytest.param(build_archive("text"), "import_file_unreadable", id="other archive"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1", "import_workbook_unsupported", id="xls"),
        pytest.param('Name,Address\n"A,1 Elm St\nB,2 Elm St\n', "import_row_malformed", id="open quote"),
        pytest.param(build_rows(5001), "import_too_many_rows", id="5001 rows"),
        pytest.param("Address" + "\n" * 100_001, "import_too_many_rows", id="100,001 empty rows"),
        pytest.param("a," * 400, "import_too_many_columns", id="400 columns"),
        pytest.param(b"a" * (5 * 2**20 + 1), "import_file_too_large", id="over 5 MB"),
        pytest.param(build_archive(" " * 2**25), "import_file_too_large", id="expands to 32 MB"),
    ],
)
def test_refusal_names_its_cause(admin, content, expected_code):
    assert post_preview(admin, content).json()["code"] == expected_code


def test_small_workbook_that_spans_millions_of_empty_cells_is_refused(admin):
    workbook = create_workbook(Yards=[HEADER])
    for row_number in range(2, 200):
        workbook["Yards"][f"XFD{row_number}"].number_format = "0"

    assert post_preview(admin, encode_workbook(workbook)).json()["code"] == "import_file_too_large"


def test_5000_rows_are_accepted(admin):
    assert len(preview_rows(admin, build_rows(5000))) == 5000


@settings(max_examples=60, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
@given(
    prefix=strategies.sampled_from([b"", b"PK\x03\x04", b"Name,Address,Zip,Lat,Lng,Radius\n"]),
    content=strategies.binary() | strategies.text(',;"\n\x00 1.-#Né').map(str.encode),
)
def test_arbitrary_content_is_previewed_or_refused(admin, prefix, content):
    assert post_preview(admin, prefix + content).status_code in (200, 422)
