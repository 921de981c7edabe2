"""Splits a one-line US address into normalized parts, reading from its end."""

import re
from dataclasses import dataclass

from swath.geocoding.normalization import UNIT_WORD, abbreviate_words, split_words
from swath.geocoding.postal_codes import find_city_area, find_postal_area
from swath.geocoding.states import find_state_code

# The words of each comma-separated part. No segment is empty.
Segments = list[list[str]]

_SEGMENT_SEPARATOR = re.compile(r"[,;\n]")
_ZIP_PLUS_FOUR = re.compile(r"\b(\d{5})-?\d{4}\b")
_POSTAL_CODE = re.compile(r"[0-9]{5}")
_COUNTRY_NAMES = frozenset({"us", "usa", "united states", "united states of america"})
_MAX_NAME_WORD_COUNT = 4
# A house number and one word: "12 Broadway".
_MIN_STREET_WORD_COUNT = 2


@dataclass(frozen=True, slots=True)
class ParsedAddress:
    street: str
    """House number and street name: "12 birchwood dr"."""
    unit: str
    """The words that belong to no other part, such as an apartment number."""
    city: str | None
    state: str | None
    postal_code: str | None


def parse_address(address: str) -> ParsedAddress:
    parts = _SEGMENT_SEPARATOR.split(_ZIP_PLUS_FOUR.sub(r"\1", address))
    segments = [words for part in parts if (words := split_words(part))]

    segments = _remove_country(segments)
    postal_code, segments = _take_postal_code(segments)
    state, segments = _take_state(segments)
    if state is None and (postal_area := find_postal_area(postal_code)):
        state = postal_area.state
    city, segments = _take_city(segments, state)
    street, unit = _split_street_and_unit(segments)
    return ParsedAddress(street, unit, city, state, postal_code)


def _list_suffixes(segments: Segments) -> list[list[str]]:
    """Return the word sequences that end the last segment, longest first."""
    words = segments[-1] if segments else []
    return [words[-count:] for count in range(min(len(words), _MAX_NAME_WORD_COUNT), 0, -1)]


def _remove_suffix(segments: Segments, word_count: int) -> Segments:
    remaining_words = segments[-1][:-word_count]
    return [*segments[:-1], remaining_words] if remaining_words else segments[:-1]


def _has_house_number(words: list[str]) -> bool:
    return words[0][0].isdigit()


def _remove_country(segments: Segments) -> Segments:
    for suffix in _list_suffixes(segments):
        if " ".join(suffix) in _COUNTRY_NAMES:
            return _remove_suffix(segments, len(suffix))
    return segments


def _take_postal_code(segments: Segments) -> tuple[str | None, Segments]:
    if segments and _POSTAL_CODE.fullmatch(segments[-1][-1]):
        return segments[-1][-1], _remove_suffix(segments, 1)
    return None, segments


def _take_state(segments: Segments) -> tuple[str | None, Segments]:
    for suffix in _list_suffixes(segments):
        state = find_state_code(" ".join(suffix))
        if state is None:
            continue
        remainder = _remove_suffix(segments, len(suffix))
        # Without a comma, only a preceding city distinguishes "Avon CT" from "1 Willow Ct".
        if len(segments) > 1 or _take_city(remainder, state)[0]:
            return state, remainder
    return None, segments


def _take_city(segments: Segments, state: str | None) -> tuple[str | None, Segments]:
    if len(segments) > 1:
        last_words = abbreviate_words(segments[-1])
        if UNIT_WORD not in last_words and not any(word[0].isdigit() for word in last_words):
            return " ".join(last_words), segments[:-1]

    for suffix in _list_suffixes(segments):
        city = " ".join(abbreviate_words(suffix))
        is_street_name = _has_house_number(segments[-1]) and (
            state is None or len(segments[-1]) - len(suffix) < _MIN_STREET_WORD_COUNT
        )
        is_whole_address = len(suffix) == len(segments[-1])
        if not is_street_name and (state or is_whole_address) and find_city_area(city, state):
            return city, _remove_suffix(segments, len(suffix))
    return None, segments


def _split_street_and_unit(segments: Segments) -> tuple[str, str]:
    if not segments:
        return "", ""
    street_segment = next(filter(_has_house_number, segments), segments[0])
    words = abbreviate_words(street_segment)
    unit_index = words.index(UNIT_WORD) if UNIT_WORD in words else len(words)
    other_words = [word for segment in segments if segment is not street_segment for word in segment]
    unit_words = words[unit_index:] + abbreviate_words(other_words)
    return " ".join(words[:unit_index]), " ".join(word for word in unit_words if word != UNIT_WORD)
