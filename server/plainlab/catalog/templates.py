"""The sentence templates of explanations, questions and summaries, one file per language."""

from functools import cache
from typing import Any

from babel import Locale

from plainlab.catalog.data_files import read_data_file
from plainlab.enums import Language


def render_template(key: str, language: Language, **parameters: str | int) -> str:
    return fill_template(load_templates(language), key, language, parameters)


def fill_template(templates: dict[str, Any], key: str, language: Language, parameters: dict[str, str | int]) -> str:
    """Fill the template at the dotted `key`. The parameter `count` selects among plural forms."""
    template: Any = templates
    for name in key.split("."):
        template = template[name]
    if isinstance(template, dict):
        template = template.get(Locale(language).plural_form(int(parameters["count"])), template["other"])
    return str(template).format(**parameters)


@cache
def load_templates(language: Language) -> dict[str, Any]:
    return read_data_file(f"templates/{language}.yaml")
