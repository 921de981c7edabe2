"""Load a made-up company into an empty development database: `python -m dev.demo_data`.

It has four weeks of history, a day in progress and two planned days. DEMO_TIME_ZONE replaces its time
zone, which lets screenshots show a morning at any hour.
"""

import asyncio
import os
from datetime import date, datetime, time, timedelta
from pathlib import Path
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev import demo_company
from dev.demo_work import Visit, WorkRecorder, get_storage_key
from dev.lawn_pictures import VARIANT_COUNT, draw_variant
from swath.auth.passwords import hash_password
from swath.database import Database
from swath.models import Job, Organization, Route, User, Yard
from swath.photos.images import create_photo_files
from swath.photos.storage import write_photo_files
from swath.routes.ids import get_job_id, get_route_id
from swath.settings import Settings, load_settings

PASSWORD = "swath-demo"
PLANNED_DAY_COUNT = 2
WORKDAY_START = time(7, 40)
# Longer than the finished part of any route of today.
MORNING_DURATION = timedelta(hours=3, minutes=10)

LOCKED_GATE = Visit(
    "skipped",
    3,
    skip_reason="Gate locked",
    issue=("gate_locked", "New padlock on the side gate. Nobody answered the door."),
)
TODAY_VISITS = {
    "Luis Ortega": [
        Visit(minutes=26),
        Visit(minutes=31, end_distance_m=420, note="Forgot to tap Complete until I was down the road."),
        Visit(minutes=22),
        LOCKED_GATE,
    ],
    "Tasha Brooks": [
        Visit(minutes=19),
        Visit(minutes=27, issue=("damage", "Sprinkler head by the driveway was already cracked.")),
        Visit(minutes=24),
        Visit(minutes=21, note="Trimmed around the new mailbox."),
        Visit(minutes=18),
        Visit("in_progress", 14),
    ],
    "Sam Keller": [
        Visit(minutes=29),
        Visit("skipped", 2, skip_reason="Client asked to skip"),
        Visit(minutes=23),
    ],
}
PAST_VISIT_WEIGHTS = {
    Visit(): 84,
    Visit(note="Grass was wet, so I cut it a notch higher."): 3,
    Visit(note="Client asked about a fall cleanup quote."): 2,
    Visit(issue=("obstacle", "Large branch down across the back lawn.")): 2,
    Visit(accuracy_m=130): 1,
    Visit(end_distance_m=610): 1,
    Visit(minutes=4, note="Tapped Start late."): 1,
    Visit("skipped", 2, skip_reason="Too wet to mow"): 2,
    Visit("skipped", 4, skip_reason="Dog in the yard", issue=("dog", "Dog loose in the back yard.")): 1,
    LOCKED_GATE: 1,
}


def is_due(yard: Yard, mower: User, day: date) -> bool:
    schedule = yard.schedule
    if schedule is None or schedule.mower_id != mower.id:
        return False
    return (day - schedule.first_date).days % (7 * schedule.interval_weeks) == 0


def build_jobs(
    recorder: WorkRecorder, *, mower: User, day: date, yards: list[Yard], now: datetime
) -> list[Job]:
    planned_at = min(
        datetime.combine(day - timedelta(days=2), time(18, 5), now.tzinfo), now - timedelta(hours=8)
    )
    route = Route(
        id=get_route_id(mower.id, day),
        org_id=mower.org_id,
        mower_id=mower.id,
        date=day,
        created_by=recorder.admin_id,
        updated_at=planned_at,
    )
    jobs = [
        Job(
            id=get_job_id(route.id, yard.id),
            org_id=mower.org_id,
            route=route,
            yard=yard,
            yard_id=yard.id,
            mower_id=mower.id,
            date=day,
            sequence=sequence,
            created_at=planned_at,
        )
        for sequence, yard in enumerate(yards, start=1)
    ]
    recorder.rows.extend(jobs)
    for job in jobs:
        recorder.add_event(job, "scheduled", planned_at)
    return jobs


def record_day(recorder: WorkRecorder, *, mower: User, day: date, jobs: list[Job], now: datetime) -> None:
    random = recorder.random
    is_today = day == now.date()
    if is_today:
        visits = TODAY_VISITS[mower.display_name]
    else:
        visits = random.choices(list(PAST_VISIT_WEIGHTS), list(PAST_VISIT_WEIGHTS.values()), k=len(jobs))
    clock = min(datetime.combine(day, WORKDAY_START, now.tzinfo), now - MORNING_DURATION)
    for job, visit in zip(jobs, visits, strict=False):
        clock += timedelta(minutes=random.uniform(5, 10))
        if visit.status == "in_progress":
            clock = now - timedelta(minutes=visit.minutes or 0)
        clock = recorder.record_visit(job, visit, clock, is_reviewed=not is_today)


async def insert_company(session: AsyncSession, *, password_hash: str, time_zone: str) -> None:
    random = Random(7)
    now = datetime.now(ZoneInfo(time_zone))
    admin, *mowers = demo_company.build_users(password_hash, now)
    yards = demo_company.build_yards(mowers, today=now.date(), now=now, random=random)

    recorder = WorkRecorder(admin_id=admin.id, random=random)
    for offset in range(-7 * demo_company.HISTORY_WEEK_COUNT, PLANNED_DAY_COUNT + 1):
        day = now.date() + timedelta(days=offset)
        for mower in mowers:
            if due_yards := [yard for yard in yards if is_due(yard, mower, day)]:
                jobs = build_jobs(recorder, mower=mower, day=day, yards=due_yards, now=now)
                if offset <= 0:
                    record_day(recorder, mower=mower, day=day, jobs=jobs, now=now)

    for rows in ([demo_company.build_organization(time_zone)], [admin, *mowers], yards, recorder.rows):
        session.add_all(rows)
        await session.flush()


def write_pictures(media_directory: Path) -> None:
    for variant in range(VARIANT_COUNT):
        for is_mowed in (False, True):
            files = create_photo_files(draw_variant(variant, is_mowed=is_mowed))
            write_photo_files(media_directory, get_storage_key(variant, is_mowed=is_mowed), files)


async def load_demo_data(settings: Settings, *, time_zone: str) -> bool:
    """Load the company and return True, or return False if the database already has an organization."""
    if settings.public_url.startswith("https:"):
        raise SystemExit("PUBLIC_URL is an HTTPS address. Demo data is only for a development server.")
    database = Database(settings.database_url)
    try:
        async with database.create_session.begin() as session:
            if await session.scalar(select(Organization.id).limit(1)):
                return False
            await asyncio.to_thread(write_pictures, settings.media_directory)
            password_hash = await hash_password(PASSWORD, rounds=settings.bcrypt_rounds)
            await insert_company(session, password_hash=password_hash, time_zone=time_zone)
            return True
    finally:
        await database.engine.dispose()


if __name__ == "__main__":
    demo_time_zone = os.environ.get("DEMO_TIME_ZONE") or "America/New_York"
    if asyncio.run(load_demo_data(load_settings(), time_zone=demo_time_zone)):
        print("Loaded the demo company, Maple Ridge Lawn Care.")
