from collections.abc import Sequence
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from plainlab.dependencies import AppResources, DatabaseSession
from plainlab.errors import NotFoundError
from plainlab.ownership import OwnedReport
from plainlab.reports import service
from plainlab.reports.files import render_file_preview, render_source_crop
from plainlab.reports.inputs import PasswordInput
from plainlab.reports.schemas import ReportResponse

FileIndex = Annotated[int, Query(ge=0, alias="index")]

router = APIRouter(prefix="/reports/{reportId}", tags=["reports"])


class JpegResponse(Response):
    media_type = "image/jpeg"


def get_item[Item](items: Sequence[Item], index: int, resource_name: str) -> Item:
    if index >= len(items):
        raise NotFoundError(resource_name, index)
    return items[index]


@router.get("/file", response_class=Response)
def get_report_file(resources: AppResources, report: OwnedReport, file_index: FileIndex = 0) -> Response:
    """The original, as uploaded."""
    file = get_item(report.files, file_index, "file")
    return Response(resources.file_store.read(file.key), media_type=file.media_type)


@router.get("/preview", response_class=JpegResponse)
def get_report_preview(resources: AppResources, report: OwnedReport, file_index: FileIndex = 0) -> Response:
    """An original image as an upright JPEG, which every phone can show."""
    return JpegResponse(render_file_preview(resources.file_store, get_item(report.files, file_index, "file")))


@router.get("/values/{valueId}/crop", response_class=JpegResponse)
def get_value_crop(
    resources: AppResources, report: OwnedReport, value_id: Annotated[UUID, Path(alias="valueId")]
) -> Response:
    source = next((value.source for value in report.values if value.id == value_id), None)
    if source is None:
        raise NotFoundError("crop of value", value_id)
    return JpegResponse(render_source_crop(resources.file_store, report, source))


@router.get("/unread-lines/{lineIndex}/crop", response_class=JpegResponse)
def get_unread_line_crop(
    resources: AppResources, report: OwnedReport, line_index: Annotated[int, Path(ge=0, alias="lineIndex")]
) -> Response:
    line = get_item(report.unread_lines, line_index, "unread line")
    return JpegResponse(render_source_crop(resources.file_store, report, line.source))


@router.post("/unlock")
def unlock_report(
    body: PasswordInput, session: DatabaseSession, resources: AppResources, report: OwnedReport
) -> ReportResponse:
    """Unlock a password-protected PDF and analyse it."""
    service.unlock_report(session, resources, report, body.password)
    return ReportResponse.model_validate(report)
