"""The demo account's invented history. Its dates count back from today, so it never looks old."""

from datetime import date, timedelta
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from dev.demo_chat import seed_demo_chat
from dev.demo_diary import seed_demo_diary
from dev.sample_reports import SampleReport, SampleRow, render_pdf
from plainlab.account.locking import lock_account
from plainlab.account.models import User
from plainlab.enums import Language, Sex
from plainlab.profiles.models import Profile
from plainlab.profiles.schemas import ProfileInput
from plainlab.profiles.service import create_profile
from plainlab.reminders.schemas import ReminderInput
from plainlab.reminders.service import save_reminder
from plainlab.reports.editing import save_results
from plainlab.reports.inputs import ResultsInput, ValueInput
from plainlab.reports.models import Report, ReportStatus
from plainlab.reports.upload import store_files
from plainlab.resources import Resources

NOT_TESTED = "-"


class DemoTest(NamedTuple):
    name: str
    unit: str
    low: str | None
    high: str | None
    # One result per visit, separated by spaces.
    results: str


class DemoVisit(NamedTuple):
    days_ago: int
    lab_name: str


ANNA = ProfileInput(label="Anna", sex=Sex.FEMALE, birth_date=date(1990, 4, 15), language=Language.EN)
ANNA_VISITS = [
    DemoVisit(1130, "Riverside Clinic"),
    DemoVisit(920, "Northside Laboratory"),
    DemoVisit(770, "Northside Laboratory"),
    DemoVisit(600, "City Diagnostics"),
    DemoVisit(420, "Northside Laboratory"),
    DemoVisit(215, "Northside Laboratory"),
    DemoVisit(29, "Northside Laboratory"),
]
ANNA_TESTS = [
    DemoTest("Hemoglobin", "g/dL", "12.0", "15.5", "13.8 13.6 13.7 - 13.2 12.9 12.6"),
    DemoTest("Hematocrit", "%", "36", "46", "41 41 41 - 40 39 38"),
    DemoTest("Red blood cells", "10^12/L", "3.9", "5.2", "4.6 4.5 4.6 - 4.5 4.4 4.4"),
    DemoTest("MCV", "fL", "80", "100", "90 90 89 - 88 86 84"),
    DemoTest("White blood cells", "10^9/L", "4.0", "10.0", "6.1 5.8 7.0 - 6.4 6.2 6.2"),
    DemoTest("Platelets", "10^9/L", "150", "400", "248 255 240 - 262 270 281"),
    DemoTest("Ferritin", "ng/mL", "15", "150", "64 54 58 - 34 24 11"),
    DemoTest("Vitamin D", "ng/mL", "30", "100", "- 22 - 19 24 26 42"),
    DemoTest("Vitamin B12", "pg/mL", "200", "900", "- 430 - 410 - - 445"),
    DemoTest("TSH", "mIU/L", "0.4", "4.0", "2.1 - 2.6 2.9 3.1 3.4 3.9"),
    DemoTest("Free T4", "ng/dL", "0.8", "1.8", "- - 1.3 1.3 - 1.2 1.2"),
    DemoTest("Total cholesterol", "mg/dL", None, "240", "182 - 188 - 214 210 208"),
    DemoTest("LDL cholesterol", "mg/dL", None, "115", "98 - 104 - 134 131 128"),
    DemoTest("HDL cholesterol", "mg/dL", "45", None, "64 - 63 - 60 61 62"),
    DemoTest("Triglycerides", "mg/dL", None, "150", "96 - 102 - 98 92 92"),
    DemoTest("Glucose", "mg/dL", "70", "99", "86 88 85 - 90 89 89"),
    DemoTest("HbA1c", "%", "4.0", "5.6", "- - 5.1 - - - 5.2"),
    DemoTest("Creatinine", "mg/dL", "0.50", "1.00", "0.72 - 0.75 - 0.74 - 0.74"),
    DemoTest("ALT", "U/L", None, "35", "17 - 19 - 22 - 18"),
    DemoTest("Sodium", "mmol/L", "135", "145", "- - - - - - 140"),
    DemoTest("Potassium", "mmol/L", "3.5", "5.1", "- - - - - - 4.3"),
    DemoTest("CRP", "mg/L", None, "5.0", "- 0.8 - - - - 1.1"),
]

