"""Joins the address cells of a row into one line."""

import re

from swath.geocoding.postal_codes import find_postal_area
from swath.geocoding.states import find_state_code

# A spreadsheet that treats a ZIP code as a number drops its zeros and may add separators or decimals.
_NUMERIC_POSTAL_CODE = re.compile(r"([0-9]{3,5})(?:[- ]?([0-9]{4}))?")
_NUMBER_FORMATTING = re.compile(r"[.,]0{1,2}$|[,.' \u202f](?=[0-9]{3}(?![0-9]))|^'")
_SHORT_POSTAL_CODE_AT_END = re.compile(r"\b([A-Za-z]{2}),? ([0-9]{3,4})$")
_POSTAL_CODE_AT_END = re.compile(r"\b[A-Za-z]{2},? [0-9]{5}(-[0-9]{4})?$")
_HOUSE_NUMBER = re.compile(r"[0-9]+[A-Za-z]?")
# More lines than this exceed the length limit of an address in any case.
_MAX_LINE_COUNT = 100


def restore_postal_code(postal_code: str, *, state: str) -> str:
    """Return a US ZIP code with its leading zeros: "6040" -> "06040". Other codes are unchanged."""
    match = _NUMERIC_POSTAL_CODE.fullmatch(_NUMBER_FORMATTING.sub("", postal_code))
    if match is None or (state and find_state_code(state.replace(".", "")) is None):
        return postal_code
    return "-".join(filter(None, [match[1].zfill(5), match[2]]))


def _restore_trailing_postal_code(address: str) -> str:
    match = _SHORT_POSTAL_CODE_AT_END.search(address)
    area = find_postal_area(match[2].zfill(5)) if match else None
    if match and area and area.state == match[1].upper():
        return address[: match.start(2)] + match[2].zfill(5)
    return address


def list_address_lines(cells: list[str], *, addressee_names: set[str]) -> list[str]:
    """Return the distinct lines of `cells`, without the addressee that mailing labels start with."""
    lines = [" ".join(line.split()).strip(" ,") for cell in cells for line in cell.splitlines()]
    lines = list(dict.fromkeys(filter(None, lines)))[:_MAX_LINE_COUNT]
    # A file can have the street by itself and again within a whole address.
    lines = [line for line in lines if not any(other.startswith(f"{line},") for other in lines)]
    while len(lines) > 1 and lines[0] in addressee_names and not lines[0][0].isdigit():
        lines.pop(0)
    if len(lines) > 1 and _HOUSE_NUMBER.fullmatch(lines[0]):
        return [f"{lines[0]} {lines[1]}", *lines[2:]]
    return lines


def format_address(lines: list[str], *, city: str, state: str, postal_code: str) -> str:
    street = _restore_trailing_postal_code(", ".join(lines))
    if _POSTAL_CODE_AT_END.search(street):
        return street
    region = f"{state} {restore_postal_code(postal_code, state=state)}".strip()
    return " ".join(", ".join(filter(None, [street, city, region])).split())
