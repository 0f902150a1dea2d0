from dataclasses import replace
from datetime import date

import pytest

from plainlab.analysis.interpretation.summaries import summarize_history, summarize_report
from plainlab.analysis.interpretation.values import interpret_value
from plainlab.enums import Language
from tests.analysis.interpretation.rows import WOMAN, build_previous, build_row

NORMAL_ROWS = [build_row(f"other_{index}", "15", range_text="10-20") for index in range(5)]


def summarize_rows(*rows, language=Language.EN):
    return summarize_report([interpret_value(row, replace(WOMAN, language=language)) for row in rows], language)


def build_history(code, *results, range_text="15-150", last_year=2026):
    first_year = last_year - len(results) + 1
    return [
        build_previous(build_row(code, result, "ng/mL", range_text), date(year, 6, 1))
        for year, result in enumerate(results, first_year)
    ]


def test_report_without_findings_is_all_in_range():
    assert summarize_rows(*NORMAL_ROWS).headline == "All results are in range"


def test_summary_names_what_is_outside_the_range():
    summary = summarize_rows(*NORMAL_ROWS, build_row("ferritin", "11", "ng/mL", "15-150"))
    assert (summary.headline, summary.text) == ("Most results are in range", "Ferritin came back low.")


def test_result_with_a_notice_leads_the_summary():
    summary = summarize_rows(*NORMAL_ROWS, build_row("alt", "400", "U/L", "<41"))
    assert summary.headline == "A result is worth showing a doctor"


def test_row_without_a_range_yields_to_the_same_test_in_another_unit():
    summary = summarize_rows(build_row("calcium", "96", "mg/L"), build_row("calcium", "2.40", "mmol/L", "2.15-2.55"))
    assert summary.headline == "All results are in range"


def test_unknown_results_are_counted_and_not_called_in_range():
    summary = summarize_rows(build_row("other_1", "1"), build_row("other_2", "2"))
    assert summary.headline == "Some results can’t be checked against a range"
    assert summary.text == "2 results couldn’t be checked against a range."


def test_count_takes_the_plural_form_of_the_language():
    rows = [build_row(f"other_{index}", "1") for index in range(5)]
    assert summarize_rows(*rows, language=Language.UK).text.startswith("5 результатів")


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        (Language.EN, "Ferritin, TSH and vitamin D came back low."),
        (Language.ES, "Los valores de ferritina, TSH y vitamina D están bajos."),
        (Language.DE, "Die Werte für Ferritin, TSH und Vitamin D sind niedrig."),
        (Language.RU, "Ферритин, ТТГ и витамин D ниже нормы."),
    ],
)
def test_names_inside_a_sentence_take_the_case_of_the_language(language, expected):
    rows = [build_row(code, "1", range_text="2-3") for code in ("ferritin", "tsh", "vitamin_d")]
    assert summarize_rows(*rows, language=language).text == expected


def test_long_list_of_names_ends_in_a_count():
    rows = [build_row(f"other_{index}", "1", range_text="2-3") for index in range(7)]
    assert summarize_rows(*rows).text.endswith("other_2 and 4 more came back low.")


def test_names_with_commas_are_separated_by_semicolons():
    rows = [build_row(f"{name}_percent", "1", "%", "2-3") for name in ("neutrophils", "lymphocytes", "monocytes")]
    assert summarize_rows(*rows).text.count(";") == 2


def test_steady_fall_below_the_range_is_described():
    overall = summarize_history([build_history("ferritin", "60", "35", "24", "11")], Language.EN)
    assert overall.summary.text == "Ferritin fell over the last 3 tests, to below the lab’s range."


def test_uneven_history_is_not_called_a_fall():
    overall = summarize_history([build_history("ferritin", "24", "35", "11")], Language.EN)
    assert overall.summary.text == "Ferritin came back low."


def test_return_into_the_range_is_described():
    assert (
        summarize_history([build_history("ferritin", "11", "60")], Language.EN).summary.text
        == "Ferritin returned to the lab’s range."
    )


def test_findings_are_watched_before_near_bound_results():
    histories = [
        build_history("other_near", "15.5"),
        build_history("other_fine", "60"),
        build_history("ferritin", "11"),
    ]
    assert summarize_history(histories, Language.EN).watched_codes == ["ferritin", "other_near"]


def test_finding_years_older_than_the_newest_report_is_left_out():
    histories = [build_history("ferritin", "11", last_year=2020), build_history("other_fine", "60")]
    assert summarize_history(histories, Language.EN).watched_codes == []
