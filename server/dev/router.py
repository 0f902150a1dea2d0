"""Routes for the test logins and for end-to-end tests. Only dev/api.py serves them."""

from typing import Literal, cast

from fastapi import APIRouter, Response

from dev.demo_diary import DEMO_DAY_COUNT, seed_demo_diary
from dev.mailer import ConsoleMailer
from dev.sample_reports import SampleReport, render_pdf, render_photos
from plainlab.account.models import Entitlement
from plainlab.account.service import get_or_create_user
from plainlab.auth.dependencies import AppMailer
from plainlab.auth.schemas import EmailAddress, SignInResponse
from plainlab.auth.service import sign_in_user
from plainlab.dependencies import AppResources, DatabaseSession
from plainlab.enums import Language
from plainlab.errors import NotFoundError
from plainlab.ownership import OwnedProfile
from plainlab.schemas import RequestSchema

router = APIRouter(prefix="/dev")


class SessionRequest(RequestSchema):
    email: EmailAddress
    language: Language = Language.EN
    is_lifetime: bool = False


class SampleReportRequest(SampleReport):
    format: Literal["pdf", "jpeg"] = "pdf"


@router.post("/sessions")
def create_session(body: SessionRequest, session: DatabaseSession, resources: AppResources) -> SignInResponse:
    user = get_or_create_user(session, body.email, body.language)
    if body.is_lifetime:
        user.entitlement = Entitlement.LIFETIME
    return sign_in_user(session, resources.settings, user)


@router.get("/codes/{email}")
def get_latest_code(email: str, mailer: AppMailer) -> dict[str, str]:
    code = cast(ConsoleMailer, mailer).codes_by_recipient.get(email)
    if code is None:
        raise NotFoundError("code", email)
    return {"code": code}


@router.post("/sample-reports")
async def render_sample_report(body: SampleReportRequest) -> Response:
    """Asynchronous so that it stays on one thread, as PDFium requires."""
    if body.format == "jpeg":
        return Response(render_photos(body)[0], media_type="image/jpeg")
    return Response(render_pdf(body), media_type="application/pdf")


@router.post("/profiles/{profileId}/demo-diary")
def add_demo_diary(session: DatabaseSession, profile: OwnedProfile, days: int = DEMO_DAY_COUNT) -> None:
    seed_demo_diary(session, profile, days)
