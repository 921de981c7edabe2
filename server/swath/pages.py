"""Templates, and the response of every page that a link with a token opens."""

from pathlib import Path
from typing import Any

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

STATIC_DIRECTORY = Path(__file__).parent / "static"

# The URL holds a secret, so it must reach no other site, search index or cache.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; font-src 'self'; "
        "base-uri 'none'; form-action 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}

templates = Environment(
    loader=PackageLoader("swath"), autoescape=select_autoescape(), undefined=StrictUndefined
)


def render_page(template_name: str, *, status_code: int = 200, **context: Any) -> HTMLResponse:
    return HTMLResponse(templates.get_template(template_name).render(context), status_code, PAGE_HEADERS)
