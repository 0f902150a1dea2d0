from plainlab.catalog.search import search_analytes
from plainlab.catalog.texts import get_analyte_text
from plainlab.enums import Language
from plainlab.reports.schemas import AnalyteSuggestion


def suggest_analytes(query: str, language: Language) -> list[AnalyteSuggestion]:
    return [
        AnalyteSuggestion(code=analyte.code, display_name=text.name, unit=analyte.unit)
        for analyte in search_analytes(query, language)
        if (text := get_analyte_text(analyte.code, language))
    ]
