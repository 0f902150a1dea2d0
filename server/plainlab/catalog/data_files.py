"""Access to the catalog's YAML files."""

from pathlib import Path
from typing import Any

import yaml

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_file(relative_path: str) -> dict[str, Any]:
    """Read a mapping whose scalars all stay strings, so that 0.1 reaches Decimal exactly and "no" is a word."""
    with (DATA_DIRECTORY / relative_path).open("rb") as file:
        content: dict[str, Any] = yaml.load(file, Loader=yaml.CBaseLoader)
    return content
