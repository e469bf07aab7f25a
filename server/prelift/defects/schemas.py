from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from prelift.core.enums import AnswerValue, DefectStatus
from prelift.core.pagination import PageQuery
from prelift.core.schemas import Multiline, Schema
from prelift.core.time import LocalDate, LocalDateTime
from prelift.members.schemas import UserSummary
from prelift.photos.schemas import Photo
from prelift.trucks.schemas import TruckSummary

MAX_RELATED_DEFECTS = 50


class DefectQuery(PageQuery):
    status: DefectStatus = DefectStatus.OPEN
    truck_id: UUID | None = None


class DefectSummary(Schema):
    id: UUID
    status: DefectStatus
    locks_out: bool = Field(description="It comes from a shutdown answer.")
    resolved_by: UserSummary | None
    resolved_note: str | None
    resolved_at: datetime | None
    resolved_at_local: LocalDateTime | None


class DefectReport(Schema):
    """What a driver reported."""

    id: UUID
    session_id: UUID
    driver: UserSummary
    reported_at: datetime
    reported_at_local: LocalDateTime
    notes: list[str]
    photos: list[Photo]


class Defect(DefectSummary, DefectReport):
    org_id: UUID
    truck_id: UUID
    truck: TruckSummary
    question_id: UUID
    category: str
    texts: dict[str, str] = Field(description="The question as it was asked, per Language.")
    answer: AnswerValue
    related_defects: list[DefectReport] = Field(
        description="The other open reports of this question on this truck: the newest "
        f"{MAX_RELATED_DEFECTS}. Empty for a resolved defect."
    )
    truck_locked_out: bool
    lockout_defect_ids: list[UUID] = Field(
        description="Every open defect that locks the truck out. Resolving all of them releases it."
    )


class DefectPage(Schema):
    items: list[Defect]
    next_cursor: str | None
    open_count: int = Field(description="Open defects under the truck filter, on all pages.")
    today: LocalDate


class DefectResolve(Schema):
    note: Annotated[str, StringConstraints(min_length=1, max_length=500), Multiline]
    related_defect_ids: list[UUID] = Field(
        default_factory=list,
        max_length=MAX_RELATED_DEFECTS,
        description="Reports from `relatedDefects` to resolve with the same note.",
    )


class DefectResolveResult(Schema):
    resolved_defect_ids: list[UUID]
    truck_locked_out: bool
