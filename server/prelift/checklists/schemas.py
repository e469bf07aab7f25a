from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from prelift.core.enums import ChecklistStatus, Intensity, Language
from prelift.core.schemas import Name, RepeatableCreate, Schema, SingleLine, UniqueItems
from prelift.core.time import LocalDateTime
from prelift.questions.schemas import SnapshotQuestion
from prelift.trucks.schemas import TruckSummary

MAX_QUESTION_COUNT = 60

Area = Annotated[str, StringConstraints(max_length=80), SingleLine]
QuestionIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_QUESTION_COUNT), UniqueItems]


class ChecklistCreate(RepeatableCreate):
    name: Name
    area: Area
    intensity: Intensity
    question_ids: QuestionIds


class ChecklistUpdate(Schema):
    name: Name | None = None
    area: Area | None = None
    intensity: Intensity | None = None
    question_ids: QuestionIds | None = None


class ChecklistDuplicate(RepeatableCreate):
    name: Name | None = Field(default=None, description="Defaults to the original's name.")


class ChecklistWithdraw(Schema):
    replacement_checklist_id: UUID | None = Field(
        default=None, description="A published checklist that takes over the trucks."
    )


class Checklist(Schema):
    """The manager's working copy."""

    id: UUID
    org_id: UUID
    name: str
    area: str
    intensity: Intensity
    question_ids: list[UUID]
    question_count: int
    status: ChecklistStatus
    version: int = Field(description="The latest published version; 0 for a draft.")
    qr_token: str
    published_at: datetime | None
    published_at_local: LocalDateTime | None
    has_unpublished_changes: bool = Field(
        description="It or one of its questions differs from the latest version. False for a draft."
    )
    trucks: list[TruckSummary]
    truck_count: int


class ChecklistList(Schema):
    items: list[Checklist]


class ChecklistSnapshot(Schema):
    """One published version, as drivers download it."""

    checklist_id: UUID
    version: int
    qr_token: str
    name: str
    area: str
    intensity: Intensity
    languages: list[Language] = Field(description="The organisation's languages, in order.")
    published_at: datetime
    questions: list[SnapshotQuestion]
