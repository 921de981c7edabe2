"""The API with its development routes: `uvicorn dev.main:create_app --factory`."""

from fastapi import FastAPI

import swath.main
from dev import camera
from dev.fake_push import FakePushService, create_push_router
from swath.settings import load_settings


def create_app() -> FastAPI:
    settings = load_settings()
    app = swath.main.create_app(settings)
    app.include_router(create_push_router(FakePushService(settings)))
    app.include_router(camera.router)
    return app
