"""The yard list as a CSV that the import reads back. It never includes gate codes."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from swath.models import Yard
from swath.spreadsheets import Cell, encode_csv_header, encode_csv_rows

COLUMNS = ("Yard name", "Address", "Client", "Notes", "Latitude", "Longitude", "Radius (m)", "Archived")


def _build_row(yard: Yard) -> list[Cell]:
    # The import confirms a pin that has coordinates, so those of an unconfirmed pin are left out.
    lat, lng = (yard.lat, yard.lng) if yard.is_pin_confirmed else (None, None)
    archived = "yes" if yard.archived else "no"
    return [yard.name, yard.address, yard.client_name, yard.notes, lat, lng, yard.radius_m, archived]


async def export_yards(session: AsyncSession, *, org_id: UUID) -> bytes:
    statement = select(Yard).where(Yard.org_id == org_id).order_by(Yard.archived, Yard.name, Yard.id)
    return encode_csv_header(COLUMNS) + encode_csv_rows(map(_build_row, await session.scalars(statement)))
