from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from plainlab.account.service import describe_account
from plainlab.auth.dependencies import CurrentUser
from plainlab.dependencies import AppResources, DatabaseSession
from plainlab.export.archive import stream_zip
from plainlab.export.service import generate_entries

router = APIRouter(tags=["account"])

EXPORT_HEADERS = {"Content-Disposition": 'attachment; filename="plainlab-export.zip"', "Cache-Control": "no-store"}


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.get("/me/export", response_class=ZipResponse)
def export_account(session: DatabaseSession, resources: AppResources, user: CurrentUser) -> ZipResponse:
    entries = generate_entries(resources, describe_account(session, user))
    return ZipResponse(stream_zip(entries), headers=EXPORT_HEADERS)
