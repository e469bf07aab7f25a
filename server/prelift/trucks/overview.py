"""The manager's truck list."""

from uuid import UUID

from sqlalchemy import select, true
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.queries import build_last_check_subquery
from prelift.core.database import Values, fetch_values
from prelift.core.time import convert_to_local, get_today
from prelift.models import IS_OPEN_DEFECT, CheckSessionRow, DefectRow, TruckRow, UserRow
from prelift.trucks.lockout import load_lockouts
from prelift.trucks.queries import load_truck_values
from prelift.trucks.schemas import TruckOverviewList


async def list_truck_overviews(database: AsyncSession, member: MemberContext) -> TruckOverviewList:
    today = get_today(member.time_zone)
    last_checks = await _load_last_checks(database, member)
    photo_defect_counts = await _count_open_photo_defects(database, member.org_id)
    lockouts = await load_lockouts(database, member.org_id)

    trucks = await load_truck_values(database, member.org_id, ~col(TruckRow.deleted))
    for truck in trucks:
        last_check = last_checks.get(truck["id"])
        lockout_count = len(lockouts[truck["nfc_module_id"]])
        truck |= {
            "last_check": last_check,
            "checked_today": bool(last_check and last_check["finished_at_local"].date() == today),
            "open_defect_count": photo_defect_counts.get(truck["id"], 0) + lockout_count,
        }
    return TruckOverviewList(items=trucks, today=today)


async def _load_last_checks(database: AsyncSession, member: MemberContext) -> dict[UUID, Values]:
    """Map truck ids to the values of their LastCheck."""
    latest = build_last_check_subquery(
        col(CheckSessionRow.truck_id) == TruckRow.id, member.time_zone
    )
    statement = (
        select(
            latest.c.id,
            latest.c.truck_id,
            latest.c.driver_id,
            latest.c.state,
            latest.c.finished_at,
            col(UserRow.display_name),
        )
        .select_from(TruckRow)
        .join(latest, true())
        .join(UserRow, col(UserRow.id) == latest.c.driver_id)
        .where(col(TruckRow.org_id) == member.org_id, ~col(TruckRow.deleted))
    )
    checks = await fetch_values(database, statement)
    for check in checks:
        check["finished_at_local"] = convert_to_local(check["finished_at"], member.time_zone)
        check["driver"] = {"id": check["driver_id"], "display_name": check["display_name"]}
    return {check["truck_id"]: check for check in checks}


async def _count_open_photo_defects(database: AsyncSession, org_id: UUID) -> dict[UUID, int]:
    rows = await fetch_values(
        database,
        select(col(DefectRow.truck_id), func.count().label("defect_count"))
        .where(col(DefectRow.org_id) == org_id, IS_OPEN_DEFECT, ~col(DefectRow.locks_out))
        .group_by(col(DefectRow.truck_id)),
    )
    return {row["truck_id"]: row["defect_count"] for row in rows}
