"""The paged check history."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.queries import build_visibility_condition
from prelift.core.database import Values, fetch_values
from prelift.core.enums import SessionState
from prelift.core.pagination import Cursor, decode_cursor, encode_cursor
from prelift.core.time import convert_to_local, get_day_end, get_day_start, get_today
from prelift.history.schemas import HistoryFilter, HistoryPage, HistoryQuery
from prelift.members.queries import get_user_summary
from prelift.models import CheckSessionRow, TruckRow, UserRow
from prelift.trucks.queries import get_truck_summary

VERY_FAST_SECONDS_PER_ANSWER = 2

SELECT_HISTORY = (
    select(
        col(CheckSessionRow.id),
        col(CheckSessionRow.state),
        col(CheckSessionRow.unlock_confirmed),
        col(CheckSessionRow.started_at),
        col(CheckSessionRow.finished_at),
        col(CheckSessionRow.answer_count),
        col(CheckSessionRow.defect_count),
        col(CheckSessionRow.photo_count),
        col(CheckSessionRow.truck_id),
        col(TruckRow.fleet_number),
        col(TruckRow.model),
        col(TruckRow.deleted),
        col(CheckSessionRow.driver_id),
        col(UserRow.display_name),
    )
    .join(TruckRow, col(TruckRow.id) == CheckSessionRow.truck_id)
    .join(UserRow, col(UserRow.id) == CheckSessionRow.driver_id)
    .order_by(col(CheckSessionRow.finished_at).desc(), col(CheckSessionRow.id).desc())
)


async def list_history(
    database: AsyncSession, member: MemberContext, query: HistoryQuery
) -> HistoryPage:
    conditions = build_filter_conditions(member, query)
    if query.cursor:
        cursor = decode_cursor(query.cursor)
        conditions.append(build_keyset_condition(cursor.timestamp, cursor.id))

    rows = await fetch_values(database, SELECT_HISTORY.where(*conditions).limit(query.limit + 1))
    items = [build_history_item(row, member.time_zone) for row in rows[: query.limit]]

    next_cursor = None
    if len(rows) > query.limit:
        next_cursor = encode_cursor(Cursor(timestamp=items[-1]["finished_at"], id=items[-1]["id"]))
    return HistoryPage(items=items, next_cursor=next_cursor, today=get_today(member.time_zone))


def build_keyset_condition(finished_at: datetime, session_id: UUID) -> ColumnElement[bool]:
    """Match the checks that SELECT_HISTORY lists after the given one."""
    sort_key = tuple_(col(CheckSessionRow.finished_at), col(CheckSessionRow.id))
    return sort_key < (finished_at, session_id)


def build_filter_conditions(
    member: MemberContext, filters: HistoryFilter
) -> list[ColumnElement[bool]]:
    finished_at = col(CheckSessionRow.finished_at)
    conditions = [build_visibility_condition(member)]
    if filters.truck_id:
        conditions.append(col(CheckSessionRow.truck_id) == filters.truck_id)
    if filters.driver_id:
        conditions.append(col(CheckSessionRow.driver_id) == filters.driver_id)
    if filters.state:
        conditions.append(col(CheckSessionRow.state) == filters.state)
    if filters.start_date:
        conditions.append(finished_at >= get_day_start(filters.start_date, member.time_zone))
    if filters.end_date:
        conditions.append(finished_at < get_day_end(filters.end_date, member.time_zone))
    return conditions


def build_history_item(row: Values, time_zone: ZoneInfo) -> Values:
    """Complete a row of SELECT_HISTORY to the values of a HistoryItem."""
    duration_seconds = (row["finished_at"] - row["started_at"]).total_seconds()
    is_fast = 0 <= duration_seconds < VERY_FAST_SECONDS_PER_ANSWER * row["answer_count"]
    return row | {
        "truck": get_truck_summary(
            row["truck_id"], row["fleet_number"], row["model"], row["deleted"]
        ),
        "driver": get_user_summary(row["driver_id"], row["display_name"]),
        "finished_at_local": convert_to_local(row["finished_at"], time_zone),
        "duration_seconds": int(duration_seconds) if duration_seconds >= 0 else None,
        "very_fast": is_fast and row["state"] is SessionState.PASSED,
    }
