from datetime import date, datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from swath.jobs.schemas import Job
from swath.schemas import CalendarDate, ItemList, RequestBody, Schema, Timestamp

MAX_STOP_COUNT = 100
MAX_REMOVED_YARD_COUNT = 500


class RouteWrite(RequestBody):
    mower_id: UUID
    date: CalendarDate
    yard_ids: list[UUID] = Field(max_length=MAX_STOP_COUNT)
    removed_yard_ids: list[UUID] = Field(default_factory=list, max_length=MAX_REMOVED_YARD_COUNT)
    updated_at: Timestamp
    should_notify: bool | None = Field(
        default=None, description="False suppresses the push message, for all but one write of a batch."
    )

    @model_validator(mode="after")
    def check_yard_ids(self) -> Self:
        if len(set(self.yard_ids)) < len(self.yard_ids):
            raise ValueError("yardIds must not repeat a yard")
        if set(self.yard_ids) & set(self.removed_yard_ids):
            raise ValueError("yardIds and removedYardIds must not share a yard")
        return self


class Route(Schema):
    id: UUID
    mower_id: UUID
    mower_name: str
    date: date
    updated_at: datetime
    jobs: list[Job]


class RouteList(ItemList[Route]):
    unchanged_mower_ids: list[UUID] = Field(
        description="With `changedOnly`, the members whose routes in the range are left out of `items`."
    )
