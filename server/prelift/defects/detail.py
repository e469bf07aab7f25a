"""Describes defects with everything that their screens show."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, Executable, Select, Uuid, any_, bindparam
from sqlmodel import col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.core.database import Values, fetch_values, select_timestamp
from prelift.core.enums import DefectStatus
from prelift.core.errors import NotFoundError
from prelift.core.time import convert_to_local
from prelift.defects.attachments import ANSWER_PHOTOS, collect_notes
from prelift.defects.queries import SELECT_DEFECT_RECORDS, Resolver
from prelift.defects.schemas import MAX_RELATED_DEFECTS, Defect, DefectReport, DefectSummary
from prelift.models import IS_OPEN_DEFECT, AnswerRow, DefectRow, TruckRow, UserRow
from prelift.trucks.lockout import load_lockouts
from prelift.trucks.queries import build_truck_summary

_SELECT_REPORTS: Select[*tuple[Any, ...]] = SELECT_DEFECT_RECORDS.with_only_columns(
    col(DefectRow.id),
    col(DefectRow.session_id),
    col(DefectRow.truck_id),
    col(DefectRow.question_id),
    select_timestamp(col(DefectRow.reported_at)),
    col(DefectRow.driver_id),
    col(UserRow.display_name).label("driver_name"),
    col(AnswerRow.note),
    ANSWER_PHOTOS,
)

SELECT_DEFECTS = _SELECT_REPORTS.add_columns(
    col(DefectRow.category),
    col(DefectRow.texts),
    col(DefectRow.locks_out),
    select_timestamp(col(DefectRow.resolved_at)),
    col(DefectRow.resolved_note),
    col(DefectRow.resolved_by_id),
    col(Resolver.display_name).label("resolver_name"),
    col(AnswerRow.value).label("answer"),
    col(TruckRow.fleet_number),
    col(TruckRow.model),
    col(TruckRow.deleted),
    col(TruckRow.nfc_module_id),
)


def _select_related_reports() -> Executable:
    """Select the newest open reports of each truck and question that `defect_ids` concern."""
    group_columns = (col(DefectRow.truck_id), col(DefectRow.question_id))
    is_given = col(DefectRow.id) == any_(bindparam("defect_ids", type_=ARRAY(Uuid)))
    group_keys = select(*group_columns).where(is_given).correlate(None)
    group_size = func.count().over(partition_by=group_columns)
    row_number = func.row_number().over(
        partition_by=group_columns, order_by=col(DefectRow.reported_at).desc()
    )
    ranked = (
        select(col(DefectRow.id), row_number.label("row_number"), group_size.label("group_size"))
        .where(IS_OPEN_DEFECT, tuple_(*group_columns).in_(group_keys))
        .subquery()
    )
    return (
        _SELECT_REPORTS.join(ranked, ranked.c.id == DefectRow.id)
        # A defect is not related to itself, which adds one to both bounds.
        .where(ranked.c.group_size > 1, ranked.c.row_number <= MAX_RELATED_DEFECTS + 1)
        .order_by(ranked.c.row_number)
    )


_SELECT_RELATED_REPORTS = _select_related_reports()
_SELECT_SESSION_DEFECTS = SELECT_DEFECTS.where(col(DefectRow.session_id) == bindparam("session_id"))


async def get_defect(database: AsyncSession, member: MemberContext, defect_id: UUID) -> Defect:
    statement = SELECT_DEFECTS.where(
        col(DefectRow.org_id) == member.org_id, col(DefectRow.id) == defect_id
    )
    rows = await fetch_values(database, statement)
    if not rows:
        raise NotFoundError(f"Defect {defect_id} does not exist")
    [defect] = await describe_defects(database, member, rows)
    return Defect.model_validate(defect)


async def load_session_defects(
    database: AsyncSession, session_id: UUID, time_zone: ZoneInfo
) -> dict[UUID, DefectSummary]:
    """Map question ids to the defects that one check reported."""
    rows = await fetch_values(database, _SELECT_SESSION_DEFECTS, session_id=session_id)
    return {
        row["question_id"]: DefectSummary(**row, **_describe_resolution(row, time_zone))
        for row in rows
    }


async def describe_defects(
    database: AsyncSession, member: MemberContext, rows: Sequence[Values]
) -> list[Values]:
    """Complete rows of SELECT_DEFECTS to the values of a Defect each."""
    related_reports = await _load_related_reports(database, rows, member.time_zone)
    lockouts = await load_lockouts(database, member.org_id)
    lockout_ids = {module_id: [row.id for row in lockouts[module_id]] for module_id in lockouts}

    def describe_defect(row: Values) -> Values:
        lockout_defect_ids = lockout_ids.get(row["nfc_module_id"], [])
        return {
            **row,
            **_describe_report(row, member.time_zone),
            **_describe_resolution(row, member.time_zone),
            "org_id": member.org_id,
            "truck": build_truck_summary(row),
            "related_defects": related_reports.get(row["id"], []),
            "truck_locked_out": bool(lockout_defect_ids),
            "lockout_defect_ids": lockout_defect_ids,
        }

    return [describe_defect(row) for row in rows]


async def _load_related_reports(
    database: AsyncSession, rows: Sequence[Values], time_zone: ZoneInfo
) -> dict[UUID, list[DefectReport]]:
    """Map each open defect in `rows` to the other open reports of its truck and question."""
    group_keys = {
        row["id"]: (row["truck_id"], row["question_id"]) for row in rows if not row["resolved_at"]
    }
    if not group_keys:
        return {}

    groups = defaultdict(list)
    for row in await fetch_values(database, _SELECT_RELATED_REPORTS, defect_ids=list(group_keys)):
        # Validated here, and not again for each defect that lists it.
        report = DefectReport(**row, **_describe_report(row, time_zone))
        groups[row["truck_id"], row["question_id"]].append(report)

    related_reports = {}
    for defect_id, group_key in group_keys.items():
        other_reports = [report for report in groups[group_key] if report.id != defect_id]
        related_reports[defect_id] = other_reports[:MAX_RELATED_DEFECTS]
    return related_reports


def _describe_report(row: Values, time_zone: ZoneInfo) -> Values:
    """Return the values of a DefectReport that are not columns of `row`."""
    return {
        "driver": {"id": row["driver_id"], "display_name": row["driver_name"]},
        "reported_at_local": convert_to_local(row["reported_at"], time_zone),
        "notes": collect_notes(row["note"], row["photos"]),
    }


def _describe_resolution(row: Values, time_zone: ZoneInfo) -> Values:
    """Return the values of a DefectSummary that are not columns of `row`."""
    if not row["resolved_at"]:
        return {"status": DefectStatus.OPEN, "resolved_by": None, "resolved_at_local": None}
    return {
        "status": DefectStatus.RESOLVED,
        "resolved_by": {"id": row["resolved_by_id"], "display_name": row["resolver_name"]},
        "resolved_at_local": convert_to_local(row["resolved_at"], time_zone),
    }
