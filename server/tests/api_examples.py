"""One valid request for each endpoint, for the fuzz test and the benchmarks.

A builder creates the rows that its request needs, then returns the request without sending it.
"""

import asyncio
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from itertools import count
from uuid import uuid4

from swath.auth.tokens import generate_token, hash_token
from swath.database import Database
from swath.models import PasswordReset
from tests import field_work as work
from tests.company import (
    build_acceptance_body,
    build_sign_up_body,
    create_invite,
    create_mower,
    get_link_token,
)
from tests.support import PASSWORD, generate_email

future_day_offsets = count(30)


@dataclass(frozen=True)
class ExampleRequest:
    method: str
    url: str
    options: dict

    def send(self, client):
        return client.request(self.method, self.url, **self.options)


class RequestBuilder:
    """Stands in for an HTTP client, and returns each request instead of sending it."""

    def request(self, method, url, **options):
        return ExampleRequest(method, url, options)


def defer(user):
    return replace(user, client=RequestBuilder())


def build_anonymous_post(url, body):
    return ExampleRequest("POST", url, {"json": body})


def build_anonymous_get(url):
    return ExampleRequest("GET", url, {})


class ExampleFactory:
    def __init__(self, company, database_url):
        self.company = company
        self.database_url = database_url
        self.admin = defer(company.admin)
        self.mower = defer(company.mower)

    def create_job(self):
        return work.create_job(
            self.company.admin, self.company.mower, date=work.get_date(next(future_day_offsets))
        )

    def create_completed_job(self):
        return work.complete_job(self.company.mower, self.create_job())

    def create_job_with_photos(self):
        job = self.create_job()
        work.add_photos(self.company.mower, job, "before", "after")
        return job

    def create_issue(self):
        return work.get_json(work.put_issue(self.company.mower, self.create_job()))

    def create_proof_link(self, job=None):
        job = job or self.create_completed_job()
        return work.get_json(self.company.admin.post(f"/jobs/{job['id']}/proof-links"))

    def create_invite(self):
        return create_invite(self.company.admin)

    def create_member(self):
        return create_mower(self.company.admin)

    def create_reset_token(self):
        token = generate_token()
        expires_at = datetime.now(UTC) + timedelta(hours=1)
        reset = PasswordReset(
            user_id=self.create_member().id, token_hash=hash_token(token), expires_at=expires_at
        )

        async def insert_reset():
            database = Database(self.database_url)
            async with database.create_session.begin() as session:
                session.add(reset)
            await database.engine.dispose()

        asyncio.run(insert_reset())
        return token

    def build_route_save(self):
        yard_ids = work.create_yard_ids(self.company.admin, 2)
        return work.put_route(self.admin, self.mower, yard_ids, date=work.get_date(next(future_day_offsets)))

    def build_yard_save(self):
        schedule = {
            "mowerId": str(self.mower.id),
            "weekday": 1,
            "intervalWeeks": 1,
            "firstDate": work.get_date(),
            "isPaused": False,
            "sequence": 1,
        }
        [yard_id] = work.create_yard_ids(self.company.admin, 1)
        return work.put_yard(self.admin, yard_id, schedule=schedule)

    def build_proof_photo_request(self):
        job = self.create_completed_job()
        token = get_link_token(self.create_proof_link(job)["url"])
        return build_anonymous_get(f"/proof/{token}/photos/{job['photos'][0]['id']}")


def build_imported_yard():
    texts = {
        "name": "Reed residence",
        "address": f"{uuid4().hex} Elm Street",
        "clientName": "Reed",
        "gateCode": "01",
        "notes": "",
    }
    return texts | {
        "lat": work.YARD_LAT,
        "lng": work.YARD_LNG,
        "isPinConfirmed": True,
        "radiusM": 150,
        "archived": False,
    }


def get_past_range(day_count):
    return {"from": work.get_date(1 - day_count), "to": work.get_date()}


IMPORT_FILES = {"file": ("yards.csv", b'Name,Address\nReed,"1 Elm Street, Manchester, CT 06040"\n')}

