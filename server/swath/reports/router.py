from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from swath.auth.dependencies import AdminUser
from swath.database import AppDatabase, DatabaseSession
from swath.reports.csv_export import stream_csv
from swath.reports.queries import select_report_jobs
from swath.reports.schemas import Report, ReportFilter, ReportQuery
from swath.reports.service import build_report
from swath.spreadsheets import CSV_MEDIA_TYPE

router = APIRouter(prefix="/reports", tags=["reports"])


class CsvResponse(StreamingResponse):
    media_type = CSV_MEDIA_TYPE


@router.get("")
async def get_report(
    admin: AdminUser, session: DatabaseSession, query: Annotated[ReportQuery, Query()]
) -> Report:
    jobs = select_report_jobs(org_id=admin.org_id, time_zone=ZoneInfo(admin.time_zone), report_filter=query)
    return await build_report(session, jobs=jobs, query=query)


@router.get("/csv", response_class=CsvResponse)
async def export_report_csv(
    admin: AdminUser, database: AppDatabase, report_filter: Annotated[ReportFilter, Query()]
) -> CsvResponse:
    time_zone = ZoneInfo(admin.time_zone)
    jobs = select_report_jobs(org_id=admin.org_id, time_zone=time_zone, report_filter=report_filter)
    file_name = f"swath-report-{report_filter.from_date}-to-{report_filter.to_date}.csv"
    return CsvResponse(
        stream_csv(database, jobs=jobs, time_zone=time_zone),
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
