from datetime import date

import pytest

from plainlab.catalog.texts import get_analyte_text
from plainlab.enums import Language
from tests.support.accounts import PROFILE
from tests.support.assistant import add_unconfirmed_ferritin, get_answer, get_status
from tests.support.results import add_results, build_ferritin, build_value


def build_tsh(value):
    return build_value("TSH", value, "mIU/L", refLow="0.4", refHigh="4.0")


@pytest.fixture
def reports(account):
    return [
        add_results(account, "2025-03-04", build_ferritin("34"), build_tsh("5.2")),
        add_results(account, "2025-09-10", build_ferritin("48")),
        add_results(account, "2026-06-09", build_ferritin("11"), build_tsh("2.1")),
    ]


def test_latest_value_comes_with_its_date_and_range(account, reports):
    text = get_answer(account, "what is my ferritin?")["text"]
    assert "from 9 June 2026. The result, 11 ng/mL, is below the lab’s range (15–150)." in text


def test_answer_cites_its_result_as_a_card(account, reports):
    [card] = get_answer(account, "what is my ferritin?")["cards"]
    assert (card["reportId"], card["valueId"]) == (reports[-1]["id"], reports[-1]["values"][0]["id"])


def test_answer_is_in_the_profile_language(account, reports):
    account.put(f"/profiles/{account.profile_id}", json=PROFILE | {"language": "de"})
    assert "9. Juni 2026" in get_answer(account, "what is my ferritin?")["text"]


def test_trend_runs_from_the_first_result_to_the_last(account, reports):
    text = get_answer(account, "how has my ferritin changed?")["text"]
    assert text.startswith("Ferritin fell from 34 ng/mL on 4 March 2025 to 11 ng/mL on 9 June 2026.")


def test_trend_names_a_peak_in_between(account, reports):
    assert "highest 48 ng/mL on 10 September 2025" in get_answer(account, "ferritin trend")["text"]


def test_trend_across_units_takes_its_direction_from_converted_values(account):
    add_results(account, "2025-03-04", build_value("Glucose", "90", "mg/dL"))
    add_results(account, "2026-06-09", build_value("Glucose", "6.1", "mmol/L"))
    assert get_answer(account, "glucose trend")["text"].startswith("Glucose rose from 90 mg/dL")


@pytest.mark.parametrize("text", ["glucose trend", "what changed?"])
def test_earlier_result_in_another_unit_is_also_given_in_the_newer_unit(account, text):
    add_results(account, "2025-03-04", build_value("Glucose", "90", "mg/dL"))
    add_results(account, "2026-06-09", build_value("Glucose", "6.1", "mmol/L"))
    assert "90 mg/dL ≈ 5.0 mmol/L" in get_answer(account, text)["text"]


def test_trend_with_a_result_below_the_detection_limit_names_no_lowest(account):
    add_results(account, "2025-03-04", build_value("CRP", "5", "mg/L", comparator="<"))
    add_results(account, "2025-09-10", build_value("CRP", "12", "mg/L"))
    add_results(account, "2026-06-09", build_value("CRP", "8", "mg/L"))
    assert "lowest" not in get_answer(account, "CRP trend")["text"]


def test_trend_of_a_period_without_results_says_so(account, reports):
    assert get_answer(account, "ferritin trend in 2020")["text"].startswith("There are no results from that time")


def test_findings_of_a_period_without_a_report_name_the_date_used(account, reports):
    assert "The closest is from 4 March 2025." in get_answer(account, "what was out of range in 2019?")["text"]


def test_worried_follow_up_gets_what_the_result_can_mean(account, reports):
    get_answer(account, "what is my ferritin?")
    assert get_analyte_text("ferritin", Language.EN).low in get_answer(account, "is that bad?")["text"]


def test_value_on_a_date_is_that_month_s_result(account, reports):
    assert get_answer(account, "what was my ferritin in September 2025?")["highlights"] == ["48 ng/mL"]


def test_date_without_a_result_says_so_and_gives_the_nearest(account, reports):
    text = get_answer(account, "what was my ferritin in January 2025?")["text"]
    assert text.startswith("I have no result for ferritin from that time. The closest is from 4 March 2025.")


def test_follow_ups_keep_their_subject_across_small_talk(account, reports):
    for text in ("what is my TSH?", "what does it measure?", "thanks"):
        get_answer(account, text)
    assert get_answer(account, "has it gone up?")["text"].startswith("TSH fell")


def test_missing_test_is_said_to_be_missing(account, reports):
    assert get_answer(account, "what is my PSA?")["text"] == "I can’t find PSA in the confirmed reports."


def test_missing_test_falls_back_to_a_related_one(account, reports):
    assert get_answer(account, "what is my iron?")["highlights"] == ["11 ng/mL"]


def test_test_outside_the_catalog_is_found_by_its_printed_name(account):
    add_results(account, "2026-06-09", build_value("Zonulin", "31", "ng/mL"))
    assert get_answer(account, "what is my latest zonulin?")["highlights"] == ["31 ng/mL"]


def test_unconfirmed_report_is_mentioned_but_not_read(account):
    add_unconfirmed_ferritin(account, "777", date(2026, 6, 9))
    text = get_answer(account, "what is my ferritin?")["text"]
    assert "waiting for your check" in text
    assert "777" not in text


def test_findings_leave_out_results_in_range(account, reports):
    assert [card["analyteCode"] for card in get_answer(account, "what stands out?")["cards"]] == ["ferritin"]


def test_improvements_are_the_results_that_moved_toward_the_range(account, reports):
    assert [card["analyteCode"] for card in get_answer(account, "what improved?")["cards"]] == ["tsh"]


def test_jump_from_low_to_high_is_no_improvement(account):
    add_results(account, "2025-03-04", build_ferritin("11"))
    add_results(account, "2026-06-09", build_ferritin("400"))
    assert get_answer(account, "what improved?")["cards"] == []


@pytest.mark.parametrize(
    "text",
    [
        "my potassium",
        "potassium trend",
        "what stands out?",
        "summarize my report",
        "should I take potassium?",
        "when should I retest potassium?",
        "what should I ask my doctor?",
    ],
)
def test_critical_result_always_carries_its_notice(account, text):
    add_results(account, "2026-06-09", build_value("Potassium", "6.9", "mmol/L", refLow="3.5", refHigh="5.1"))
    assert "make sure that a doctor has seen this result" in get_answer(account, text)["text"]


def test_prompts_name_the_result_that_stands_out(account, reports):
    assert "How has ferritin changed?" in get_status(account)["prompts"]
