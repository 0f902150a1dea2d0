from datetime import date
from uuid import UUID

import pypdfium2

from benchmarks.support.reports import build_sample_report
from dev.demo_diary import seed_demo_diary
from plainlab.account.locking import lock_account
from plainlab.assistant.schemas import MAX_VISIT_QUESTION_COUNT, MAX_VISIT_QUESTION_LENGTH
from plainlab.profiles.models import Profile
from tests.support.assistant import add_unconfirmed_ferritin
from tests.support.diary import list_records, put_record
from tests.support.results import add_results, build_ferritin, build_value, get_summary


def read_pages(account, language="en"):
    response = account.get(f"/profiles/{account.profile_id}/visit/pdf", params={"language": language})
    document = pypdfium2.PdfDocument(response.raise_for_status().content)
    return [" ".join(page.get_textpage().get_text_range().split()) for page in document]


def add_diary(account):
    with account.resources.open_session() as session:
        lock_account(session, account.user_id)
        seed_demo_diary(session, session.get_one(Profile, UUID(account.profile_id)))


def test_saved_questions_are_synced(account):
    put_record(account, "visit", questions=["May I run?"]).raise_for_status()
    assert list_records(account, "visitPlans")[0]["questions"] == ["May I run?"]


def test_too_many_questions_are_refused(account):
    questions = [f"Question {index}" for index in range(MAX_VISIT_QUESTION_COUNT + 1)]
    assert put_record(account, "visit", questions=questions).json()["fields"] == ["questions"]


def test_pdf_shows_a_finding_with_its_range_and_earlier_result(account):
    add_results(account, "2025-03-04", build_ferritin("34"))
    add_results(account, "2026-06-09", build_ferritin("11"))
    assert "Ferritin 9 Jun 2026 11 ng/mL low 15–150 34 ng/mL · 4 Mar 2025" in read_pages(account)[0]


def test_pdf_shows_tracker_averages_and_recent_illness(account):
    add_diary(account)
    [page] = read_pages(account)
    assert "Blood pressure" in page
    assert "“Cold” began on" in page


def test_pdf_leaves_out_an_unconfirmed_report(account):
    add_unconfirmed_ferritin(account, "777", date(2026, 6, 9))
    assert "No confirmed lab results." in read_pages(account)[0]


def test_pdf_translates_suggested_questions_and_keeps_the_user_s_own(account):
    add_results(account, "2026-06-09", build_ferritin("11"))
    put_record(account, "visit", questions=[get_summary(account)["doctorQuestions"][0], "May I run?"])
    [page] = read_pages(account, "uk")
    assert "1. Феритин" in page
    assert "2. May I run?" in page


def test_markup_in_a_question_stays_text(account):
    put_record(account, "visit", questions=["Is <b>TSH</b> < 4 & fine?"])
    assert "Is <b>TSH</b> < 4 & fine?" in read_pages(account)[0]


def test_longest_content_fits_two_pages(account):
    add_diary(account)
    rows = [build_value(row.name, row.value, row.unit, refHigh="0.001") for row in build_sample_report(0).rows]
    add_results(account, "2026-06-09", *rows)
    questions = [f"{index} {'ЩЖШЮ ' * 100}"[:MAX_VISIT_QUESTION_LENGTH] for index in range(MAX_VISIT_QUESTION_COUNT)]
    put_record(account, "visit", questions=questions).raise_for_status()
    assert len(read_pages(account, "uk")) == 2


def test_another_user_s_pdf_is_not_found(account, other_account):
    assert account.get(f"/profiles/{other_account.profile_id}/visit/pdf?language=en").status_code == 404


def test_deleting_a_report_removes_the_saved_questions_that_it_suggested(account):
    report = add_results(account, "2026-06-09", build_ferritin("11"))
    put_record(account, "visit", questions=[*get_summary(account)["doctorQuestions"], "May I run?"])

    account.delete(f"/reports/{report['id']}").raise_for_status()

    assert list_records(account, "visitPlans")[0]["questions"] == ["May I run?"]


def test_deleting_a_report_keeps_the_saved_questions_of_another_report(account):
    report = add_results(account, "2025-06-09", build_value("TSH", "2.1", "mIU/L", refLow="0.4", refHigh="4"))
    add_results(account, "2026-06-09", build_ferritin("11"))
    questions = get_summary(account)["doctorQuestions"]
    put_record(account, "visit", questions=questions)

    account.delete(f"/reports/{report['id']}").raise_for_status()

    assert list_records(account, "visitPlans")[0]["questions"] == questions
