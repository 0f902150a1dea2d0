from string import Formatter

import pytest
from babel import Locale

from plainlab.catalog.templates import load_templates
from plainlab.enums import Language


def list_templates(language):
    """Return each template by its dotted key, as a mapping of plural categories."""
    sections = {name: section for name, section in load_templates(language).items() if isinstance(section, dict)}
    return {
        f"{name}.{key}": template if isinstance(template, dict) else {"other": template}
        for name, section in sections.items()
        for key, template in section.items()
    }


def list_parameters(language):
    return {
        key: {field.lower() for form in forms.values() for _, field, _, _ in Formatter().parse(form) if field}
        for key, forms in list_templates(language).items()
    }


@pytest.mark.parametrize("language", [language for language in Language if language is not Language.EN])
def test_language_has_the_keys_and_parameters_of_english(language):
    assert list_parameters(language) == list_parameters(Language.EN)


@pytest.mark.parametrize("language", Language)
def test_plural_template_has_a_form_for_every_count(language):
    categories = {Locale(language).plural_form(count) for count in range(1, 200)}
    plural_templates = [forms for forms in list_templates(language).values() if len(forms) > 1]
    assert all(categories <= forms.keys() for forms in plural_templates)
