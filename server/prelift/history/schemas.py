from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from prelift.core.enums import AnswerValue, Language, SessionState
from prelift.core.pagination import PageQuery
from prelift.core.schemas import Schema
from prelift.core.time import ClientDate, LocalDate, LocalDateTime
from prelift.defects.schemas import DefectSummary
from prelift.members.schemas import UserSummary
from prelift.photos.schemas import Photo
from prelift.questions.schemas import SnapshotQuestion
from prelift.trucks.schemas import TruckSummary


class HistoryFilter(Schema):
    truck_id: UUID | None = None
    driver_id: UUID | None = None
    state: SessionState | None = None
    start_date: ClientDate | None = Field(default=None, description="First local day, inclusive.")
    end_date: ClientDate | None = Field(default=None, description="Last local day, inclusive.")


class HistoryQuery(HistoryFilter, PageQuery):
    pass


class HistoryItem(Schema):
    id: UUID
    truck: TruckSummary
    driver: UserSummary
    state: SessionState
    unlock_confirmed: bool
    finished_at: datetime
    finished_at_local: LocalDateTime
    duration_seconds: int | None = Field(description="Null when the phone's clock jumped back.")
    very_fast: bool = Field(description="Passed with an average of under 2 s per answer.")
    defect_count: int
    photo_count: int


class HistoryPage(Schema):
    items: list[HistoryItem]
    next_cursor: str | None
    today: LocalDate


class AnswerResult(StrEnum):
    """`unanswered` marks the questions after the point at which a check ended early."""

    OK = auto()
    DEFECT = auto()
    SKIPPED = auto()
    UNANSWERED = auto()


class AnswerDetail(Schema):
    question: SnapshotQuestion
    result: AnswerResult
    value: AnswerValue | None
    answered_at: datetime | None
    notes: list[str]
    photos: list[Photo]
    defect: DefectSummary | None


class SessionDetail(HistoryItem):
    org_id: UUID
    checklist_id: UUID
    checklist_name: str
    version: int
    language: Language
    started_at: datetime
    started_at_local: LocalDateTime
    received_at: datetime
    received_at_local: LocalDateTime
    sent_by: UserSummary | None = Field(description="The manager who sent it for the driver.")
    answers: list[AnswerDetail] = Field(description="One entry per question, in the order asked.")