FATHER = ProfileInput(label="Dad", sex=Sex.MALE, birth_date=date(1955, 3, 3), language=Language.EN)
FATHER_VISITS = [
    DemoVisit(560, "Riverside Clinic"),
    DemoVisit(250, "City Diagnostics"),
    DemoVisit(6, "City Diagnostics"),
]
FATHER_TESTS = [
    # The first lab uses other units and ranges, so the charts convert and their bands step.
    DemoTest("Glucose", "mg/dL", "70", "99", "104 - -"),
    DemoTest("Glucose", "mmol/L", "4.1", "6.0", "- 6.3 6.9"),
    DemoTest("Creatinine", "mg/dL", "0.70", "1.30", "1.05 - -"),
    DemoTest("Creatinine", "µmol/L", "62", "106", "- 96 94"),
    DemoTest("HbA1c", "%", "4.0", "5.6", "5.7 5.9 6.2"),
    DemoTest("ALT", "U/L", None, "41", "33 48 236"),
    DemoTest("Hemoglobin", "g/L", "130", "170", "149 146 147"),
    DemoTest("Potassium", "mmol/L", "3.5", "5.1", "4.4 4.6 4.5"),
    DemoTest("PSA", "ng/mL", None, "4.0", "- 1.6 1.7"),
    DemoTest("Uric acid", "µmol/L", None, None, "- - 372"),
]


def seed_demo_history(resources: Resources, user_id: UUID) -> None:
    with resources.open_session() as session:
        lock_account(session, user_id)
        user = session.get_one(User, user_id)
        anna = create_profile(session, user, ANNA)
        add_reports(session, resources, anna, ANNA_VISITS, ANNA_TESTS)
        add_reports(session, resources, create_profile(session, user, FATHER), FATHER_VISITS, FATHER_TESTS)
        due_reminder = ReminderInput(analyte_code="tsh", due_date=date.today() - timedelta(days=7))
        save_reminder(session, anna, uuid4().hex, due_reminder)
        seed_demo_diary(session, anna)
        seed_demo_chat(session, user, anna)


def add_reports(
    session: Session, resources: Resources, profile: Profile, visits: list[DemoVisit], tests: list[DemoTest]
) -> None:
    for index, visit in enumerate(visits):
        lab_date = date.today() - timedelta(days=visit.days_ago)
        results = [(test, result) for test in tests if (result := test.results.split()[index]) != NOT_TESTED]
        rows = [SampleRow(test.name, result, test.unit, format_range(test)) for test, result in results]
        pdf = render_pdf(SampleReport(rows=rows, lab_date=lab_date, lab_name=visit.lab_name))

        report = Report(profile=profile, status=ReportStatus.READY, source_language=Language.EN, page_count=1)
        session.add(report)
        session.flush()
        report.files = store_files(session, resources, report.get_directory_key(), [pdf])
        values = [build_value_input(test, result) for test, result in results]
        save_results(session, report, ResultsInput(lab_date=lab_date, lab_name=visit.lab_name, values=values))


def build_value_input(test: DemoTest, result: str) -> ValueInput:
    low, high = (Decimal(bound) if bound else None for bound in (test.low, test.high))
    return ValueInput(name=test.name, value=Decimal(result), unit=test.unit, ref_low=low, ref_high=high)


def format_range(test: DemoTest) -> str:
    if test.low and test.high:
        return f"{test.low} - {test.high}"
    if test.high:
        return f"≤ {test.high}"
    return f"≥ {test.low}" if test.low else ""
