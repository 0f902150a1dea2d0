from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, File, Query

from plainlab.auth.dependencies import CurrentUser
from plainlab.dependencies import AppResources, DatabaseSession
from plainlab.enums import Language
from plainlab.ownership import OwnedReport, get_owned_profile
from plainlab.reports import editing, service
from plainlab.reports.inputs import ManualReportInput, ReportUpdate, ReportUpload, ResultsInput
from plainlab.reports.schemas import AnalyteSuggestion, ReportResponse
from plainlab.reports.suggestions import suggest_analytes
from plainlab.reports.upload import accept_upload

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=HTTPStatus.CREATED)
def upload_report(
    upload: Annotated[ReportUpload, File()], session: DatabaseSession, resources: AppResources, user: CurrentUser
) -> ReportResponse:
    profile = get_owned_profile(session, user, upload.profile_id)
    return ReportResponse.model_validate(accept_upload(session, resources, profile, upload))


@router.post("/reports/manual", status_code=HTTPStatus.CREATED)
def create_manual_report(body: ManualReportInput, session: DatabaseSession, user: CurrentUser) -> ReportResponse:
    profile = get_owned_profile(session, user, body.profile_id)
    return ReportResponse.model_validate(editing.create_manual_report(session, profile, body))


@router.get("/reports/{reportId}")
async def get_report(report: OwnedReport) -> ReportResponse:
    # The report is fully loaded, so nothing blocks here, and each poll saves two switches to the thread pool.
    return ReportResponse.model_validate(report)


@router.patch("/reports/{reportId}")
def update_report(
    body: ReportUpdate, session: DatabaseSession, user: CurrentUser, report: OwnedReport
) -> ReportResponse:
    if body.profile_id:
        service.move_report(session, report, get_owned_profile(session, user, body.profile_id))
    if body.lab_date:
        service.change_lab_date(session, report, body.lab_date)
    if "selected_cycle_phase" in body.model_fields_set:
        service.select_cycle_phase(session, report, body.selected_cycle_phase)
    return ReportResponse.model_validate(report)


@router.put("/reports/{reportId}/results")
def save_results(body: ResultsInput, session: DatabaseSession, report: OwnedReport) -> ReportResponse:
    """Confirm a review, correct a ready report, or enter the results of a failed one by hand."""
    editing.save_results(session, report, body)
    return ReportResponse.model_validate(report)


@router.post("/reports/{reportId}/retry")
def retry_report(session: DatabaseSession, resources: AppResources, report: OwnedReport) -> ReportResponse:
    service.retry_report(session, resources, report)
    return ReportResponse.model_validate(report)


@router.delete("/reports/{reportId}", status_code=HTTPStatus.NO_CONTENT)
def delete_report(session: DatabaseSession, resources: AppResources, report: OwnedReport) -> None:
    service.delete_report(session, resources, report)


@router.get("/analytes")
def search_analytes(
    query: Annotated[str, Query(max_length=100)], language: Language, _user: CurrentUser
) -> list[AnalyteSuggestion]:
    return suggest_analytes(query, language)
