from dataclasses import replace

from dev.fake_analyzer import FIXED_REPORT
from tests.support.results import add_results, build_ferritin, edit_results, get_summary


def test_summary_describes_the_latest_results(account):
    for lab_date, result in [("2026-06-01", "11"), ("2024-06-01", "60"), ("2025-06-01", "24")]:
        add_results(account, lab_date, build_ferritin(result))
    summary = get_summary(account)
    assert summary["text"] == "Ferritin fell over the last 3 tests, to below the lab’s range."
    assert (summary["watchedCodes"], summary["latestLabDate"]) == (["ferritin"], "2026-06-01")


def test_summary_follows_an_edit(account):
    report = add_results(account, "2026-06-01", build_ferritin("5.8"))
    edit_results(account, report, build_ferritin("58"))
    assert get_summary(account)["headline"] == "All results are in range"


def test_unconfirmed_report_gives_no_summary(account):
    account.add_printed_report(replace(FIXED_REPORT, lab_date=None))
    assert get_summary(account) is None


def test_duplicate_report_stays_out_of_the_summary(account):
    original = add_results(account, "2026-06-01", build_ferritin("11"))
    add_results(account, "2026-06-01", build_ferritin("11"))
    assert get_summary(account)["basedOnReportIds"] == [original["id"]]


def test_deleting_the_last_report_deletes_the_summary(account):
    report = add_results(account, "2026-06-01", build_ferritin("11"))
    cursor = account.sync()["cursor"]
    account.delete(f"/reports/{report['id']}").raise_for_status()
    assert account.sync(cursor)["deleted"]["summaries"] == [account.profile_id]
