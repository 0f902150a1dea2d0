from dataclasses import replace
from datetime import date
from uuid import uuid4

from dev.fake_analyzer import FIXED_REPORT
from tests.support.results import add_results, build_ferritin, build_value


def request_text(account, report, content="summary", language="en"):
    return account.get(f"/reports/{report['id']}/share-text", params={"content": content, "language": language})


def get_text(account, report, **parameters):
    return request_text(account, report, **parameters).raise_for_status().json()["text"]


def test_summary_text_holds_results_changes_and_questions(account):
    add_results(account, "2025-06-01", build_ferritin("24"))
    text = get_text(account, add_results(account, "2026-06-01", build_ferritin("11")))
    assert text.startswith("Lab results: Anna, 1 June 2026\n")
    assert "• Ferritin: 11 ng/mL (range 15–150), low." in text
    assert "• Ferritin: 24 → 11 ng/mL" in text
    assert "• When should I have ferritin tested again?" in text


def test_text_is_written_in_the_requested_language(account):
    report = add_results(account, "2026-06-01", build_ferritin("11.5"))
    assert "• Феритин: показник знижений, 11,5 ng/mL." in get_text(account, report, content="questions", language="uk")


def test_critical_notice_is_worded_for_the_day_of_sharing(account):
    potassium = build_value("Potassium", "6.8", "mmol/L")
    assert "or the lab today" in get_text(account, add_results(account, date.today().isoformat(), potassium))
    assert "has seen this result" in get_text(account, add_results(account, "2020-01-01", potassium))


def test_text_of_an_unconfirmed_report_says_so(account):
    assert "have not been checked" in get_text(
        account, account.add_printed_report(replace(FIXED_REPORT, lab_date=None))
    )


def test_value_text_holds_the_full_explanation(account):
    report = add_results(account, "2026-06-01", build_ferritin("11"))
    value = report["values"][0]
    response = account.get(f"/reports/{report['id']}/values/{value['id']}/share-text", params={"language": "en"})
    assert value["fullExplanation"] in response.json()["text"]


def test_unknown_value_is_not_found(account):
    report = add_results(account, "2026-06-01", build_ferritin("11"))
    response = account.get(f"/reports/{report['id']}/values/{uuid4()}/share-text", params={"language": "en"})
    assert response.status_code == 404


def test_report_that_is_not_analysed_has_no_text(account):
    assert request_text(account, account.upload().json()).status_code == 409


def test_report_of_another_account_is_not_found(account, other_account):
    assert request_text(other_account, add_results(account, "2026-06-01", build_ferritin("11"))).status_code == 404
