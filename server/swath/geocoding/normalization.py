"""Reduces address text to a form in which different spellings compare equal."""

import re
import unicodedata

UNIT_WORD = "unit"

_SPELLINGS_BY_ABBREVIATION = {
    "aly": "alley",
    "ave": "avenue av avn",
    "blvd": "boulevard boul",
    "cir": "circle circ",
    "cres": "crescent",
    "ct": "court crt",
    "ctr": "center centre",
    "cv": "cove",
    "dr": "drive drv",
    "expy": "expressway",
    "ext": "extension",
    "ft": "fort",
    "hl": "hill",
    "hts": "heights",
    "hwy": "highway",
    "ln": "lane",
    "mt": "mount",
    "mtn": "mountain",
    "pkwy": "parkway pky",
    "pl": "place",
    "plz": "plaza",
    "pt": "point",
    "rd": "road",
    "rdg": "ridge",
    "rte": "route rt",
    "sq": "square",
    "st": "street str saint",
    "ter": "terrace terr",
    "tpke": "turnpike",
    "trl": "trail",
    "way": "wy",
    "xing": "crossing",
    "n": "north",
    "s": "south",
    "e": "east",
    "w": "west",
    "ne": "northeast",
    "nw": "northwest",
    "se": "southeast",
    "sw": "southwest",
    "1st": "first",
    "2nd": "second",
    "3rd": "third",
    "4th": "fourth",
    "5th": "fifth",
    "6th": "sixth",
    "7th": "seventh",
    "8th": "eighth",
    "9th": "ninth",
    "10th": "tenth",
    UNIT_WORD: "apartment apt suite ste #",
}
_ABBREVIATIONS = {
    spelling: abbreviation
    for abbreviation, spellings in _SPELLINGS_BY_ABBREVIATION.items()
    for spelling in spellings.split()
}
# Periods, apostrophes and combining accents do not separate words: "N.W.", "O'Neil", "Peña".
_IGNORED_CHARACTERS = re.compile("[.'\u2019\u0300-\u036f]")
_WORD = re.compile(r"[^\W_]+|#")


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`, without accents or punctuation other than "#"."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return _WORD.findall(_IGNORED_CHARACTERS.sub("", decomposed))


def abbreviate_words(words: list[str]) -> list[str]:
    return [_ABBREVIATIONS.get(word, word) for word in words]


def normalize_name(text: str) -> str:
    """Return the comparable form of a street or city name: "N. Main Street" -> "n main st"."""
    return " ".join(abbreviate_words(split_words(text)))
