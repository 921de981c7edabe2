"""Recognizes an address that is already known under another spelling."""

from collections import defaultdict
from typing import Generic, TypeVar

from swath.geocoding.address_parser import ParsedAddress

Value = TypeVar("Value")


def _is_same_locality(first: ParsedAddress, second: ParsedAddress) -> bool:
    """Compare the most specific part that both have. A part that one of them omits is no difference."""
    if first.postal_code and second.postal_code:
        return first.postal_code == second.postal_code
    if first.state and second.state and first.state != second.state:
        return False
    return not first.city or not second.city or first.city == second.city


class AddressIndex(Generic[Value]):
    def __init__(self) -> None:
        self._entries: dict[tuple[str, str], list[tuple[ParsedAddress, Value]]] = defaultdict(list)

    def add(self, address: ParsedAddress, value: Value) -> None:
        self._entries[address.street, address.unit].append((address, value))

    def find(self, address: ParsedAddress) -> Value | None:
        entries = self._entries.get((address.street, address.unit), [])
        return next((value for known, value in entries if _is_same_locality(known, address)), None)
