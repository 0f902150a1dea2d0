from datetime import timedelta

import pytest

from plainlab.database import get_current_time
from tests.support.assistant import get_answer
from tests.support.diary import log_flow, put_record


def get_past_date(day_count):
    return get_current_time().date() - timedelta(days=day_count)


def log_reading(account, day, **fields):
    put_record(account, f"tracker-entries/{day}", at=f"{day}T08:00:00Z", **fields).raise_for_status()


def log_illness(account, title, start_date, **entry_fields):
    put_record(account, f"illness-episodes/{title}", title=title, startDate=start_date, endDate=start_date)
    entry = {"episodeId": title, "at": f"{start_date}T08:00:00Z", "medications": [], "symptoms": [], "wellbeing": 2}
    put_record(account, f"illness-entries/{title}", **entry | entry_fields).raise_for_status()


def test_cycle_answer_gives_the_day_and_phase(account):
    log_flow(account, get_past_date(4), get_past_date(3))
    assert (
        "Today is day 5 of the cycle, in the follicular phase." in get_answer(account, "what cycle day is it")["text"]
    )


def test_overdue_period_is_not_announced_as_upcoming(account):
    log_flow(account, get_past_date(35))
    assert "was expected around" in get_answer(account, "when is my next period")["text"]


def test_fertile_window_is_said_not_to_be_contraception(account):
    log_flow(account, get_past_date(4))
    assert "not contraception" in get_answer(account, "when do I ovulate")["text"]


def test_nothing_is_predicted_during_pregnancy(account):
    log_flow(account, get_past_date(60))
    put_record(account, "reproductive-states/first", state="pregnancy", startDate=str(get_past_date(40)))
    assert "Predictions are paused" in get_answer(account, "when is my next period")["text"]


def test_tracker_answer_gives_the_last_entry_and_the_average(account):
    log_reading(account, "2026-06-01", kind="bp", v1=130, v2=84, unit="mmHg")
    log_reading(account, "2026-06-02", kind="bp", v1=120, v2=80, unit="mmHg")
    assert get_answer(account, "how is my blood pressure")["highlights"] == ["120/80 mmHg", "125/82 mmHg"]


def test_blood_pressure_span_covers_the_highest_diastolic_reading(account):
    for day, systolic, diastolic in (("2026-06-01", 118, 76), ("2026-06-02", 124, 98), ("2026-06-03", 130, 80)):
        log_reading(account, day, kind="bp", v1=systolic, v2=diastolic, unit="mmHg")
    assert "118–130/76–98 mmHg" in get_answer(account, "how is my blood pressure")["text"]


@pytest.mark.parametrize(("language", "text"), [("de", "Wie habe ich geschlafen?"), ("uk", "який у мене тиск?")])
def test_abbreviated_unit_ends_a_sentence_with_one_full_stop(account, language, text):
    account.profile_id = account.create_profile(language=language)
    log_reading(account, "2026-06-01", kind="bp", v1=130, v2=84, unit="mmHg")
    log_reading(account, "2026-06-02", kind="bp", v1=120, v2=80, unit="mmHg")
    log_reading(account, "2026-06-03", kind="sleep", v1=430, unit="min")
    log_reading(account, "2026-06-04", kind="sleep", v1=470, unit="min")
    assert ".." not in get_answer(account, text)["text"]


def test_tracker_answer_uses_the_preferred_unit(account):
    log_reading(account, "2026-06-01", kind="weight", v1=70, unit="kg")
    account.patch("/me", json={"weightUnit": "lb"})
    assert get_answer(account, "how much do I weigh")["highlights"] == ["154.3 lb"]


def test_empty_tracker_is_said_to_be_empty(account):
    assert get_answer(account, "how did I sleep")["text"].startswith("Nothing like that is logged yet.")


def test_habit_answer_counts_the_ticked_days(account):
    put_record(account, "habits/walk", name="Walk")
    for day_count in (1, 3):
        put_record(account, f"habits/walk/days/{get_past_date(day_count)}").raise_for_status()
    assert get_answer(account, "how are my habits")["text"].startswith("Walk: ticked on 2 days")


def test_illness_answer_gives_the_temperature_and_symptoms(account):
    log_illness(account, "Flu", "2026-02-03", temperatureC=38.9, symptoms=["sore_throat"])
    text = get_answer(account, "when was I last sick")["text"]
    assert "The highest temperature was 38.9 °C, on 3 February 2026. Symptoms: sore throat." in text


def test_named_illness_is_preferred_to_the_latest(account):
    log_illness(account, "Flu", "2026-02-03")
    log_illness(account, "Cold", "2026-05-05")
    assert get_answer(account, "how long did my flu last")["cards"][0]["episodeId"] == "Flu"
