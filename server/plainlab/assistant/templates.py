from functools import cache
from typing import Any

from plainlab.assistant.data_files import read_data_file
from plainlab.catalog.templates import fill_template
from plainlab.enums import Language


def render_text(key: str, language: Language, **parameters: str | int) -> str:
    """Fill the assistant's template at the dotted `key`. The interpretation's own are in the catalog."""
    return fill_template(load_texts(language), key, language, parameters)


@cache
def load_texts(language: Language) -> dict[str, Any]:
    return read_data_file(f"templates/{language}.yaml")
