from dataclasses import replace
from datetime import date

from dev.fake_analyzer import FIXED_REPORT
from plainlab.enums import Sex


def test_report_with_the_same_date_and_results_points_at_the_first(account):
    first = account.add_printed_report()

    assert account.add_printed_report()["duplicateOfId"] == first["id"]


def test_same_results_on_another_date_are_no_duplicate(account):
    account.add_printed_report()

    assert account.add_printed_report(replace(FIXED_REPORT, lab_date=date(2025, 1, 2)))["duplicateOfId"] is None


def test_other_results_on_the_same_date_are_no_duplicate(account):
    account.add_printed_report(replace(FIXED_REPORT, rows=FIXED_REPORT.rows[:1]))

    assert account.add_printed_report(replace(FIXED_REPORT, rows=FIXED_REPORT.rows[1:]))["duplicateOfId"] is None


def test_duplicate_counts_again_when_the_first_is_deleted(account):
    first, second = account.add_printed_report(), account.add_printed_report()

    account.delete(f"/reports/{first['id']}")

    assert account.get_report(second["id"])["duplicateOfId"] is None


def test_partial_report_points_at_the_whole_one_that_was_added_later(account):
    partial = account.add_printed_report(replace(FIXED_REPORT, rows=FIXED_REPORT.rows[:1]))

    whole = account.add_printed_report()

    assert (account.get_report(partial["id"])["duplicateOfId"], whole["duplicateOfId"]) == (whole["id"], None)


def test_unconfirmed_report_points_at_a_ready_one_that_was_added_later(account):
    unconfirmed = account.add_printed_report(replace(FIXED_REPORT, sex=Sex.MALE))

    ready = account.add_printed_report()

    assert account.get_report(unconfirmed["id"])["duplicateOfId"] == ready["id"]
