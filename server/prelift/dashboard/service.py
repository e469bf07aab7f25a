from collections import Counter
from datetime import date, timedelta

from sqlalchemy import DateTime, literal
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.core.enums import ChecklistStatus, Role, SessionState
from prelift.core.time import convert_to_local, get_day_end, get_day_start, get_today
from prelift.dashboard.schemas import DailyCheckCount, Dashboard, LockedOutTruck
from prelift.defects.listing import count_open_defects
from prelift.members.queries import IS_ACTIVE
from prelift.models import ChecklistRow, CheckSessionRow, MemberRow, TruckRow
from prelift.trucks.lockout import load_lockouts

DAY_COUNT = 7


async def get_dashboard(database: AsyncSession, member: MemberContext) -> Dashboard:
    today = get_today(member.time_zone)
    days = [today - timedelta(days=offset) for offset in reversed(range(DAY_COUNT))]
    check_counts = await _count_checks(database, member, days)
    truck_count, assigned_truck_count = await _count_trucks(database, member)
    driver_count = await database.exec(
        select(func.count()).where(
            MemberRow.org_id == member.org_id, MemberRow.role == Role.DRIVER, IS_ACTIVE
        )
    )
    checklist_counts = Counter(
        await database.exec(
            select(col(ChecklistRow.status)).where(ChecklistRow.org_id == member.org_id)
        )
    )
    return Dashboard(
        today=today,
        truck_count=truck_count,
        assigned_truck_count=assigned_truck_count,
        driver_count=driver_count.one(),
        checklist_count=checklist_counts.total() - checklist_counts[ChecklistStatus.WITHDRAWN],
        published_checklist_count=checklist_counts[ChecklistStatus.PUBLISHED],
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


async def _count_trucks(database: AsyncSession, member: MemberContext) -> tuple[int, int]:
    """Count all trucks, and those with a published checklist."""
    is_published = col(ChecklistRow.status) == ChecklistStatus.PUBLISHED
    result = await database.exec(
        select(func.count(), func.count().filter(is_published))
        .select_from(TruckRow)
        .outerjoin(ChecklistRow)
        .where(TruckRow.org_id == member.org_id, ~col(TruckRow.deleted))
    )
    return result.one()


async def _count_checks(
    database: AsyncSession, member: MemberContext, days: list[date]
) -> dict[date, Counter[SessionState]]:
    # Day boundaries come from Python, since PostgreSQL may not know every time zone name.
    day_starts = [get_day_start(day, member.time_zone) for day in days]
    thresholds = literal(day_starts, ARRAY(DateTime(timezone=True)))
    day_number = func.width_bucket(CheckSessionRow.finished_at, thresholds).label("day_number")
    rows = await database.exec(
        select(day_number, col(CheckSessionRow.state), func.count())
        .where(
            CheckSessionRow.org_id == member.org_id,
            CheckSessionRow.finished_at >= day_starts[0],
            CheckSessionRow.finished_at < get_day_end(days[-1], member.time_zone),
        )
        .group_by(day_number, col(CheckSessionRow.state))
    )
    counts: dict[date, Counter[SessionState]] = {day: Counter() for day in days}
    for number, state, check_count in rows:
        counts[days[number - 1]][state] = check_count
    return counts


async def _list_locked_out_trucks(
    database: AsyncSession, member: MemberContext
) -> list[LockedOutTruck]:
    lockouts = await load_lockouts(database, member.org_id)
    trucks = await database.exec(
        select(TruckRow).where(
            TruckRow.org_id == member.org_id,
            ~col(TruckRow.deleted),
            col(TruckRow.nfc_module_id).in_(list(lockouts)),
        )
    )
    items = []
    for truck in trucks:
        defect = lockouts[truck.nfc_module_id][0]
        items.append(
            LockedOutTruck(
                truck_id=truck.id,
                fleet_number=truck.fleet_number,
                defect_id=defect.id,
                category=defect.category,
                reported_at=defect.reported_at,
                reported_at_local=convert_to_local(defect.reported_at, member.time_zone),
            )
        )
    return sorted(items, key=lambda item: item.reported_at, reverse=True)
