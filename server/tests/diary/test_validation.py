"""The app's form tests read the same cases, which keeps the two sides in agreement."""

import json
from pathlib import Path

import pytest

from tests.support.diary import put_record

CASES = json.loads(Path(__file__).with_name("validation_cases.json").read_text())
AT = "2026-05-04T08:00:00+02:00"


@pytest.mark.parametrize("case", CASES["trackerEntries"], ids=str)
def test_tracker_entry_is_accepted_only_if_valid(account, case):
    response = put_record(account, "tracker-entries/a", at=AT, **case)

    assert response.status_code == (200 if case["isValid"] else 422)


@pytest.mark.parametrize("case", CASES["temperatures"], ids=str)
def test_temperature_is_accepted_only_if_valid(account, case):
    put_record(account, "illness-episodes/cold", title="Cold", startDate="2026-05-01")

    response = put_record(account, "illness-entries/a", episodeId="cold", at=AT, wellbeing=3, **case)

    assert response.status_code == (200 if case["isValid"] else 422)
