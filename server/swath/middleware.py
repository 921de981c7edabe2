"""Request logging, the headers of every response, and the limit on body size."""

import logging
import secrets
import time
from contextvars import ContextVar

from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from swath.errors import ApiError

MEBIBYTE = 1024 * 1024
MAX_BODY_BYTES = MEBIBYTE
# These leave room for the multipart envelope around the endpoint's own limit on the file.
MAX_BODY_BYTES_BY_PATH = {
    "/photos": 6 * MEBIBYTE,
    "/yards/import/preview": 6 * MEBIBYTE,
    "/yards/import": 12 * MEBIBYTE,
}
# Bounds the number of JSON values. Each takes about 70 bytes once parsed, though `{},` is only 3.
MAX_JSON_DELIMITER_COUNT = 250_000

logger = logging.getLogger("swath.access")
current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(add_request_id)
    logging.basicConfig(format="%(asctime)s %(levelname)s [%(request_id)s] %(message)s", handlers=[handler])
    logging.getLogger("swath").setLevel(logging.INFO)
    # Uvicorn logs whole URLs, and those of invite, reset and proof pages contain tokens.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    """Gives each request an id and logs it by route template, so no path or query value is logged."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(16)
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers["X-Content-Type-Options"] = "nosniff"
                # A phone's HTTP cache would keep tokens and gate codes after sign-out.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except Exception:
            logger.exception("Unhandled exception")
            if status_code is not None:
                raise
            response = ApiError(500, "internal_error", f"Request {request_id} failed.").build_response()
            await response(scope, receive, send_with_headers)
        finally:
            route_template = getattr(scope.get("route"), "path", "(no route)")
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %s %.0f ms", scope["method"], route_template, status_code, duration_ms)


class BodySizeLimitMiddleware:
    """Answers 413 as soon as the declared or received length of a body passes its limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = MAX_BODY_BYTES_BY_PATH.get(scope["path"], MAX_BODY_BYTES)
        received_bytes = 0
        delimiter_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes, delimiter_count
            headers = Headers(scope=scope)
            if int(headers.get("content-length", 0)) > max_bytes:
                raise HTTPException(413)
            message = await receive()
            chunk = message.get("body", b"")
            received_bytes += len(chunk)
            if not headers.get("content-type", "").startswith("multipart/"):
                delimiter_count += sum(chunk.count(delimiter) for delimiter in b",[{")
            if received_bytes > max_bytes or delimiter_count > MAX_JSON_DELIMITER_COUNT:
                raise HTTPException(413)
            return message

        await self.app(scope, receive_within_limit, send)
