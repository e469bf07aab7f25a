"""Refuses a filter that names a truck or driver outside the organisation."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.core.database import fetch_values
from prelift.core.errors import NotFoundError
from prelift.history.schemas import HistoryFilter
from prelift.models import MemberRow, TruckRow

_SELECT_EXISTENCE = select(
    exists()
    .where(col(TruckRow.org_id) == bindparam("org_id"), col(TruckRow.id) == bindparam("truckId"))
    .label("truckId"),
    exists()
    .where(
        col(MemberRow.org_id) == bindparam("org_id"),
        col(MemberRow.user_id) == bindparam("driverId"),
    )
    .label("driverId"),
)


async def require_filter_ids(database: AsyncSession, org_id: UUID, filters: HistoryFilter) -> None:
    ids = {"truckId": filters.truck_id, "driverId": filters.driver_id}
    if not any(ids.values()):
        return
    [existence] = await fetch_values(database, _SELECT_EXISTENCE, org_id=org_id, **ids)
    for field, record_id in ids.items():
        if record_id and not existence[field]:
            raise NotFoundError(f"{field} {record_id} is not in the organisation", [field])
