from typing import Annotated

from fastapi import APIRouter, Form, Response, UploadFile
from pydantic import TypeAdapter, ValidationError

from swath.auth.dependencies import AdminUser
from swath.database import DatabaseSession
from swath.errors import build_validation_error
from swath.spreadsheets import CSV_MEDIA_TYPE
from swath.yard_import import export, service
from swath.yard_import.schemas import ColumnMapping, ImportPreview, ImportRequest, ImportResult

router = APIRouter(tags=["yard import"])

MAPPING_ADAPTER = TypeAdapter(ColumnMapping)
MAPPING_DESCRIPTION = 'JSON in the shape of the response\'s `mapping`: {"address": [1, 2], "name": [0]}'


def parse_mapping(mapping_json: str) -> ColumnMapping:
    try:
        return MAPPING_ADAPTER.validate_json(mapping_json)
    except ValidationError as error:
        raise build_validation_error({"mapping": error.errors()[0]["msg"]}) from None


@router.post("/yards/import/preview")
async def preview_yard_import(
    file: UploadFile,
    admin: AdminUser,
    session: DatabaseSession,
    mapping: Annotated[str | None, Form(description=MAPPING_DESCRIPTION)] = None,
    sheet_name: Annotated[str | None, Form(alias="sheetName")] = None,
) -> ImportPreview:
    """Read a CSV, TSV or XLSX file and classify its rows. Nothing is stored."""
    return await service.preview_import(
        session,
        org_id=admin.org_id,
        content=await file.read(),
        mapping=parse_mapping(mapping) if mapping else None,
        sheet_name=sheet_name,
    )


@router.post("/yards/import")
async def import_yards(body: ImportRequest, admin: AdminUser, session: DatabaseSession) -> ImportResult:
    """Save the `yard` of each confirmed preview row. An address that exists already is skipped."""
    return await service.import_yards(session, org_id=admin.org_id, yards=body.yards)


@router.get("/yards/export", response_class=Response, responses={200: {"content": {"text/csv": {}}}})
async def export_yards(admin: AdminUser, session: DatabaseSession) -> Response:
    content = await export.export_yards(session, org_id=admin.org_id)
    headers = {"Content-Disposition": 'attachment; filename="yards.csv"'}
    return Response(content, media_type=CSV_MEDIA_TYPE, headers=headers)
