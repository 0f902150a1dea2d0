from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from plainlab.dependencies import DatabaseSession
from plainlab.enums import Language
from plainlab.ownership import OwnedReport
from plainlab.trends.schemas import ShareContent, ShareTextResponse
from plainlab.trends.share_text import write_report_text, write_value_text

router = APIRouter(prefix="/reports/{reportId}", tags=["trends"])


@router.get("/share-text")
def get_report_share_text(
    content: ShareContent, language: Language, session: DatabaseSession, report: OwnedReport
) -> ShareTextResponse:
    return ShareTextResponse(text=write_report_text(session, report, content, language))


@router.get("/values/{valueId}/share-text")
def get_value_share_text(
    value_id: Annotated[UUID, Path(alias="valueId")], language: Language, session: DatabaseSession, report: OwnedReport
) -> ShareTextResponse:
    return ShareTextResponse(text=write_value_text(session, report, value_id, language))
