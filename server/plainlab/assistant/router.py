from http import HTTPStatus
from typing import Annotated, cast

from fastapi import APIRouter, Depends, Query, Request, Response

from plainlab.assistant import history, service
from plainlab.assistant.assistant import Assistant
from plainlab.assistant.records import ProfileRecords
from plainlab.assistant.schemas import (
    AssistantStatusResponse,
    ExchangeResponse,
    MessageInput,
    TimeZoneName,
    VisitPlanInput,
    VisitPlanResponse,
)
from plainlab.assistant.visit import content, pdf
from plainlab.auth.dependencies import CurrentUser
from plainlab.dependencies import DatabaseSession
from plainlab.enums import Language
from plainlab.ownership import OwnedProfile, get_owned_profile

router = APIRouter(tags=["assistant"])


class PdfResponse(Response):
    media_type = "application/pdf"


async def get_assistant(request: Request) -> Assistant:
    return cast(Assistant, request.app.state.assistant)


def resolve_records(
    session: DatabaseSession,
    user: CurrentUser,
    profile: OwnedProfile,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")] = "UTC",
) -> ProfileRecords:
    return service.open_records(session, user, profile, time_zone)


OwnedRecords = Annotated[ProfileRecords, Depends(resolve_records)]


@router.post("/assistant")
def send_message(
    body: MessageInput,
    session: DatabaseSession,
    user: CurrentUser,
    assistant: Annotated[Assistant, Depends(get_assistant)],
) -> ExchangeResponse:
    profile = get_owned_profile(session, user, body.profile_id)
    return service.send_message(assistant, service.open_records(session, user, profile, body.time_zone), body)


@router.get("/profiles/{profileId}/assistant")
def get_assistant_status(records: OwnedRecords) -> AssistantStatusResponse:
    return service.describe_status(records)


@router.delete("/profiles/{profileId}/chat-messages", status_code=HTTPStatus.NO_CONTENT)
def clear_conversation(session: DatabaseSession, profile: OwnedProfile) -> None:
    history.clear_conversation(session, profile)


@router.put("/profiles/{profileId}/visit")
def save_visit_plan(body: VisitPlanInput, session: DatabaseSession, profile: OwnedProfile) -> VisitPlanResponse:
    return VisitPlanResponse.model_validate(content.save_visit_plan(session, profile, body.questions))


@router.get("/profiles/{profileId}/visit/pdf", response_class=PdfResponse)
def get_visit_pdf(language: Language, records: OwnedRecords) -> Response:
    return PdfResponse(pdf.render_visit_pdf(content.collect_visit_content(records, language)))
