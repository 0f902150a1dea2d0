"""Access to the catalog's YAML files."""

import re
from pathlib import Path
from typing import Any

import yaml

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_file(relative_path: str) -> dict[str, Any]:
    return read_yaml_file(DATA_DIRECTORY / relative_path)


def read_yaml_file(path: Path) -> dict[str, Any]:
    """Read a mapping whose scalars all stay strings, so that 0.1 reaches Decimal exactly and "no" is a word."""
    with path.open("rb") as file:
        content: dict[str, Any] = yaml.load(file, Loader=yaml.CBaseLoader)
    return content


def compile_substitutions(pairs: list[list[str]]) -> list[tuple[re.Pattern[str], str]]:
    return [(re.compile(pattern), replacement) for pattern, replacement in pairs]
