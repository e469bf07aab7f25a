from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from prelift.checklists.schemas import Checklist
from prelift.core.schemas import RepeatableCreate, Schema


class StarterChecklistKey(StrEnum):
    ELECTRIC_COUNTERBALANCE = auto()
    LPG = auto()
    DIESEL = auto()
    REACH_TRUCK = auto()
    POWERED_PALLET_TRUCK = auto()


class StarterChecklist(Schema):
    key: StarterChecklistKey
    name: str = Field(description="In the caller's language.")
    question_count: int


class StarterChecklistList(Schema):
    items: list[StarterChecklist]


class StarterImport(RepeatableCreate):
    pass


class StarterImportResult(Schema):
    checklist: Checklist
    archived_question_ids: list[UUID] = Field(
        description="Questions that the draft omits because the organisation has archived them."
    )
