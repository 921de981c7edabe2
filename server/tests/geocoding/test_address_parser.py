import pytest

from swath.geocoding.address_parser import ParsedAddress, parse_address


@pytest.mark.parametrize(
    "address",
    [
        "12 North Birchwood Drive, Manchester, CT 06040",
        "12 N. BIRCHWOOD DR., MANCHESTER, CT 06040-1234",
        "12 n birchwood dr manchester ct 06040",
        "12 N Birchwood Dr Manchester, Connecticut, 06040, United States",
        "12 N Birchwood Dr\nManchester CT 06040 USA",
        "12 N Birchwood Dr Manchester 06040",
    ],
)
def test_spellings_of_one_address_parse_alike(address):
    assert parse_address(address) == ParsedAddress("12 n birchwood dr", "", "manchester", "CT", "06040")


@pytest.mark.parametrize("address", ["4 Elm St #2B, Avon, CT", "4 Elm St, Apt. 2b, Avon, CT"])
def test_unit_is_separate_from_the_street(address):
    assert parse_address(address) == ParsedAddress("4 elm st", "2b", "avon", "CT", None)


def test_court_is_not_read_as_connecticut():
    assert parse_address("1 Willow Ct") == ParsedAddress("1 willow ct", "", None, None, None)


def test_five_digit_house_number_is_not_a_zip_code():
    assert parse_address("10001 Ranch Road").postal_code is None


def test_city_of_several_words_needs_no_comma():
    assert parse_address("9 Oak Ave Salt Lake City UT").city == "salt lake city"


def test_direction_before_a_comma_stays_with_the_street():
    assert parse_address("9 Main St West, Hartford, CT").street == "9 main st w"
