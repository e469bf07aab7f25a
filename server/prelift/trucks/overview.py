"""The manager's truck list."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import true
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prelift.auth.identity import MemberContext
from prelift.check_sessions.queries import build_last_check_subquery
from prelift.core.enums import SessionState
from prelift.core.time import convert_to_local, get_today
from prelift.members.schemas import UserSummary
from prelift.models import IS_OPEN_DEFECT, CheckSessionRow, DefectRow, TruckRow, UserRow
from prelift.trucks.lockout import load_lockouts
from prelift.trucks.queries import list_trucks
from prelift.trucks.schemas import LastCheck, TruckOverview, TruckOverviewList


async def list_truck_overviews(database: AsyncSession, member: MemberContext) -> TruckOverviewList:
    today = get_today(member.time_zone)
    last_checks = await _load_last_checks(database, member)
    photo_defect_counts = await _count_open_photo_defects(database, member.org_id)
    lockouts = await load_lockouts(database, member.org_id)

    items = []
    for truck in await list_trucks(database, member.org_id):
        last_check = last_checks.get(truck.id)
        lockout_count = len(lockouts[truck.nfc_module_id])
        items.append(
            TruckOverview(
                **vars(truck),
                last_check=last_check,
                checked_today=bool(last_check and last_check.finished_at_local.date() == today),
                open_defect_count=photo_defect_counts.get(truck.id, 0) + lockout_count,
            )
        )
    return TruckOverviewList(items=items, today=today)


async def _load_last_checks(database: AsyncSession, member: MemberContext) -> dict[UUID, LastCheck]:
    latest = build_last_check_subquery(
        col(CheckSessionRow.truck_id) == TruckRow.id, member.time_zone
    )
    rows = await database.exec(
        Select[UUID, UUID, SessionState, datetime, UUID, str](
            col(TruckRow.id),
            latest.c.id,
            latest.c.state,
            latest.c.finished_at,
            col(UserRow.id),
            col(UserRow.display_name),
        )
        .select_from(TruckRow)
        .join(latest, true())
        .join(UserRow, col(UserRow.id) == latest.c.driver_id)
        .where(TruckRow.org_id == member.org_id, ~col(TruckRow.deleted))
    )
    return {
        truck_id: LastCheck(
            id=session_id,
            state=state,
            finished_at=finished_at,
            finished_at_local=convert_to_local(finished_at, member.time_zone),
            driver=UserSummary(id=driver_id, display_name=driver_name),
        )
        for truck_id, session_id, state, finished_at, driver_id, driver_name in rows
    }


async def _count_open_photo_defects(database: AsyncSession, org_id: UUID) -> dict[UUID, int]:
    rows = await database.exec(
        select(col(DefectRow.truck_id), func.count())
        .where(DefectRow.org_id == org_id, IS_OPEN_DEFECT, ~col(DefectRow.locks_out))
        .group_by(col(DefectRow.truck_id))
    )
    return dict(rows.all())
