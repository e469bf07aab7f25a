from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from prelift.core.enums import ChecklistStatus, SessionState
from prelift.core.schemas import Schema, SingleLine
from prelift.core.time import LocalDate, LocalDateTime
from prelift.members.schemas import UserSummary

FleetNumber = Annotated[str, StringConstraints(min_length=1, max_length=40), SingleLine]
TruckModel = Annotated[str, StringConstraints(max_length=80), SingleLine]
# Phones compare it with the module's record, so letter case and inner spaces are kept.
NfcModuleId = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=128, pattern=r"^[^\x00-\x1f]+$"
    ),
]


class TruckCreate(Schema):
    fleet_number: FleetNumber
    model: TruckModel
    nfc_module_id: NfcModuleId
    checklist_id: UUID | None = None


class TruckUpdate(Schema):
    fleet_number: FleetNumber | None = None
    model: TruckModel | None = None
    nfc_module_id: NfcModuleId | None = None
    checklist_id: UUID | None = Field(default=None, description="Null removes the assignment.")


class ChecklistAssignment(Schema):
    checklist_id: UUID
    truck_ids: list[UUID] = Field(min_length=1, max_length=2000)


class AssignedChecklist(Schema):
    id: UUID
    name: str = Field(description="The name of the latest published version.")
    status: ChecklistStatus
    version: int
    qr_token: str


class TruckSummary(Schema):
    id: UUID
    fleet_number: str
    model: str
    deleted: bool


class Truck(TruckSummary):
    org_id: UUID
    nfc_module_id: str
    checklist_id: UUID | None
    checklist: AssignedChecklist | None
    locked_out: bool


class TruckList(Schema):
    items: list[Truck]


class LastCheck(Schema):
    id: UUID
    state: SessionState
    finished_at: datetime
    finished_at_local: LocalDateTime
    driver: UserSummary


class TruckOverview(Truck):
    last_check: LastCheck | None = Field(description="The latest passed or failed check.")
    checked_today: bool
    open_defect_count: int


class TruckOverviewList(Schema):
    items: list[TruckOverview]
    today: LocalDate
