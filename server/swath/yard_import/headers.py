"""Recognizes column titles and proposes a column mapping."""

import re
from collections import defaultdict
from dataclasses import dataclass
from enum import IntEnum

from swath.geocoding.normalization import split_words
from swath.yard_import.schemas import ColumnMapping, ImportField


class AddressScope(IntEnum):
    """Whose address a column holds, in order of preference."""

    SERVICE = 0
    UNSPECIFIED = 1
    HOME = 2
    BUSINESS = 3
    OTHER = 4
    BILLING = 5


@dataclass(frozen=True)
class TitleMatch:
    field: ImportField
    scope: AddressScope
    rank: int


# Patterns apply to a title's lowercase letters and digits: "Service Street 1" -> "servicestreet1".
_SCOPE_PREFIXES = {
    AddressScope.SERVICE: (
        "service(location|property)?|physical|property|(job)?site|job|yard|location|situs"
        "|ship(ping|to)?|delivery"
    ),
    AddressScope.UNSPECIFIED: "(client|customer|contact|primary)?",
    # Google Contacts numbers its address groups; Outlook names them.
    AddressScope.HOME: "home|address1",
    AddressScope.BUSINESS: "business|work",
    # Any further "... address", unless it is for mail, e-mail or the web.
    AddressScope.OTHER: "(?!.*(mail|web|bill|invoice)|ip).+(?=address)",
    AddressScope.BILLING: "bill(ing|to)?|mail(ing)?|invoice",
}
_PERSON = "(client|customer|contact|primarycontact|owner)?"
_ADDRESS_LINE = "(street|streetaddress|addresss?treet|address?|addr|addressline|line)"

# An earlier pattern of a field has the better rank.
_ADDRESS_PATTERNS = {
    ImportField.ADDRESS: [
        "(house|street)(number|num|no)",
        f"{_ADDRESS_LINE}1?|streetname|direccion|domicilio|calle",
        f"{_ADDRESS_LINE}[2-5]|extendedaddress|(unit|apt|apartment|suite)+(number|no)?",
    ],
    ImportField.CITY: ["(address)?(city|town|citytown|citystatezip(code)?|locality|ciudad)"],
    ImportField.STATE: ["(address)?(state|st|province|region|state(or)?prov(ince)?|statecode|estado)"],
    ImportField.POSTAL_CODE: ["(address)?((zip|postal|post|zippostal)(code)?|zip[45]|codigopostal)"],
}
# These are used only when no column matches the address patterns above.
_WHOLE_ADDRESS_PATTERN = "(full|complete|formatted)address|formatted|location|property|site|[1-5]"
_OTHER_PATTERNS = {
    ImportField.NAME: [
        "(service)?(property|yard|site|jobsite|location)(name|nickname|title)|yard|propiedad|yarda",
        "property|site|location",
        "name|nombre",
    ],
    ImportField.CLIENT_NAME: [
        "(client|customer)(display|full)?(name)?|displayname|fullname|cliente|nombredelcliente",
        "name|nombre",
        "(client|customer)?(company|business|organization1?)(name)?|accountname|empresa",
        "(contact|primarycontact|owner|homeowner)(name)?",
    ],
    ImportField.FIRST_NAME: [f"{_PERSON}(first(name)?|fname|givenname)"],
    ImportField.LAST_NAME: [f"{_PERSON}(last(name)?|lname|familyname|surname|apellidos?)"],
    ImportField.LAT: ["(service|property|physical|gps|geo)?(lat|latitude?)"],
    ImportField.LNG: ["(service|property|physical|gps|geo)?(lng|lon|long|longitude?)"],
    ImportField.COORDINATES: ["(gps)?(coordinates|coords)|gps|latlo?ng?|latitudelongitude|coordenadas"],
    ImportField.RADIUS_M: ["radius(m|meters)?"],
    ImportField.GATE_CODE: [
        "(cf[tn])?(gate|access|entry|lock|lockbox)(access)?(code|combo|combination|pin)|gate"
        "|codigo(del)?porton"
    ],
    ImportField.NOTES: [
        "(client|customer|property|service|job|site|yard|crew|route|access|special)?"
        "(notes?|comments?|instructions|remarks)|memo|notas"
    ],
    ImportField.ARCHIVED: ["(is)?archived"],
}
_WHOLE_ADDRESS_RANK = len(_ADDRESS_PATTERNS[ImportField.ADDRESS])
_EXTRA_LINE_RANK = _WHOLE_ADDRESS_RANK - 1
_MAX_TITLE_LENGTH = 80
_MAX_COLUMNS_PER_FIELD = 10
_TITLE_WITH_HINT = re.compile(r"(?P<name>.+)\((?P<hint>.+)\)\W*")

