from dataclasses import replace

from sqlalchemy import event, update

from dev.fake_analyzer import FIXED_REPORT
from plainlab.analysis.printed import ReportReviewReason
from plainlab.reports.models import Report
from tests.support.accounts import PROFILE
from tests.support.results import add_results, build_ferritin, build_value, edit_results, get_first_value

UNCONFIRMED_REPORT = replace(FIXED_REPORT, date_review_reason=ReportReviewReason.AMBIGUOUS_DATE)


def count_queries(account, action):
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(account.resources.engine, "before_cursor_execute", record_statement)
    action()
    event.remove(account.resources.engine, "before_cursor_execute", record_statement)
    return len(statements)


def clear_values_digests(account):
    with account.resources.engine.begin() as connection:
        connection.execute(update(Report).values(values_digest=None))


def count_edit_queries(account, report, result):
    return count_queries(account, lambda: edit_results(account, report, build_ferritin(result)))


def count_language_change_queries(account, language):
    return count_queries(account, lambda: account.patch("/me", json={"language": language}).raise_for_status())


def test_value_is_compared_with_the_latest_earlier_report_that_holds_it(account):
    add_results(account, "2024-06-01", build_ferritin("60"))
    add_results(account, "2025-06-01", build_ferritin("24"))
    add_results(account, "2026-01-01", build_value("Sodium", "140", "mmol/L"))
    change = add_results(account, "2026-06-01", build_ferritin("11"))["values"][0]["change"]
    assert (change["previousDate"], change["delta"], change["direction"]) == ("2025-06-01", "-13", "fell")


def test_adding_an_older_report_updates_the_newer_one(account):
    newer = add_results(account, "2026-06-01", build_ferritin("11"))
    add_results(account, "2025-06-01", build_ferritin("24"))
    assert get_first_value(account, newer)["change"]["delta"] == "-13"


def test_corrected_value_changes_its_flag_and_the_next_comparison(account):
    older = add_results(account, "2025-06-01", build_ferritin("58"))
    newer = add_results(account, "2026-06-01", build_ferritin("11"))
    edit_results(account, older, build_ferritin("5.8", id=older["values"][0]["id"]))
    assert get_first_value(account, older)["flag"] == "low"
    assert get_first_value(account, newer)["change"]["delta"] == "5.2"


def test_changed_date_reverses_the_comparison(account):
    first = add_results(account, "2025-06-01", build_ferritin("24"))
    second = add_results(account, "2026-06-01", build_ferritin("11"))
    account.patch(f"/reports/{second['id']}", json={"labDate": "2024-06-01"}).raise_for_status()
    assert get_first_value(account, first)["change"]["delta"] == "13"
    assert get_first_value(account, second)["change"] is None


def test_deleting_the_previous_report_removes_the_comparison(account):
    older = add_results(account, "2025-06-01", build_ferritin("24"))
    newer = add_results(account, "2026-06-01", build_ferritin("11"))
    account.delete(f"/reports/{older['id']}").raise_for_status()
    assert get_first_value(account, newer)["change"] is None


def test_reports_of_one_date_are_not_compared(account):
    add_results(account, "2026-06-01", build_ferritin("24"))
    assert add_results(account, "2026-06-01", build_ferritin("11"))["values"][0]["change"] is None


def test_urea_nitrogen_is_not_compared_with_urea(account):
    add_results(account, "2025-06-01", build_value("Urea", "30", "mg/dL"))
    assert add_results(account, "2026-06-01", build_value("BUN", "14", "mg/dL"))["values"][0]["change"] is None


def test_unconfirmed_report_is_no_basis_for_a_comparison(account):
    account.add_printed_report(UNCONFIRMED_REPORT)
    assert add_results(account, "2026-12-01", build_ferritin("30"))["values"][0]["change"] is None


def test_unconfirmed_report_has_explanations_but_no_summary_or_questions(account):
    report = account.add_printed_report(UNCONFIRMED_REPORT)
    assert "Below the lab’s range" in report["values"][0]["explanation"]
    assert (report["summary"], report["doctorQuestions"]) == ("", [])


def test_confirmed_report_has_a_summary_and_questions(account):
    report = add_results(account, "2026-06-01", build_ferritin("11"))
    assert report["summary"] == "Ferritin came back low."
    assert report["doctorQuestions"][0] == "Ferritin came back low, at 11 ng/mL. What could explain that?"


