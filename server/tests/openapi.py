"""The API's own description, so that tests of every endpoint cover a new one."""

from swath.main import create_unconfigured_app

OPENAPI = create_unconfigured_app().openapi()
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


def get_body_schema(endpoint, media_type):
    """Return the schema of the request body, or an empty one if `endpoint` takes no `media_type`."""
    content = OPERATIONS.get(endpoint, {}).get("requestBody", {}).get("content", {}).get(media_type)
    return OPENAPI["components"]["schemas"][content["schema"]["$ref"].rsplit("/", 1)[1]] if content else {}
