from datetime import datetime
from uuid import UUID

from pydantic import Field

from prelift.core.schemas import Schema
from prelift.core.time import LocalDate, LocalDateTime


class LockedOutTruck(Schema):
    """A locked-out truck with its newest shutdown defect."""

    truck_id: UUID
    fleet_number: str
    defect_id: UUID
    category: str
    reported_at: datetime
    reported_at_local: LocalDateTime


class DailyCheckCount(Schema):
    date: LocalDate
    passed_count: int
    failed_count: int


class Dashboard(Schema):
    today: LocalDate
    truck_count: int
    assigned_truck_count: int = Field(description="Trucks that have a published checklist.")
    driver_count: int = Field(description="Active members with the driver role.")
    checklist_count: int = Field(description="Drafts and published checklists.")
    published_checklist_count: int
    today_check_count: int = Field(description="Checks in any state, as in today's history.")
    open_defect_count: int
    locked_out_trucks: list[LockedOutTruck] = Field(description="Newest lock-out first.")
    days: list[DailyCheckCount] = Field(description="Seven days, ending with today.")
