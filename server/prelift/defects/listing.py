"""The paged defect list."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.core.database import Values, fetch_values
from prelift.core.enums import DefectStatus
from prelift.core.pagination import Cursor, decode_cursor, encode_cursor
from prelift.core.time import get_today
from prelift.defects.detail import SELECT_DEFECTS, describe_defects
from prelift.defects.schemas import DefectPage, DefectQuery
from prelift.models import IS_OPEN_DEFECT, DefectRow, TruckRow
from prelift.organisations.scope import get_scoped_row
from prelift.trucks.lockout import IS_LOCKOUT

# The descending sort key of each list, as Cursor attributes and their columns.
_SORT_KEYS: dict[DefectStatus, dict[str, Mapped[Any]]] = {
    DefectStatus.OPEN: {
        "has_priority": col(DefectRow.locks_out),
        "timestamp": col(DefectRow.reported_at),
        "id": col(DefectRow.id),
    },
    DefectStatus.RESOLVED: {"timestamp": col(DefectRow.resolved_at), "id": col(DefectRow.id)},
}


async def list_defects(
    database: AsyncSession, member: MemberContext, query: DefectQuery
) -> DefectPage:
    truck = None
    if query.truck_id:
        truck = await get_scoped_row(database, TruckRow, member.org_id, query.truck_id, ["truckId"])

    sort_key = _SORT_KEYS[query.status]
    statement = (
        SELECT_DEFECTS.where(*_build_conditions(member.org_id, query.status, truck))
        .order_by(*(column.desc() for column in sort_key.values()))
        .limit(query.limit + 1)
    )
    if query.cursor:
        cursor = decode_cursor(query.cursor)
        cursor_values = tuple(getattr(cursor, attribute) for attribute in sort_key)
        statement = statement.where(tuple_(*sort_key.values()) < cursor_values)

    rows = await fetch_values(database, statement)
    items = await describe_defects(database, member, rows[: query.limit])
    return DefectPage(
        items=items,
        next_cursor=_build_cursor(items[-1]) if len(rows) > query.limit else None,
        open_count=await count_open_defects(database, member.org_id, truck),
        today=get_today(member.time_zone),
    )


async def count_open_defects(
    database: AsyncSession, org_id: UUID, truck: TruckRow | None = None
) -> int:
    conditions = _build_conditions(org_id, DefectStatus.OPEN, truck)
    statement = select(func.count()).select_from(DefectRow).join(TruckRow).where(*conditions)
    return (await database.exec(statement)).one()


def _build_conditions(
    org_id: UUID, status: DefectStatus, truck: TruckRow | None
) -> list[ColumnElement[bool]]:
    is_open = status is DefectStatus.OPEN
    conditions = [col(DefectRow.org_id) == org_id, IS_OPEN_DEFECT if is_open else ~IS_OPEN_DEFECT]
    if truck:
        concerns_truck = col(DefectRow.truck_id) == truck.id
        if is_open:
            # Includes the lock-outs that the truck inherits from a deleted truck with its module.
            concerns_truck |= IS_LOCKOUT & (col(TruckRow.nfc_module_id) == truck.nfc_module_id)
        conditions.append(concerns_truck)
    return conditions


def _build_cursor(defect: Values) -> str:
    timestamp = defect["resolved_at"] or defect["reported_at"]
    cursor = Cursor(has_priority=defect["locks_out"], timestamp=timestamp, id=defect["id"])
    return encode_cursor(cursor)