def test_test_printed_in_two_units_has_one_primary_value(account):
    in_mass = build_value("Calcium", "96", "mg/L")
    in_moles = build_value("Calcium", "2.40", "mmol/L", refLow="2.15", refHigh="2.55")
    report = add_results(account, "2026-06-01", in_mass, in_moles)
    assert [value["isPrimary"] for value in report["values"]] == [False, True]


def test_new_profile_language_rewrites_the_explanations(account):
    report = add_results(account, "2026-06-01", build_ferritin("11"))
    account.put(f"/profiles/{account.profile_id}", json=PROFILE | {"language": "de"}).raise_for_status()
    assert "Unter dem Referenzbereich" in get_first_value(account, report)["explanation"]


def test_hormone_without_cycle_data_is_marked(account):
    assert add_results(account, "2026-06-01", build_value("LH", "5", "IU/L"))["values"][0]["isCycleDataMissing"]


def test_edit_syncs_only_the_report_and_the_one_compared_with_it(account):
    reports = [add_results(account, f"{year}-06-01", build_ferritin("50")) for year in range(2020, 2024)]
    cursor = account.sync()["cursor"]
    edit_results(account, reports[1], build_ferritin("70"))
    changed = account.sync(cursor)["changed"]
    assert {report["id"] for report in changed["reports"]} == {reports[1]["id"], reports[2]["id"]}
    assert changed["summaries"] == []


def test_renaming_the_profile_syncs_nothing(account):
    add_results(account, "2026-06-01", build_ferritin("11"))
    cursor = account.sync()["cursor"]
    account.put(f"/profiles/{account.profile_id}", json=PROFILE | {"label": "Ann"}).raise_for_status()
    assert account.sync(cursor)["cursor"] == cursor


def test_query_count_of_an_edit_does_not_grow_with_the_history(account):
    reports = [add_results(account, f"{year}-06-01", build_ferritin("50")) for year in range(2000, 2006)]
    short_history_count = count_edit_queries(account, reports[1], "60")
    for year in range(2006, 2020):
        add_results(account, f"{year}-06-01", build_ferritin("50"))
    assert count_edit_queries(account, reports[1], "70") == short_history_count


def test_query_count_of_a_language_change_does_not_grow_with_the_history(account):
    values = build_ferritin("11"), build_value("Sodium", "140", "mmol/L"), build_value("Zorbium", "1", "U/L")
    for year in range(2000, 2003):
        add_results(account, f"{year}-06-01", *values)
    short_history_count = count_language_change_queries(account, "de")
    for year in range(2003, 2010):
        add_results(account, f"{year}-06-01", *values)
    assert count_language_change_queries(account, "es") == short_history_count


def test_report_stored_without_a_values_digest_is_compared_with_the_next_one(account):
    add_results(account, "2025-06-01", build_ferritin("24"))
    clear_values_digests(account)
    assert add_results(account, "2026-06-01", build_ferritin("11"))["values"][0]["change"]["delta"] == "-13"


def test_filling_in_a_values_digest_does_not_sync_the_report_again(account):
    add_results(account, "2025-06-01", build_ferritin("24"))
    clear_values_digests(account)
    cursor = account.sync()["cursor"]
    account.put(f"/profiles/{account.profile_id}", json=PROFILE).raise_for_status()
    assert account.sync(cursor)["changed"]["reports"] == []


def test_same_number_is_flagged_against_each_labs_own_range(account):
    older = add_results(account, "2025-06-01", build_ferritin("25", refHigh="100"))
    newer = add_results(account, "2026-06-01", build_ferritin("25", refLow="30", refHigh="400"))
    values = [get_first_value(account, report) for report in (older, newer)]
    assert [(value["flag"], value["refLow"]) for value in values] == [("in_range", "15"), ("low", "30")]


def test_deleting_one_of_two_reports_of_a_date_keeps_the_others_values(account):
    hormones = add_results(account, "2026-06-01", build_value("LH", "5", "IU/L"))
    iron = add_results(account, "2026-06-01", build_ferritin("11"))
    account.delete(f"/reports/{hormones['id']}").raise_for_status()
    assert account.get_report(iron["id"]) == iron
