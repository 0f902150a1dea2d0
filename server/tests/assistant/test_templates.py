import re

import pytest

from plainlab.assistant.templates import load_texts, render_text
from plainlab.assistant.understanding.messages import understand_message
from plainlab.catalog.texts import get_analyte_text
from plainlab.enums import Language
from tests.support.assistant import TODAY


def collect_placeholders(templates, prefix=""):
    """Map each dotted key to its placeholders. Of plural forms, "other" is the one that every language has."""
    placeholders = {}
    for name, template in templates.items():
        text = template.get("other") if isinstance(template, dict) else template
        if text is None:
            placeholders |= collect_placeholders(template, f"{prefix}{name}.")
        else:
            placeholders[prefix + name] = set(re.findall(r"{(\w+)}", text))
    return placeholders


@pytest.mark.parametrize("language", Language)
def test_language_has_the_same_keys_and_placeholders_as_english(language):
    assert collect_placeholders(load_texts(language)) == collect_placeholders(load_texts(Language.EN))


@pytest.mark.parametrize("language", Language)
def test_each_suggested_prompt_is_understood_as_its_intent(language):
    name = get_analyte_text("ferritin", language).name
    for intent in load_texts(language)["prompt"]:
        question = understand_message(render_text(f"prompt.{intent}", language, name=name), language, TODAY)
        assert (question.topic.intent, question.alternatives) == (intent, ())