_MATCHERS = [
    *(
        (re.compile(f"({prefix})({pattern})"), TitleMatch(field, scope, rank))
        for scope, prefix in _SCOPE_PREFIXES.items()
        for field, patterns in _ADDRESS_PATTERNS.items()
        for rank, pattern in enumerate(
            [*patterns, _WHOLE_ADDRESS_PATTERN] if field is ImportField.ADDRESS else patterns
        )
    ),
    *(
        (re.compile(pattern), TitleMatch(field, AddressScope.UNSPECIFIED, rank))
        for field, patterns in _OTHER_PATTERNS.items()
        for rank, pattern in enumerate(patterns)
    ),
]


def match_title(title: str) -> list[TitleMatch]:
    """Return every meaning of `title`. "Name", for example, can be the yard's or the client's."""
    if len(title) > _MAX_TITLE_LENGTH:
        return []
    matches = _match_exact_title(title)
    parts = _TITLE_WITH_HINT.fullmatch(title)
    if matches or parts is None:
        return matches
    # "Address (service)" reads as "service address"; any other hint is dropped.
    is_scope = any(re.fullmatch(_SCOPE_PREFIXES[scope], parts["hint"].lower()) for scope in AddressScope)
    matches = _match_exact_title(f"{parts['hint']} {parts['name']}" if is_scope else parts["name"])
    # "Radius (ft)" is not in meters.
    return [match for match in matches if match.field is not ImportField.RADIUS_M]


def _match_exact_title(title: str) -> list[TitleMatch]:
    key = "".join(split_words(title)).replace("#", "no")
    if key.isdigit():
        return []
    return [match for pattern, match in _MATCHERS if pattern.fullmatch(key)]


def propose_mapping(titles: list[str], *, filled_indexes: set[int]) -> ColumnMapping:
    """Map each recognized column to one field. Only a column in `filled_indexes` is considered."""
    matches = sorted(
        ((match, index) for index in sorted(filled_indexes) for match in match_title(titles[index])),
        key=lambda item: item[0].rank,
    )
    mapping = _map_address_columns(matches)
    for field in _OTHER_PATTERNS:
        used_indexes = {index for indexes in mapping.values() for index in indexes}
        indexes = [index for match, index in matches if match.field is field and index not in used_indexes]
        mapping[field] = indexes[:1] if field is ImportField.NAME else indexes
    return {field: indexes[:_MAX_COLUMNS_PER_FIELD] for field, indexes in mapping.items() if indexes}


def _map_address_columns(matches: list[tuple[TitleMatch, int]]) -> ColumnMapping:
    """Map the columns of one address. A billing city is never combined with a service street."""
    matches_by_key: dict[tuple[ImportField, AddressScope], list[tuple[int, int]]] = defaultdict(list)
    for match, index in matches:
        matches_by_key[match.field, match.scope].append((match.rank, index))

    for scope in AddressScope:
        line_indexes = _select_address_lines(matches_by_key[ImportField.ADDRESS, scope])
        if not line_indexes:
            continue
        mapping = {ImportField.ADDRESS: line_indexes}
        for field in (ImportField.CITY, ImportField.STATE, ImportField.POSTAL_CODE):
            candidates = matches_by_key[field, scope] or matches_by_key[field, AddressScope.UNSPECIFIED]
            mapping[field] = [index for _, index in candidates[:1]]
        return mapping
    return {}


def _select_address_lines(ranked_indexes: list[tuple[int, int]]) -> list[int]:
    if any(rank < _EXTRA_LINE_RANK for rank, _ in ranked_indexes):
        return [index for rank, index in ranked_indexes if rank < _WHOLE_ADDRESS_RANK]
    return [index for rank, index in ranked_indexes if rank == _WHOLE_ADDRESS_RANK]
