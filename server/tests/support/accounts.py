import hashlib
from functools import partialmethod
from uuid import uuid4

from dev.fake_analyzer import FIXED_REPORT, FakeLabAnalyzer
from dev.sample_reports import SampleReport, render_pdf
from plainlab.account.models import Entitlement
from plainlab.account.service import get_or_create_user
from plainlab.analysis.analyzer import LocalLabAnalyzer
from plainlab.auth.sessions import create_session_token
from plainlab.enums import Language
from plainlab.reports.processing import process_next_report

PROFILE = {"label": "Anna", "sex": "female", "birthDate": "1990-04-15", "language": "en"}


def run_worker(resources, analyzer=None):
    """Analyse queued reports in this process until none can start."""
    while process_next_report(resources, analyzer or LocalLabAnalyzer()):
        pass


class TestAccount:
    """Calls the API as a signed-in user who has one profile."""

    __test__ = False

    def __init__(self, client, email, *, is_lifetime=True, resources=None):
        self.client = client
        self.resources = resources or client.app.state.resources
        with self.resources.open_session() as session:
            user = get_or_create_user(session, email, Language.EN)
            user.entitlement = Entitlement.LIFETIME if is_lifetime else Entitlement.FREE
            self.token = create_session_token(session, self.resources.settings, user)
        self.user_id = user.id
        self.profile_id = self.create_profile()

    def request(self, method, url, **options):
        return self.client.request(method, url, headers={"Authorization": f"Bearer {self.token}"}, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def create_profile(self, **fields):
        return self.post("/profiles", json=PROFILE | fields).raise_for_status().json()["id"]

    def sync(self, cursor=0, profile_id=None):
        response = self.get(f"/profiles/{profile_id or self.profile_id}/sync", params={"cursor": cursor})
        return response.raise_for_status().json()

    def upload(self, *files, **fields):
        """Post one report. Without files, it has unique bytes that only a fake analyzer can read."""
        files = files or [uuid4().bytes]
        data = {
            "profileId": self.profile_id,
            "uploadId": uuid4().hex,
            "fileHashes": [hashlib.sha256(content).hexdigest() for content in files],
        }
        return self.post("/reports", data=data | fields, files=[("files", ("report", content)) for content in files])

    def get_report(self, report_id):
        return self.get(f"/reports/{report_id}").raise_for_status().json()

    def add_files(self, *files, analyzer=None, **fields):
        """Upload a report, analyse it and return it."""
        report_id = self.upload(*files, **fields).raise_for_status().json()["id"]
        run_worker(self.resources, analyzer)
        return self.get_report(report_id)

    def add_pdf(self, rows, lab_date="2026-06-09", **report_fields):
        """Add a PDF of (name, value, unit, range) rows through the real analyzer."""
        return self.add_files(render_pdf(SampleReport(rows=rows, lab_date=lab_date, **report_fields)))

    def add_printed_report(self, printed_report=FIXED_REPORT, **fields):
        """Add a report as if extraction had returned printed_report."""
        return self.add_files(analyzer=FakeLabAnalyzer(printed_report), **fields)
