from dataclasses import dataclass, fields
from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Self
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plainlab.analysis.errors import ErrorCode, ErrorDetail
from plainlab.analysis.interpretation.comparisons import Change
from plainlab.analysis.interpretation.notices import Notice
from plainlab.analysis.printed import (
    LabFlag,
    PrintedRange,
    PrintedRow,
    ReportReviewReason,
    RowReviewReason,
    SourceRegion,
    UnreadLine,
)
from plainlab.catalog.matching import CATALOG_VERSION
from plainlab.database import Base, TypedJson, get_current_time
from plainlab.enums import Comparator, CyclePhase, Flag, Language, Sex, Specimen
from plainlab.profiles.models import Profile
from plainlab.sync.models import SyncedRecord
from plainlab.trends.scales import ChartScale


class ReportStatus(StrEnum):
    """The phone adds `uploading` for an item that the server does not have yet."""

    QUEUED = auto()
    ANALYSING = auto()
    NEEDS_REVIEW = auto()
    READY = auto()
    FAILED = auto()


@dataclass(frozen=True, slots=True)
class StoredFile:
    key: str
    media_type: str


@dataclass(frozen=True, slots=True)
class ValuesDigest:
    """What the timeline needs to know about a report's values without reading them."""

    analyte_codes: tuple[str, ...]
    # Of the printed rows.
    row_hash: str


class Report(SyncedRecord):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("profile_id", "file_hash"),)
    sync_collection = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    status: Mapped[ReportStatus] = mapped_column(index=True)
    error_code: Mapped[ErrorCode | None]
    error_detail: Mapped[ErrorDetail | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The upload. A report entered by hand has no files, and its `entry_id` as `upload_id`.
    upload_id: Mapped[str | None]
    file_name: Mapped[str | None]
    file_hash: Mapped[str | None]
    files: Mapped[tuple[StoredFile, ...]] = mapped_column(TypedJson(tuple[StoredFile, ...]), default=())
    # The report that this retake replaces once it has been read.
    replaced_report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id", ondelete="SET NULL"), index=True)

    # The analysis.
    attempt_count: Mapped[int] = mapped_column(default=0)
    analysis_started_at: Mapped[datetime | None]
    page_count: Mapped[int] = mapped_column(default=0)
    read_page_count: Mapped[int] = mapped_column(default=0)
    # The pages whose rectified image is stored beside the files.
    ocr_page_indexes: Mapped[tuple[int, ...]] = mapped_column(TypedJson(tuple[int, ...]), default=())
    # Whether the free limit has been charged for this report.
    is_counted: Mapped[bool] = mapped_column(default=False)
    has_free_retake: Mapped[bool] = mapped_column(default=True)

    # What the report prints.
    lab_date: Mapped[date | None]
    lab_name: Mapped[str | None]
    source_language: Mapped[Language | None]
    printed_sex: Mapped[Sex | None]
    printed_birth_date: Mapped[date | None]
    unread_lines: Mapped[tuple[UnreadLine, ...]] = mapped_column(TypedJson(tuple[UnreadLine, ...]), default=())
    review_reasons: Mapped[tuple[ReportReviewReason, ...]] = mapped_column(
        TypedJson(tuple[ReportReviewReason, ...]), default=()
    )

    # The user's choice, which overrides the cycle log.
    selected_cycle_phase: Mapped[CyclePhase | None]
    # Written by link_illness_episodes alone.
    illness_episode_id: Mapped[str | None]

    # Written by regenerate_profile alone.
    duplicate_of_id: Mapped[UUID | None]
    input_hash: Mapped[str | None]
    # The catalog that the derived codes of its values come from.
    catalog_version: Mapped[int] = mapped_column(default=CATALOG_VERSION, server_default="0")
    # A migration that changes printed rows must set it to NULL, which makes the next regeneration compute it.
    values_digest: Mapped[ValuesDigest | None] = mapped_column(TypedJson(ValuesDigest | None))
    headline: Mapped[str] = mapped_column(default="")
    summary: Mapped[str] = mapped_column(default="")
    doctor_questions: Mapped[tuple[str, ...]] = mapped_column(TypedJson(tuple[str, ...]), default=())

    profile: Mapped[Profile] = relationship()
    values: Mapped[list["ResultValue"]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True, lazy="selectin", order_by="ResultValue.position"
    )

    def get_directory_key(self) -> str:
        return f"{self.profile.user_id}/{self.id}"

    def get_page_image_key(self, page_index: int) -> str:
        return f"{self.get_directory_key()}/page-{page_index}"

    def list_file_keys(self) -> list[str]:
        return [file.key for file in self.files] + [self.get_page_image_key(index) for index in self.ocr_page_indexes]


class ResultValue(Base):
    __tablename__ = "result_values"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    report_id: Mapped[UUID] = mapped_column(ForeignKey("reports.id", ondelete="CASCADE"), index=True)
    position: Mapped[int]

    # The fields of PrintedRow.
    printed_name: Mapped[str]
    analyte_code: Mapped[str]
    value: Mapped[Decimal | None]
    comparator: Mapped[Comparator | None]
    text_value: Mapped[str | None]
    unit: Mapped[str]
    ranges: Mapped[tuple[PrintedRange, ...]] = mapped_column(TypedJson(tuple[PrintedRange, ...]))
    ref_text: Mapped[str | None]
    lab_flag: Mapped[LabFlag | None]
    specimen: Mapped[Specimen | None]
    panel: Mapped[str | None]
    review_reason: Mapped[RowReviewReason | None]
    source: Mapped[SourceRegion | None] = mapped_column(TypedJson(SourceRegion | None))

    # Written by regenerate_profile alone.
    # The derived code before reidentify_values replaced it. A phone that was offline may still send it.
    former_analyte_code: Mapped[str | None]
    display_name: Mapped[str] = mapped_column(default="")
    ref_low: Mapped[Decimal | None]
    ref_high: Mapped[Decimal | None]
    ref_label: Mapped[str | None]
    panel_name: Mapped[str | None]
    flag: Mapped[Flag] = mapped_column(default=Flag.UNKNOWN)
    explanation: Mapped[str] = mapped_column(default="")
    full_explanation: Mapped[str] = mapped_column(default="")
    rank: Mapped[int] = mapped_column(default=0)
    notice: Mapped[Notice | None]
    is_primary: Mapped[bool] = mapped_column(default=False)
    change: Mapped[Change | None] = mapped_column(TypedJson(Change | None))
    chart_scale: Mapped[ChartScale | None] = mapped_column(TypedJson(ChartScale | None))
    cycle_phase: Mapped[CyclePhase] = mapped_column(default=CyclePhase.NONE)
    is_cycle_data_missing: Mapped[bool] = mapped_column(default=False)

    @classmethod
    def from_printed_row(cls, row: PrintedRow, position: int) -> Self:
        value = cls(position=position)
        value.set_printed_row(row)
        return value

    def set_printed_row(self, row: PrintedRow) -> None:
        for name in PRINTED_ROW_FIELD_NAMES:
            setattr(self, name, getattr(row, name))

    def get_printed_row(self) -> PrintedRow:
        return PrintedRow(**{name: getattr(self, name) for name in PRINTED_ROW_FIELD_NAMES})


class PendingFileDeletion(Base):
    """A directory to erase. It is committed with the deletion of its rows, so a crash cannot leave files behind."""

    __tablename__ = "pending_file_deletions"

    directory_key: Mapped[str] = mapped_column(primary_key=True)


PRINTED_ROW_FIELD_NAMES = [field.name for field in fields(PrintedRow)]
