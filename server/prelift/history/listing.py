"""The paged check history."""

from collections.abc import Collection
from functools import lru_cache
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, Executable, Integer, Uuid, bindparam, select, tuple_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.queries import build_visibility_condition
from prelift.core.database import TIMESTAMP, Values, fetch_values, select_timestamp
from prelift.core.enums import SessionState
from prelift.core.pagination import Cursor, decode_cursor, encode_cursor
from prelift.core.time import convert_to_local, get_day_end, get_day_start, get_today
from prelift.history.filter_ids import require_filter_ids
from prelift.history.schemas import HistoryFilter, HistoryPage, HistoryQuery
from prelift.models import CheckSessionRow, TruckRow, UserRow
from prelift.trucks.queries import build_truck_summary

VERY_FAST_SECONDS_PER_ANSWER = 2

SELECT_HISTORY = (
    select(
        col(CheckSessionRow.id),
        col(CheckSessionRow.state),
        col(CheckSessionRow.unlock_confirmed),
        select_timestamp(col(CheckSessionRow.started_at)),
        select_timestamp(col(CheckSessionRow.finished_at)),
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

_FINISHED_AT = col(CheckSessionRow.finished_at)
_CURSOR = tuple_(bindparam("cursor_time", type_=TIMESTAMP), bindparam("cursor_id", type_=Uuid))
# Each condition applies when its parameter has a value.
_CONDITIONS_BY_PARAMETER = {
    "truck_id": col(CheckSessionRow.truck_id) == bindparam("truck_id"),
    "driver_id": col(CheckSessionRow.driver_id) == bindparam("driver_id"),
    "state": col(CheckSessionRow.state) == bindparam("state"),
    "start": bindparam("start") <= _FINISHED_AT,
    "end": bindparam("end") > _FINISHED_AT,
    "cursor_id": tuple_(_FINISHED_AT, col(CheckSessionRow.id)) < _CURSOR,
}


async def list_history(
    database: AsyncSession, member: MemberContext, query: HistoryQuery
) -> HistoryPage:
    cursor = decode_cursor(query.cursor) if query.cursor else None
    parameters = build_parameters(query, cursor, member.time_zone)
    statement = _build_page_statement(member, tuple(parameters))
    rows = await fetch_values(database, statement, **parameters, limit=query.limit + 1)
    # Any row proves that the ids exist.
    if not rows:
        await require_filter_ids(database, member.org_id, query)
    items = [build_history_item(row, member.time_zone) for row in rows[: query.limit]]
    return HistoryPage(
        items=items,
        next_cursor=encode_cursor(build_cursor(items[-1])) if len(rows) > query.limit else None,
        today=get_today(member.time_zone),
    )


# Building the statement and its cache key costs as much as ten rows.
@lru_cache(maxsize=1000)
def _build_page_statement(member: MemberContext, parameter_names: tuple[str, ...]) -> Executable:
    conditions = build_conditions(member, parameter_names)
    return SELECT_HISTORY.where(*conditions).limit(bindparam("limit", type_=Integer))


def build_cursor(row: Values) -> Cursor:
    return Cursor(timestamp=row["finished_at"], id=row["id"])


def build_parameters(filters: HistoryFilter, cursor: Cursor | None, time_zone: ZoneInfo) -> Values:
    """Return the parameters that select the checks after `cursor` that match `filters`."""
    parameters = {
        "truck_id": filters.truck_id,
        "driver_id": filters.driver_id,
        "state": filters.state,
        "start": filters.start_date and get_day_start(filters.start_date, time_zone),
        "end": filters.end_date and get_day_end(filters.end_date, time_zone),
        "cursor_time": cursor and cursor.timestamp,
        "cursor_id": cursor and cursor.id,
    }
    return {name: value for name, value in parameters.items() if value is not None}


def build_conditions(
    member: MemberContext, parameter_names: Collection[str]
) -> list[ColumnElement[bool]]:
    """Return the conditions for a result of build_parameters, limited to what `member` may see."""
    filters = [
        condition for name, condition in _CONDITIONS_BY_PARAMETER.items() if name in parameter_names
    ]
    return [build_visibility_condition(member), *filters]


def build_history_item(row: Values, time_zone: ZoneInfo) -> Values:
    """Complete a row of SELECT_HISTORY to the values of a HistoryItem."""
    duration_seconds = (row["finished_at"] - row["started_at"]).total_seconds()
    is_fast = 0 <= duration_seconds < VERY_FAST_SECONDS_PER_ANSWER * row["answer_count"]
    return row | {
        "truck": build_truck_summary(row),
        "driver": {"id": row["driver_id"], "display_name": row["display_name"]},
        "finished_at_local": convert_to_local(row["finished_at"], time_zone),
        "duration_seconds": int(duration_seconds) if duration_seconds >= 0 else None,
        "very_fast": is_fast and row["state"] is SessionState.PASSED,
    }
