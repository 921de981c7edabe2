import pytest

from tests.yard_import.support import import_file, preview_rows, preview_yards

PIN_HEADER = "Address;Latitude;Longitude\n8 Alder Road, Avon, CT 06001;"


@pytest.mark.parametrize(
    "content",
    [
        PIN_HEADER + "41.8012;-72.8301",
        PIN_HEADER + "41,8012;-72,8301",
        PIN_HEADER + "41.8012° N;72.8301° W",
        'Address,GPS\n8 Alder Road,"41.8012, -72.8301"',
    ],
)
def test_coordinates_give_a_confirmed_pin(admin, content):
    [yard] = preview_yards(admin, content)

    assert (yard["lat"], yard["lng"], yard["isPinConfirmed"]) == (41.8012, -72.8301, True)


@pytest.mark.parametrize("cells", [";", "0;0", "N/A;N/A"])
def test_row_without_coordinates_gets_an_unconfirmed_centroid(admin, cells):
    [yard] = preview_yards(admin, PIN_HEADER + cells)

    assert (yard["lat"], yard["isPinConfirmed"]) == (pytest.approx(41.8, abs=0.05), False)


def test_centroid_given_as_coordinates_is_not_confirmed(admin):
    centroid = admin.post("/geocode", json={"address": "06001"}).json()

    [yard] = preview_yards(admin, f"{PIN_HEADER}{centroid['lat']};{centroid['lng']}")

    assert yard["isPinConfirmed"] is False


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        ("Name,Address,City\nRuiz,,Avon", "address_missing"),
        ("Name,Address\nRuiz,P.O. Box 12", "address_is_po_box"),
        ("Name,Address\nRuiz, Ana,1 Elm St", "extra_cells"),
        (PIN_HEADER + "41.8;", "coordinates_invalid"),
        (PIN_HEADER + "91;-72.8", "coordinates_invalid"),
        (PIN_HEADER + "-72.83;41.80", "coordinates_far_from_address"),
        (PIN_HEADER + "41.80;72.83", "coordinates_far_from_address"),
        ("Address,Radius\n1 Elm St,wide", "value_invalid"),
        ("Address,Notes\n1 Elm St," + "long " * 201, "value_too_long"),
    ],
)
def test_invalid_row_names_its_cause(admin, content, expected_code):
    [row] = preview_rows(admin, content)

    assert (row["status"], row["code"], row["yard"]) == ("invalid", expected_code, None)


def test_zip_plus_four_regains_its_zero(admin):
    [yard] = preview_yards(admin, "Address,State,Zip\n1 Elm St,CT,60011234")

    assert yard["address"] == "1 Elm St, CT 06001-1234"


def test_foreign_postal_code_is_not_padded(admin):
    [yard] = preview_yards(admin, "Address,State,Postcode\n1 Elm St,NSW,2000")

    assert yard["address"] == "1 Elm St, NSW 2000"


def test_other_spelling_of_an_earlier_row_is_a_duplicate(admin):
    content = "Address,City,State,Zip\n4 West Elm Street,Avon,CT,06001\n4 W. ELM ST,avon,Connecticut,"

    row = preview_rows(admin, content)[1]

    assert (row["status"], row["duplicateOfRowNumber"]) == ("duplicate", 2)


@pytest.mark.parametrize(
    "rows", ["4 Elm St,Avon\n4 Elm St,Canton", "4 Elm St Unit 1,Avon\n4 Elm St Unit 2,Avon"]
)
def test_another_town_or_unit_is_not_a_duplicate(admin, rows):
    assert [row["status"] for row in preview_rows(admin, "Address,City\n" + rows)] == ["new", "new"]


def test_address_of_an_existing_yard_is_a_duplicate(admin):
    import_file(admin, "Name,Address\nRuiz,4 Elm Street")

    [row] = preview_rows(admin, "Name,Address\nAna Ruiz,4 elm st")

    assert (row["status"], row["code"]) == ("duplicate", "duplicate_of_yard")


def test_yard_of_another_organization_is_not_a_duplicate(admin, foreign_admin):
    import_file(foreign_admin, "Address\n4 Elm St")

    assert preview_rows(admin, "Address\n4 Elm St")[0]["status"] == "new"
