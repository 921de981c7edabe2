import asyncio

import pytest

from swath.geocoding.load_addresses import AddressFileError, load_address_points

HEADER = "LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH\n"


@pytest.fixture
def load_points(settings, tmp_path):
    def load_points(*rows, header=HEADER):
        path = tmp_path / "county.csv"
        path.write_text(header + "\n".join(rows))
        return asyncio.run(load_address_points(database_url=settings.database_url, path=path, source="test"))

    return load_points


def geocode_address(user, address):
    return user.post("/geocode", json={"address": address}).json()


def test_zip_code_gives_its_centroid(admin):
    result = geocode_address(admin, "12 Birchwood Drive, Manchester, CT 06040")

    assert result["precision"] == "postal_code"
    assert (result["lat"], result["lng"]) == pytest.approx((41.78, -72.52), abs=0.02)


def test_city_and_state_give_the_city_centroid(admin):
    result = geocode_address(admin, "5 Pine St, St. Louis, Missouri")

    assert result["precision"] == "city"
    assert (result["lat"], result["lng"]) == pytest.approx((38.63, -90.24), abs=0.1)


def test_zip_code_of_another_state_is_ignored(admin):
    assert geocode_address(admin, "5 Pine St, Manchester, CT 60640")["precision"] == "city"


@pytest.mark.parametrize("address", ["5 Pine St", "5 Pine St, Springfield", "???"])
def test_unknown_or_ambiguous_location_has_no_coordinates(admin, address):
    assert geocode_address(admin, address) == {"lat": None, "lng": None, "precision": "none"}


@pytest.mark.parametrize("address", ["  ", "x" * 201, "a\x00b"])
def test_invalid_address_is_refused(admin, address):
    assert admin.post("/geocode", json={"address": address}).status_code == 422


@pytest.mark.parametrize(
    "address",
    ["70 north quarry road, manchester, ct 06040", "70 N. Quarry Rd Apt 2, Manchester CT"],
)
def test_loaded_point_matches_any_spelling(admin, load_points, address):
    load_points("-72.53,41.77,70,N QUARRY RD,,MANCHESTER,,CT,06040,,")

    assert geocode_address(admin, address) == {"lat": 41.77, "lng": -72.53, "precision": "address"}


def test_point_in_another_zip_code_does_not_match(admin, load_points):
    load_points("-72.53,41.77,70,QUARRY RD,,MANCHESTER,,CT,06040,,")

    assert geocode_address(admin, "70 Quarry Rd, Manchester, CT 06042")["precision"] == "postal_code"


def test_point_without_a_locality_matches_near_the_zip_code(admin, load_points):
    load_points("-72.53,41.77,70,QUARRY RD,,,,,,,", "-87.65,41.97,70,QUARRY RD,,,,,,,")

    assert geocode_address(admin, "70 Quarry Rd, Manchester, CT 06040")["lng"] == -72.53


def test_two_distant_points_with_one_address_give_the_centroid(admin, load_points):
    load_points("-72.53,41.77,70,QUARRY RD,,,,,,,", "-72.50,41.80,70,QUARRY RD,,,,,,,")

    assert geocode_address(admin, "70 Quarry Rd, Manchester, CT 06040")["precision"] == "postal_code"


def test_second_load_replaces_the_points_of_its_source(admin, load_points):
    load_points("-72.53,41.77,70,QUARRY RD,,,,,06040,,")
    load_points("-72.54,41.78,70,QUARRY RD,,,,,06040,,")

    assert geocode_address(admin, "70 Quarry Rd, 06040")["lat"] == 41.78


def test_load_skips_rows_without_a_number_or_position(load_points):
    assert load_points("-72.5,41.7,70,QUARRY RD", "-72.5,41.7,,QUARRY RD", "nan,,71,QUARRY RD") == 1


def test_load_names_the_missing_columns(load_points):
    with pytest.raises(AddressFileError, match="NUMBER, STREET"):
        load_points("1,2", header="LON,LAT\n")


def test_failed_load_keeps_the_earlier_points(admin, load_points):
    load_points("-72.53,41.77,70,QUARRY RD,,,,,06040,,")

    with pytest.raises(AddressFileError):
        load_points()

    assert geocode_address(admin, "70 Quarry Rd, 06040")["precision"] == "address"
