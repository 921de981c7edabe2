from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from swath.auth.dependencies import AdminUser
from swath.database import DatabaseSession
from swath.geocoding.address_parser import parse_address
from swath.geocoding.schemas import GeocodeRequest, GeocodeResult
from swath.geocoding.service import geocode_addresses

router = APIRouter(tags=["geocoding"])


@router.post("/geocode")
async def geocode_address(body: GeocodeRequest, _admin: AdminUser, session: DatabaseSession) -> GeocodeResult:
    # The first call in a process reads the ZIP code table from disk.
    address = await run_in_threadpool(parse_address, body.address)
    [result] = await geocode_addresses(session, addresses=[address])
    return result
