"""The API: `uvicorn swath.main:create_app --factory`."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import APIRouter, FastAPI
from fastapi.staticfiles import StaticFiles
from sqlalchemy import select

from swath.auth.pages import router as auth_pages_router
from swath.auth.router import router as auth_router
from swath.broker import create_task_publisher
from swath.database import Database, DatabaseSession
from swath.errors import ErrorResponse, register_error_handlers
from swath.geocoding.router import router as geocoding_router
from swath.jobs.router import router as jobs_router
from swath.middleware import BodySizeLimitMiddleware, RequestLogMiddleware, configure_logging
from swath.outbox import OutboxRelay, PublishTask
from swath.pages import STATIC_DIRECTORY
from swath.photos.router import router as photos_router
from swath.proof_links.router import router as proof_links_router
from swath.reports.router import router as reports_router
from swath.routes.router import router as routes_router
from swath.settings import Settings, load_settings
from swath.team.router import router as team_router
from swath.yard_import.router import router as yard_import_router
from swath.yards.router import router as yards_router

health_router = APIRouter(tags=["health"])

# Matched in order: the route poll is the most frequent request, and /yards/export precedes /yards/{id}.
ROUTERS = (
    routes_router,
    jobs_router,
    photos_router,
    yard_import_router,
    yards_router,
    geocoding_router,
    auth_router,
    auth_pages_router,
    team_router,
    reports_router,
    proof_links_router,
    health_router,
)


@health_router.get("/health")
async def check_health(session: DatabaseSession) -> dict[str, str]:
    await session.execute(select(1))
    return {"status": "ok"}


@asynccontextmanager
async def run_outbox_relay(app: FastAPI) -> AsyncIterator[None]:
    relay = OutboxRelay(app.state.database, app.state.publish_task)
    relay_task = asyncio.create_task(relay.run_until_stopped())
    yield
    relay.stop_event.set()
    await relay_task
    await app.state.database.engine.dispose()


def create_unconfigured_app() -> FastAPI:
    """Return the endpoints without settings or a database, which is enough to describe them."""
    app = FastAPI(
        title="Swath API",
        version="1.0.0",
        openapi_url=None,
        # No OpenTelemetry provider is configured, and FastAPI would look for one on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        lifespan=run_outbox_relay,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
    )
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    register_error_handlers(app)
    app.add_middleware(BodySizeLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def create_app(settings: Settings | None = None, publish_task: PublishTask | None = None) -> FastAPI:
    settings = settings or load_settings()
    configure_logging()
    app = create_unconfigured_app()
    app.state.settings = settings
    app.state.database = Database(settings.database_url, pool_size=settings.database_pool_size)
    app.state.publish_task = publish_task or create_task_publisher(settings)
    # Full collections then skip the modules and schemas, which saves a fifth of a large response's CPU time.
    gc.freeze()
    return app