EXAMPLE_BUILDERS = {
    "GET /health": lambda factory: build_anonymous_get("/health"),
    "GET /routes": lambda factory: factory.admin.get("/routes", params=get_past_range(1)),
    "GET /jobs": lambda factory: factory.admin.get("/jobs"),
    "GET /jobs/review": lambda factory: factory.admin.get("/jobs/review"),
    "GET /yards": lambda factory: factory.admin.get("/yards"),
    "GET /yards/export": lambda factory: factory.admin.get("/yards/export"),
    "GET /team": lambda factory: factory.admin.get("/team"),
    "GET /reports": lambda factory: factory.admin.get("/reports", params=get_past_range(30)),
    "GET /reports/csv": lambda factory: factory.admin.get("/reports/csv", params=get_past_range(30)),
    "PUT /routes/{route_id}": ExampleFactory.build_route_save,
    "PUT /yards/{yard_id}": ExampleFactory.build_yard_save,
    "GET /jobs/{job_id}": lambda factory: factory.admin.get(f"/jobs/{factory.create_completed_job()['id']}"),
    "PUT /jobs/{job_id}": lambda factory: work.put_completion(
        factory.mower, factory.create_job_with_photos()
    ),
    "PUT /jobs/{job_id}/verification": lambda factory: factory.admin.put(
        f"/jobs/{factory.create_completed_job()['id']}/verification"
    ),
    "PUT /notes/{note_id}": lambda factory: work.put_note(factory.mower, factory.create_job()),
    "PUT /issues/{issue_id}": lambda factory: work.put_issue(factory.mower, factory.create_job()),
    "PUT /issues/{issue_id}/resolution": lambda factory: factory.admin.put(
        f"/issues/{factory.create_issue()['id']}/resolution"
    ),
    "POST /photos": lambda factory: work.post_photo(factory.mower, factory.create_job()),
    "GET /photos/{photo_id}": lambda factory: factory.mower.get(
        f"/photos/{factory.create_completed_job()['photos'][0]['id']}"
    ),
    "POST /yards/import/preview": lambda factory: factory.admin.post(
        "/yards/import/preview", data={"mapping": '{"address": [1]}'}, files=IMPORT_FILES
    ),
    "POST /yards/import": lambda factory: factory.admin.post(
        "/yards/import", json={"yards": [build_imported_yard()]}
    ),
    "POST /geocode": lambda factory: factory.admin.post(
        "/geocode", json={"address": "1 Elm Street, Manchester, CT 06040"}
    ),
    "POST /jobs/{job_id}/proof-links": lambda factory: factory.admin.post(
        f"/jobs/{factory.create_completed_job()['id']}/proof-links"
    ),
    "GET /jobs/{job_id}/proof-links": lambda factory: factory.admin.get(
        f"/jobs/{factory.create_job()['id']}/proof-links"
    ),
    "DELETE /proof-links/{link_id}": lambda factory: factory.admin.delete(
        f"/proof-links/{factory.create_proof_link()['id']}"
    ),
    "GET /proof/{token}": lambda factory: build_anonymous_get(
        f"/proof/{get_link_token(factory.create_proof_link()['url'])}"
    ),
    "GET /proof/{token}/photos/{photo_id}": ExampleFactory.build_proof_photo_request,
    "POST /auth/signup": lambda factory: build_anonymous_post("/auth/signup", build_sign_up_body()),
    "POST /auth/login": lambda factory: build_anonymous_post(
        "/auth/login", {"email": factory.create_member().email, "password": PASSWORD}
    ),
    "POST /auth/refresh": lambda factory: build_anonymous_post(
        "/auth/refresh", {"refreshToken": factory.mower.refresh_token}
    ),
    "POST /auth/logout": lambda factory: build_anonymous_post(
        "/auth/logout", {"refreshToken": factory.create_member().refresh_token}
    ),
    "GET /auth/me": lambda factory: factory.mower.get("/auth/me"),
    "PATCH /auth/me": lambda factory: factory.mower.patch("/auth/me", json={"displayName": "Luis"}),
    "PUT /auth/push-token": lambda factory: factory.mower.put(
        "/auth/push-token", json={"pushToken": "phone"}
    ),
    "POST /auth/change-password": lambda factory: defer(factory.create_member()).post(
        "/auth/change-password", json={"currentPassword": PASSWORD, "newPassword": PASSWORD}
    ),
    "POST /auth/password-resets": lambda factory: build_anonymous_post(
        "/auth/password-resets", {"email": factory.mower.email}
    ),
    "POST /auth/reset-password": lambda factory: build_anonymous_post(
        "/auth/reset-password", {"token": factory.create_reset_token(), "password": PASSWORD}
    ),
    "GET /reset/{token}": lambda factory: build_anonymous_get(f"/reset/{factory.create_reset_token()}"),
    "POST /auth/invites": lambda factory: factory.admin.post(
        "/auth/invites", json={"email": generate_email()}
    ),
    "POST /auth/invites/{invite_id}/resend": lambda factory: factory.admin.post(
        f"/auth/invites/{factory.create_invite()['id']}/resend"
    ),
    "DELETE /auth/invites/{invite_id}": lambda factory: factory.admin.delete(
        f"/auth/invites/{factory.create_invite()['id']}"
    ),
    "POST /auth/invite-details": lambda factory: build_anonymous_post(
        "/auth/invite-details", {"token": get_link_token(factory.create_invite()["inviteUrl"])}
    ),
    "POST /auth/accept-invite": lambda factory: build_anonymous_post(
        "/auth/accept-invite", build_acceptance_body(factory.create_invite())
    ),
    "GET /invite/{token}": lambda factory: build_anonymous_get(
        f"/invite/{get_link_token(factory.create_invite()['inviteUrl'])}"
    ),
    "PATCH /team/{user_id}": lambda factory: factory.admin.patch(
        f"/team/{factory.create_member().id}", json={"status": "deactivated"}
    ),
    "PATCH /organization": lambda factory: factory.admin.patch("/organization", json={"name": "Green Acres"}),
}
