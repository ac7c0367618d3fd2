from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

from hushblock.tables import Record


def load_metadata() -> MetaData:
    """Import every domain's `models` module, which registers its tables."""
    for models_path in sorted(Path(__file__).parent.glob("*/models.py")):
        import_module(f"hushblock.{models_path.parent.name}.models")
    return Record.metadata
