from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from swath.auth.dependencies import AdminUser
from swath.browser_language import BrowserLanguage
from swath.database import DatabaseSession
from swath.errors import build_not_found_error
from swath.jobs.access import get_job
from swath.models import Organization
from swath.pages import PAGE_HEADERS
from swath.photos.storage import build_photo_response
from swath.proof_links import service
from swath.proof_links.page import render_proof_page, render_unusable_link_page
from swath.proof_links.schemas import CreatedProofLink, ProofLink, ProofLinkList
from swath.settings import AppSettings

router = APIRouter(tags=["proof links"])


@router.post("/jobs/{job_id}/proof-links")
async def create_proof_link(
    job_id: UUID, admin: AdminUser, session: DatabaseSession, settings: AppSettings
) -> CreatedProofLink:
    job = await get_job(session, caller=admin, job_id=job_id)
    return await service.create_link(session, admin=admin, job=job, public_url=settings.public_url)


@router.get("/jobs/{job_id}/proof-links")
async def list_proof_links(job_id: UUID, admin: AdminUser, session: DatabaseSession) -> ProofLinkList:
    job = await get_job(session, caller=admin, job_id=job_id)
    links = await service.list_active_links(session, job=job)
    return ProofLinkList(items=[ProofLink.model_validate(link) for link in links])


@router.delete("/proof-links/{link_id}", status_code=204)
async def revoke_proof_link(link_id: UUID, admin: AdminUser, session: DatabaseSession) -> None:
    await service.revoke_link(session, org_id=admin.org_id, link_id=link_id)


@router.get("/proof/{token}", include_in_schema=False)
async def get_proof_page(token: str, session: DatabaseSession, language: BrowserLanguage) -> HTMLResponse:
    link = await service.find_active_link(session, token=token)
    if link is None:
        return render_unusable_link_page(language)
    return render_proof_page(
        token=token,
        link=link,
        organization=await session.get_one(Organization, link.org_id),
        photos=await service.list_shared_photos(session, link=link),
        language=language,
    )


@router.get("/proof/{token}/photos/{photo_id}", include_in_schema=False)
async def get_proof_photo(
    token: str, photo_id: UUID, session: DatabaseSession, settings: AppSettings
) -> FileResponse:
    link = await service.find_active_link(session, token=token)
    photos = await service.list_shared_photos(session, link=link) if link else []
    photo = next((photo for photo in photos if photo.id == photo_id), None)
    if photo is None:
        raise build_not_found_error("Photo")
    return await build_photo_response(
        settings.media_directory, photo.storage_key, "original", headers=PAGE_HEADERS
    )
