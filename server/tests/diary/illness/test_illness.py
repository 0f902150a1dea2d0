import pytest

from tests.support.diary import delete_record, list_records, put_record
from tests.support.results import add_results, build_ferritin

EPISODE = {"title": "Cold", "startDate": "2026-05-03", "endDate": "2026-05-08"}
ENTRY = {"episodeId": "cold", "at": "2026-05-04T08:00:00+02:00", "temperatureC": 38.2, "wellbeing": 2}


def save_episode(account, **fields):
    return put_record(account, "illness-episodes/cold", **EPISODE | fields)


def save_entry(account, **fields):
    return put_record(account, "illness-entries/morning", **ENTRY | fields)


def get_episode_id(account, report):
    return account.get_report(report["id"])["illnessEpisodeId"]


def test_entry_is_synced_as_it_was_saved(account):
    save_episode(account)

    save_entry(account, medications=["Ibuprofen 400 mg"], symptoms=["cough"])

    [entry] = list_records(account, "illnessEntries")
    assert entry.items() >= (ENTRY | {"medications": ["Ibuprofen 400 mg"], "symptoms": ["cough"]}).items()


def test_entry_of_an_unknown_episode_is_rejected(account):
    assert save_entry(account).status_code == 404


@pytest.mark.parametrize(("at", "expected_status"), [("2026-05-03T00:30+12:00", 200), ("2026-05-02T23:30-08:00", 422)])
def test_entry_must_be_inside_its_episode_by_local_date(account, at, expected_status):
    save_episode(account)

    assert save_entry(account, at=at).status_code == expected_status


def test_episode_cannot_shrink_past_its_entries(account):
    save_episode(account)
    save_entry(account)

    assert save_episode(account, startDate="2026-05-05").status_code == 422
    assert list_records(account, "illnessEpisodes")[0]["startDate"] == "2026-05-03"


def test_deleting_an_episode_syncs_the_deletion_of_its_entries(account):
    save_episode(account)
    save_entry(account)

    delete_record(account, "illness-episodes/cold")

    assert account.sync()["deleted"] == {"illnessEpisodes": ["cold"], "illnessEntries": ["morning"]}


@pytest.mark.parametrize(
    ("lab_date", "expected_id"),
    [("2026-05-02", None), ("2026-05-03", "cold"), ("2026-05-08", "cold"), ("2026-05-09", None)],
)
def test_new_report_names_the_episode_that_contains_its_date(account, lab_date, expected_id):
    save_episode(account)

    assert add_results(account, lab_date, build_ferritin("80"))["illnessEpisodeId"] == expected_id


def test_ongoing_episode_added_later_marks_the_report(account):
    report = add_results(account, "2026-06-01", build_ferritin("80"))

    save_episode(account, endDate=None)

    assert get_episode_id(account, report) == "cold"


def test_deleting_the_episode_clears_the_mark(account):
    save_episode(account)
    report = add_results(account, "2026-05-04", build_ferritin("80"))

    delete_record(account, "illness-episodes/cold")

    assert get_episode_id(account, report) is None
