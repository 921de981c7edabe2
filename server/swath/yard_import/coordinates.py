"""Parses the coordinate cells of a row."""

import re

# Decimal degrees, with a decimal point or comma and a sign or a hemisphere letter.
_DEGREES = re.compile(r"([+-]?[0-9]{1,3}(?:[.,][0-9]+)?(?:E[+-]?[0-9]{1,2})?) ?°? ?([NSEW]?)")
_PAIR_SEPARATOR = re.compile(r"; ?|, |(?<=[0-9NS°]) (?=[+-]?[0-9])")


def _parse_degrees(text: str, *, hemispheres: str, limit: int) -> float:
    match = _DEGREES.fullmatch(text.upper().replace("\u2212", "-").removeprefix("'"))
    if match is None or match[2] not in hemispheres:
        raise ValueError(f"{text!r} is not a number of degrees")
    degrees = float(match[1].replace(",", "."))
    if abs(degrees) > limit:
        raise ValueError(f"{text!r} is outside the range from -{limit} to {limit}")
    return -abs(degrees) if match[2] in ("S", "W") else degrees


def split_coordinate_pair(text: str) -> tuple[str, str]:
    """Split "41.77, -72.52" or "41,77; -72,52" into its latitude and longitude texts."""
    pair = text.strip("()")
    parts = _PAIR_SEPARATOR.split(pair, maxsplit=1)
    if len(parts) == 2:
        return parts[0], parts[1].strip()
    lat_text, _, lng_text = pair.partition(",")
    return lat_text, lng_text


def parse_coordinates(lat_text: str, lng_text: str) -> tuple[float, float] | None:
    """Return None for empty cells and for 0, 0, which exports write for an unknown position."""
    if not lat_text and not lng_text:
        return None
    lat = _parse_degrees(lat_text, hemispheres="NS", limit=90)
    lng = _parse_degrees(lng_text, hemispheres="EW", limit=180)
    return None if (lat, lng) == (0, 0) else (lat, lng)
