"""Random sequences of edits, after which incremental regeneration and sync must agree with a fresh computation."""

import random
from dataclasses import replace
from uuid import UUID

import pytest
from sqlalchemy import delete, update

from dev.fake_analyzer import FIXED_REPORT
from plainlab.account.locking import lock_account
from plainlab.analysis.printed import ReportReviewReason
from plainlab.enums import Flag, Sex
from plainlab.profiles.models import Profile
from plainlab.reports.models import Report, ResultValue
from plainlab.reports.regeneration import regenerate_profile
from plainlab.trends.models import OverallSummary
from tests.support.accounts import PROFILE
from tests.support.diary import put_record
from tests.support.results import build_value

STEP_COUNT = 25
LAB_DATES = ["2023-01-10", "2025-06-09", "2026-03-02", str(FIXED_REPORT.lab_date)]
# Each list holds alternative results of one test. They are few, so that duplicates occur.
RESULT_CHOICES = [
    [build_value("Ferritin", value, "ng/mL", refLow="15", refHigh="150") for value in ("11", "11.0", "60")],
    [build_value("Sodium", "140", "mmol/L", refLow="135", refHigh="145"), build_value("Sodium", "118", "mmol/L")],
    [build_value("Glucose", "5.0", "mmol/L", refHigh="5.5"), build_value("Glucose", "126", "mg/dL", refHigh="99")],
    [build_value("LH", "5", "IU/L", refLow="2", refHigh="12"), build_value("LH", "1", "IU/L", comparator="<")],
]
PRINTED_REPORTS = [
    FIXED_REPORT,
    replace(FIXED_REPORT, rows=FIXED_REPORT.rows[:1]),
    replace(FIXED_REPORT, lab_date=None),
    replace(FIXED_REPORT, sex=Sex.MALE),
    replace(FIXED_REPORT, date_review_reason=ReportReviewReason.AMBIGUOUS_DATE),
]


class SyncReplica:
    """What a phone stores for one profile."""

    def __init__(self, account, profile_id):
        self._account = account
        self._profile_id = profile_id
        self._cursor = 0
        self._records = {"reports": {}, "summaries": {}}

    def sync_records(self):
        has_more = True
        while has_more:
            page = self._account.sync(self._cursor, self._profile_id)
            self._cursor, has_more = page["cursor"], page["hasMore"]
            for collection, records in self._records.items():
                records.update({record["id"]: record | {"updatedAt": None} for record in page["changed"][collection]})
                for record_id in page["deleted"].get(collection, []):
                    records.pop(record_id, None)
        return self._records


class RandomEditor:
    def __init__(self, account, profile_ids, seed):
        self._account = account
        self._profile_ids = profile_ids
        self._random = random.Random(seed)

    def apply_edit(self, reports):
        edits = [
            self._enter_report,
            self._upload_report,
            self._edit_profile,
            self._change_interface_language,
            self._log_period,
        ]
        report_edits = [self._save_results, self._save_results, self._update_report, self._delete_report]
        if reports and self._random.random() < 0.55:
            self._random.choice(report_edits)(self._random.choice(reports)).raise_for_status()
        else:
            self._random.choices(edits, weights=[4, 3, 1, 1, 1])[0](self._random.choice(self._profile_ids))

    def _build_results(self):
        tests = self._random.sample(RESULT_CHOICES, self._random.randint(1, len(RESULT_CHOICES)))
        return {"labDate": self._random.choice(LAB_DATES), "values": [self._random.choice(test) for test in tests]}

    def _enter_report(self, profile_id):
        body = self._build_results() | {"profileId": profile_id}
        self._account.post("/reports/manual", json=body).raise_for_status()

    def _upload_report(self, profile_id):
        self._account.add_printed_report(self._random.choice(PRINTED_REPORTS), profileId=profile_id)

    def _edit_profile(self, profile_id):
        change = self._random.choice([{"sex": "male"}, {"birthDate": "2015-04-15"}, {"language": "uk"}, {}])
        self._account.put(f"/profiles/{profile_id}", json=PROFILE | change).raise_for_status()

    def _change_interface_language(self, _profile_id):
        self._account.patch("/me", json={"language": self._random.choice(["en", "de"])}).raise_for_status()

    def _log_period(self, _profile_id):
        # Only a female profile has a cycle log.
        self._account.put(f"/profiles/{self._account.profile_id}", json=PROFILE).raise_for_status()
        day = self._random.choice(LAB_DATES)
        put_record(self._account, f"cycle-days/{day}", flow="medium").raise_for_status()

    def _save_results(self, report):
        body = self._build_results()
        ids_by_name = {value["printedName"]: value["id"] for value in report["values"]}
        body["values"] = [value | {"id": ids_by_name.get(value["name"])} for value in body["values"]]
        return self._account.put(f"/reports/{report['id']}/results", json=body)

    def _update_report(self, report):
        changes = [
            {"labDate": self._random.choice(LAB_DATES)},
            {"profileId": self._random.choice(self._profile_ids)},
            {"selectedCyclePhase": self._random.choice(["follicular", "luteal", None])},
        ]
        return self._account.patch(f"/reports/{report['id']}", json=self._random.choice(changes))

    def _delete_report(self, report):
        return self._account.delete(f"/reports/{report['id']}")


def regenerate_from_scratch(account, profile_ids):
    with account.resources.open_session() as session:
        lock_account(session, account.user_id)
        session.execute(delete(OverallSummary))
        session.execute(update(Report).values(input_hash=None, duplicate_of_id=None, headline="", summary=""))
        session.execute(update(Report).values(values_digest=None))
        session.execute(
            update(ResultValue).values(flag=Flag.UNKNOWN, ref_low=None, ref_high=None, change=None, is_primary=False)
        )
        for profile_id in profile_ids:
            regenerate_profile(session, session.get_one(Profile, UUID(profile_id)))


@pytest.mark.parametrize("seed", range(3))
def test_incremental_regeneration_equals_regeneration_from_scratch(account, seed):
    profile_ids = [account.profile_id, account.create_profile(label="Dad", sex="male")]
    replicas = [SyncReplica(account, profile_id) for profile_id in profile_ids]
    editor = RandomEditor(account, profile_ids, seed)
    reports = []

    for step in range(STEP_COUNT):
        editor.apply_edit(sorted(reports, key=lambda report: report["createdAt"]))
        incremental = [replica.sync_records() for replica in replicas]
        reports = [report for records in incremental for report in records["reports"].values()]
        regenerate_from_scratch(account, profile_ids)

        assert incremental == [SyncReplica(account, profile_id).sync_records() for profile_id in profile_ids], step
