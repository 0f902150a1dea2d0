"""The property that makes the assistant trustworthy: it cannot state a result or a date that the profile lacks."""

import re
from datetime import date
from decimal import Decimal

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from plainlab.analysis.interpretation.formatting import format_date, format_month, format_short_date
from plainlab.enums import Language
from tests.support.assistant import add_unconfirmed_ferritin, get_answer
from tests.support.results import add_results, build_ferritin, build_value

NUMBER = re.compile(r"\d+(?:[.,]\d+)?")
RANGE = {"refLow": "20.5", "refHigh": "60.5"}
UNITS_BY_NAME = {"Ferritin": "ng/mL", "TSH": "mIU/L", "Creatinine": "µmol/L"}
# Outside what the strategies generate, and newer than all of it.
FOREIGN_VALUE, FOREIGN_DATE = "777.7", date(2026, 8, 8)

MESSAGES = [
    "what is my ferritin?",
    "my ferritin, TSH and creatinine",
    "my ferritin is 999, is that normal?",
    "how has my TSH changed?",
    "ferritin and creatinine since 2022",
    "what was my ferritin on 17 May 2019?",
    "and in August 2026?",
    "what stands out?",
    "what changed?",
    "what got worse since 2021?",
    "summarize my report",
    "what should I ask my doctor?",
    "when should I retest TSH?",
    "do I have anemia?",
    "should I take 325 mg of iron?",
]

values = st.decimals(min_value="0.1", max_value="99.9", places=1)
reports_by_date = st.dictionaries(
    st.dates(date(2020, 1, 1), date(2026, 6, 30)),
    st.dictionaries(st.sampled_from(sorted(UNITS_BY_NAME)), values, min_size=1),
    max_size=4,
)


def add_profile_history(account, reports, language):
    """Switch the account to a new profile with `reports` and an unconfirmed one. Return the ids of `reports`."""
    account.profile_id = account.create_profile(language=language)
    add_unconfirmed_ferritin(account, FOREIGN_VALUE, FOREIGN_DATE)
    rows_by_date = {
        lab_date: [build_value(name, str(value), UNITS_BY_NAME[name], **RANGE) for name, value in results.items()]
        for lab_date, results in reports.items()
    }
    return {add_results(account, str(lab_date), *rows)["id"] for lab_date, rows in rows_by_date.items()}


def list_numbers_outside_dates(text, dates, language):
    """Any other date leaves its day and year behind as whole numbers, which no generated value equals as text."""
    formats = (format_date, format_short_date, format_month)
    date_texts = [format_text(day, language).removesuffix(".") for day in dates for format_text in formats]
    for date_text in sorted(date_texts, key=len, reverse=True):
        text = text.replace(date_text, "")
    return {number.replace(",", ".") for number in NUMBER.findall(text)}


@settings(max_examples=15, derandomize=True, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(reports=reports_by_date, language=st.sampled_from(Language))
def test_every_result_and_date_in_an_answer_comes_from_the_profile_s_confirmed_reports(account, reports, language):
    account.profile_id = account.create_profile()
    add_results(account, str(FOREIGN_DATE), build_ferritin(FOREIGN_VALUE))
    report_ids = add_profile_history(account, reports, language)
    recorded_values: set[Decimal] = {value for results in reports.values() for value in results.values()}
    recorded_numbers = {*map(str, recorded_values), *RANGE.values()}

    for text in MESSAGES:
        answer = get_answer(account, text)
        assert list_numbers_outside_dates(answer["text"], reports, language) <= recorded_numbers
        assert {card["reportId"] for card in answer["cards"]} - {None} <= report_ids
