from pathlib import Path
from typing import Any

from plainlab.catalog.data_files import read_yaml_file

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_data_file(relative_path: str) -> dict[str, Any]:
    return read_yaml_file(DATA_DIRECTORY / relative_path)
