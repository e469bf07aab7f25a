from collections import Counter
from datetime import date, timedelta

from sqlalchemy import Uuid, bindparam, select, true
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.core.database import TIMESTAMP, fetch_values
from prelift.core.enums import ChecklistStatus, Role, SessionState
from prelift.core.time import convert_to_local, get_day_end, get_day_start, get_today
from prelift.dashboard.schemas import DailyCheckCount, Dashboard, LockedOutTruck
from prelift.defects.listing import count_open_defects
from prelift.members.queries import IS_ACTIVE
from prelift.models import ChecklistRow, CheckSessionRow, MemberRow, TruckRow
from prelift.trucks.lockout import load_lockouts

DAY_COUNT = 7

_ORG_ID = bindparam("org_id", type_=Uuid())
_IS_PUBLISHED = col(ChecklistRow.status) == ChecklistStatus.PUBLISHED
_TRUCK_COUNTS = (
    select(
        func.count().label("truck_count"),
        func.count().filter(_IS_PUBLISHED).label("assigned_truck_count"),
    )
    .outerjoin_from(TruckRow, ChecklistRow)
    .where(col(TruckRow.org_id) == _ORG_ID, ~col(TruckRow.deleted))
    .subquery()
)
_CHECKLIST_COUNTS = (
    select(
        func.count().label("checklist_count"),
        func.count().filter(_IS_PUBLISHED).label("published_checklist_count"),
    )
    .where(col(ChecklistRow.org_id) == _ORG_ID)
    .where(col(ChecklistRow.status) != ChecklistStatus.WITHDRAWN)
    .subquery()
)
_DRIVER_COUNT = (
    select(func.count())
    .where(col(MemberRow.org_id) == _ORG_ID, col(MemberRow.role) == Role.DRIVER, IS_ACTIVE)
    .label("driver_count")
)
# One row, with the names of Dashboard's fields.
_SELECT_SITE_COUNTS = select(_TRUCK_COUNTS, _CHECKLIST_COUNTS, _DRIVER_COUNT).join_from(
    _TRUCK_COUNTS, _CHECKLIST_COUNTS, true()
)

# Day boundaries come from Python, since PostgreSQL may not know every time zone name.
_DAY_NUMBER = func.width_bucket(
    CheckSessionRow.finished_at, bindparam("day_starts", type_=ARRAY(TIMESTAMP))
).label("day_number")
_SELECT_CHECK_COUNTS = (
    select(_DAY_NUMBER, col(CheckSessionRow.state), func.count().label("check_count"))
    .where(
        col(CheckSessionRow.org_id) == _ORG_ID,
        col(CheckSessionRow.finished_at) >= bindparam("start"),
        col(CheckSessionRow.finished_at) < bindparam("end"),
    )
    .group_by(_DAY_NUMBER, col(CheckSessionRow.state))
)


async def get_dashboard(database: AsyncSession, member: MemberContext) -> Dashboard:
    today = get_today(member.time_zone)
    days = [today - timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]
    check_counts = await _count_checks(database, member, days)
    [site_counts] = await fetch_values(database, _SELECT_SITE_COUNTS, org_id=member.org_id)
    return Dashboard(
        **site_counts,
        today=today,
        today_check_count=check_counts[today].total(),
        open_defect_count=await count_open_defects(database, member.org_id),
        locked_out_trucks=await _list_locked_out_trucks(database, member),
        days=[
            DailyCheckCount(
                date=day,
                passed_count=counts[SessionState.PASSED],
                failed_count=counts[SessionState.FAILED],
            )
            for day, counts in check_counts.items()
        ],
    )


async def _count_checks(
    database: AsyncSession, member: MemberContext, days: list[date]
) -> dict[date, Counter[SessionState]]:
    day_starts = [get_day_start(day, member.time_zone) for day in days]
    rows = await fetch_values(
        database,
        _SELECT_CHECK_COUNTS,
        org_id=member.org_id,
        day_starts=day_starts,
        start=day_starts[0],
        end=get_day_end(days[-1], member.time_zone),
    )
    counts: dict[date, Counter[SessionState]] = {day: Counter() for day in days}
    for row in rows:
        counts[days[row["day_number"] - 1]][row["state"]] = row["check_count"]
    return counts


async def _list_locked_out_trucks(
    database: AsyncSession, member: MemberContext
) -> list[LockedOutTruck]:
    lockouts = await load_lockouts(database, member.org_id)
    trucks = await fetch_values(
        database,
        select(TruckRow).where(
            col(TruckRow.org_id) == member.org_id,
            ~col(TruckRow.deleted),
            col(TruckRow.nfc_module_id).in_(list(lockouts)),
        ),
    )
    items = []
    for truck in trucks:
        defect = lockouts[truck["nfc_module_id"]][0]
        items.append(
            LockedOutTruck(
                truck_id=truck["id"],
                fleet_number=truck["fleet_number"],
                defect_id=defect.id,
                category=defect.category,
                reported_at=defect.reported_at,
                reported_at_local=convert_to_local(defect.reported_at, member.time_zone),
            )
        )
    return sorted(items, key=lambda item: item.reported_at, reverse=True)
