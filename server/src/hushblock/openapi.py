"""Writes server/openapi.json. Run it with `python -m hushblock.openapi`."""

import json
from pathlib import Path

from fastapi.openapi.utils import get_openapi

from hushblock.api import API_TITLE, API_VERSION, api_router

OUTPUT_PATH = Path(__file__).parents[2] / "openapi.json"


def main() -> None:
    document = get_openapi(title=API_TITLE, version=API_VERSION, routes=api_router.routes)
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")


if __name__ == "__main__":
    main()
