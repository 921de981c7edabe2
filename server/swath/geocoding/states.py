"""US state codes and names."""

STATE_CODES_BY_NAME = {
    "alaska": "AK",
    "alabama": "AL",
    "arkansas": "AR",
    "arizona": "AZ",
    "california": "CA",
    "colorado": "CO",
    "connecticut": "CT",
    "district of columbia": "DC",
    "delaware": "DE",
    "florida": "FL",
    "georgia": "GA",
    "hawaii": "HI",
    "iowa": "IA",
    "idaho": "ID",
    "illinois": "IL",
    "indiana": "IN",
    "kansas": "KS",
    "kentucky": "KY",
    "louisiana": "LA",
    "massachusetts": "MA",
    "maryland": "MD",
    "maine": "ME",
    "michigan": "MI",
    "minnesota": "MN",
    "missouri": "MO",
    "mississippi": "MS",
    "montana": "MT",
    "north carolina": "NC",
    "north dakota": "ND",
    "nebraska": "NE",
    "new hampshire": "NH",
    "new jersey": "NJ",
    "new mexico": "NM",
    "nevada": "NV",
    "new york": "NY",
    "ohio": "OH",
    "oklahoma": "OK",
    "oregon": "OR",
    "pennsylvania": "PA",
    "rhode island": "RI",
    "south carolina": "SC",
    "south dakota": "SD",
    "tennessee": "TN",
    "texas": "TX",
    "utah": "UT",
    "virginia": "VA",
    "vermont": "VT",
    "washington": "WA",
    "wisconsin": "WI",
    "west virginia": "WV",
    "wyoming": "WY",
}

STATE_CODES = frozenset(STATE_CODES_BY_NAME.values())


def find_state_code(text: str) -> str | None:
    """Return the two-letter code for a state's name or code, in any letter case."""
    if text.upper() in STATE_CODES:
        return text.upper()
    return STATE_CODES_BY_NAME.get(text.lower())
