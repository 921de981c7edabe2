from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from swath.geocoding.address_parser import parse_address
from swath.geocoding.service import geocode_addresses
from swath.models import Yard
from swath.yard_import.duplicates import AddressIndex
from swath.yard_import.preview import build_preview
from swath.yard_import.schemas import ColumnMapping, ImportedYard, ImportPreview, ImportResult
from swath.yard_import.table import read_table


def _index_yard_names(names_by_address: dict[str, str]) -> AddressIndex[str]:
    yard_names: AddressIndex[str] = AddressIndex()
    for address, name in names_by_address.items():
        yard_names.add(parse_address(address), name)
    return yard_names


async def _load_yard_names(session: AsyncSession, *, org_id: UUID) -> AddressIndex[str]:
    """Index the organization's yards, archived ones included, by address."""
    rows = await session.execute(select(Yard.address, Yard.name).where(Yard.org_id == org_id))
    return await run_in_threadpool(_index_yard_names, {row.address: row.name for row in rows})


async def preview_import(
    session: AsyncSession,
    *,
    org_id: UUID,
    content: bytes,
    mapping: ColumnMapping | None,
    sheet_name: str | None,
) -> ImportPreview:
    table = await run_in_threadpool(read_table, content, sheet_name=sheet_name)
    yard_names = await _load_yard_names(session, org_id=org_id)
    result = await run_in_threadpool(build_preview, table, mapping=mapping, yard_names=yard_names)

    positions = await geocode_addresses(
        session, addresses=[address for _, address in result.yards_without_pin]
    )
    for (yard, _), position in zip(result.yards_without_pin, positions, strict=True):
        yard.lat, yard.lng = position.lat, position.lng
        yard.is_pin_confirmed = position.precision == "address"
    return result.preview


def _select_new_yards(yards: list[ImportedYard], yard_names: AddressIndex[str]) -> list[ImportedYard]:
    new_yards = []
    for yard in yards:
        address = parse_address(yard.address)
        if yard_names.find(address) is None:
            yard_names.add(address, yard.name)
            new_yards.append(yard)
    return new_yards


async def import_yards(session: AsyncSession, *, org_id: UUID, yards: list[ImportedYard]) -> ImportResult:
    """Insert the yards whose address is new, so that a repeated request adds nothing."""
    # A retry can arrive while the first request is still running.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(f"yard_import:{org_id}"))))
    yard_names = await _load_yard_names(session, org_id=org_id)
    new_yards = await run_in_threadpool(_select_new_yards, yards, yard_names)
    if new_yards:
        await session.execute(
            insert(Yard).execution_options(render_nulls=True),
            [{**yard.model_dump(), "org_id": org_id} for yard in new_yards],
        )
    return ImportResult(created_count=len(new_yards), duplicate_count=len(yards) - len(new_yards))
