"""The public page of a proof link. Its template receives only what a client may see."""

from collections.abc import Sequence
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from fastapi.responses import HTMLResponse

from swath.models import Job, Language, Organization, Photo, ProofLink
from swath.pages import render_page
from swath.proof_links.formatter import PageFormatter
from swath.proof_links.texts import TEXTS


@dataclass(frozen=True)
class GpsReading:
    # None when the reading says nothing about where the crew was.
    distance_m: float | None
    accuracy_m: float | None


def list_gps_readings(job: Job) -> list[GpsReading]:
    """Return the arrival and finish readings. A simulated fix or an unchecked pin gives no distance."""
    fixes = [
        (job.start_distance_m, job.start_accuracy_m, job.is_start_mocked),
        (job.end_distance_m, job.end_accuracy_m, job.is_end_mocked),
    ]
    return [
        GpsReading(distance_m, accuracy_m)
        if job.snapshot_is_pin_confirmed and not is_mocked
        else GpsReading(None, None)
        for distance_m, accuracy_m, is_mocked in fixes
    ]


def select_compared_photos(photos: Sequence[Photo]) -> list[Photo]:
    """Return the first before photo and the last after photo, as far as they exist."""
    before_photos = [photo for photo in photos if photo.kind == "before"]
    after_photos = [photo for photo in photos if photo.kind == "after"]
    return before_photos[:1] + after_photos[-1:]


def render_proof_page(
    *, token: str, link: ProofLink, organization: Organization, photos: Sequence[Photo], language: Language
) -> HTMLResponse:
    job = link.job
    return render_page(
        "proof.html",
        language=language,
        texts=TEXTS[language],
        formatter=PageFormatter(TEXTS[language], ZoneInfo(organization.time_zone)),
        token=token,
        expires_at=link.expires_at,
        company=organization.name,
        address=job.snapshot_address,
        radius_m=job.snapshot_radius_m,
        started_at=job.started_at,
        completed_at=job.completed_at,
        verified_at=job.verified_at,
        is_flagged=job.flagged,
        flag_reasons=job.flag_reasons,
        readings=list_gps_readings(job),
        photos=photos,
        compared_photos=select_compared_photos(photos),
    )


def render_unusable_link_page(language: Language) -> HTMLResponse:
    """Answer an unknown, revoked and expired token alike."""
    texts = TEXTS[language]["unusable_link"]
    return render_page("unusable_link.html", status_code=404, language=language, texts=texts)
