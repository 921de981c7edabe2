"""Write openapi.json without starting a server: `python -m swath.export_openapi`."""

import json
from pathlib import Path

from swath.main import create_unconfigured_app

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_unconfigured_app().openapi(), indent=2) + "\n")
