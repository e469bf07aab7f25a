"""Loads defects together with everything that their screens show."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import aliased
from sqlmodel import col, func, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from prelift.auth.identity import MemberContext
from prelift.check_sessions.attachments import AttachmentIndex
from prelift.check_sessions.queries import list_photos
from prelift.core.enums import DefectStatus
from prelift.core.errors import NotFoundError
from prelift.core.time import convert_to_local
from prelift.defects.schemas import MAX_RELATED_DEFECTS, Defect, DefectReport, DefectSummary
from prelift.members.schemas import UserSummary
from prelift.models import IS_OPEN_DEFECT, AnswerRow, DefectRow, TruckRow, UserRow
from prelift.trucks.lockout import load_lockouts
from prelift.trucks.schemas import TruckSummary

_Resolver = aliased(UserRow)

SELECT_DEFECT_RECORDS = (
    Select[DefectRow, AnswerRow, TruckRow, UserRow, UserRow | None](
        DefectRow, AnswerRow, TruckRow, UserRow, _Resolver
    )
    .select_from(DefectRow)
    .join(AnswerRow)
    .join(TruckRow, col(TruckRow.id) == DefectRow.truck_id)
    .join(UserRow, col(UserRow.id) == DefectRow.driver_id)
    .outerjoin(_Resolver, col(_Resolver.id) == DefectRow.resolved_by_id)
)


class DefectRecord(NamedTuple):
    """One result row of SELECT_DEFECT_RECORDS."""

    defect: DefectRow
    answer: AnswerRow
    truck: TruckRow
    driver: UserRow
    resolver: UserRow | None

    @property
    def status_key(self) -> str:
        """The status in mail and exports, which name an open lock-out as such."""
        is_lockout = self.defect.locks_out and self.defect.status is DefectStatus.OPEN
        return "lockout" if is_lockout else self.defect.status


async def get_defect(database: AsyncSession, member: MemberContext, defect_id: UUID) -> Defect:
    statement = SELECT_DEFECT_RECORDS.where(
        DefectRow.org_id == member.org_id, DefectRow.id == defect_id
    )
    row = (await database.exec(statement)).first()
    if row is None:
        raise NotFoundError(f"Defect {defect_id} does not exist")
    [defect] = await describe_defects(database, member, [DefectRecord(*row)])
    return defect


async def list_session_records(
    database: AsyncSession, session_ids: Collection[UUID]
) -> list[DefectRecord]:
    """List the defects of the given checks: lock-outs first, then in the order reported."""
    rows = await database.exec(
        SELECT_DEFECT_RECORDS.where(col(DefectRow.session_id).in_(session_ids)).order_by(
            col(DefectRow.locks_out).desc(), col(DefectRow.reported_at), col(DefectRow.id)
        )
    )
    return [DefectRecord(*row) for row in rows]


async def load_session_defects(
    database: AsyncSession, session_id: UUID, time_zone: ZoneInfo
) -> dict[UUID, DefectSummary]:
    """Map question ids to the defects that one check reported."""
    records = await list_session_records(database, [session_id])
    return {record.defect.question_id: _build_summary(record, time_zone) for record in records}


async def describe_defects(
    database: AsyncSession, member: MemberContext, records: Sequence[DefectRecord]
) -> list[Defect]:
    related_records = await _load_related_records(database, records)
    session_ids = {record.defect.session_id for record in (*records, *related_records)}
    attachments = AttachmentIndex(await list_photos(database, session_ids))
    lockouts = await load_lockouts(database, member.org_id)

    open_reports = defaultdict(list)
    for record in related_records:
        report = _build_report(record, attachments, member.time_zone)
        open_reports[record.truck.id, record.defect.question_id].append(report)

    def describe_defect(record: DefectRecord) -> Defect:
        defect, truck = record.defect, record.truck
        reports = [] if defect.resolved_at else open_reports[truck.id, defect.question_id]
        other_reports = [report for report in reports if report.id != defect.id]
        lockout_defect_ids = [lockout.id for lockout in lockouts[truck.nfc_module_id]]
        summary = _build_summary(record, member.time_zone)
        own_report = _build_report(record, attachments, member.time_zone)
        return Defect(
            **(vars(summary) | vars(own_report)),
            org_id=defect.org_id,
            truck_id=truck.id,
            truck=TruckSummary.model_validate(truck),
            question_id=defect.question_id,
            category=defect.category,
            texts=defect.texts,
            answer=record.answer.value,
            related_defects=other_reports[:MAX_RELATED_DEFECTS],
            truck_locked_out=bool(lockout_defect_ids),
            lockout_defect_ids=lockout_defect_ids,
        )

    return [describe_defect(record) for record in records]


async def _load_related_records(
    database: AsyncSession, records: Sequence[DefectRecord]
) -> list[DefectRecord]:
    """Load the newest open reports of each truck and question that is open in `records`."""
    open_ids = [record.defect.id for record in records if record.defect.status is DefectStatus.OPEN]
    if not open_ids:
        return []

    group_columns = (col(DefectRow.truck_id), col(DefectRow.question_id))
    group_keys = select(*group_columns).where(col(DefectRow.id).in_(open_ids)).correlate(None)
    group_size = func.count().over(partition_by=group_columns)
    row_number = func.row_number().over(
        partition_by=group_columns, order_by=col(DefectRow.reported_at).desc()
    )
    ranked = (
        select(col(DefectRow.id), row_number.label("row_number"), group_size.label("group_size"))
        .where(IS_OPEN_DEFECT, tuple_(*group_columns).in_(group_keys))
        .subquery()
    )
    rows = await database.exec(
        SELECT_DEFECT_RECORDS.join(ranked, ranked.c.id == DefectRow.id)
        # A defect is not related to itself, which adds one to both bounds.
        .where(ranked.c.group_size > 1, ranked.c.row_number <= MAX_RELATED_DEFECTS + 1)
        .order_by(ranked.c.row_number)
    )
    return [DefectRecord(*row) for row in rows]


def _build_summary(record: DefectRecord, time_zone: ZoneInfo) -> DefectSummary:
    resolved_at = record.defect.resolved_at
    return DefectSummary(
        id=record.defect.id,
        status=record.defect.status,
        locks_out=record.defect.locks_out,
        resolved_by=UserSummary.model_validate(record.resolver) if record.resolver else None,
        resolved_note=record.defect.resolved_note,
        resolved_at=resolved_at,
        resolved_at_local=convert_to_local(resolved_at, time_zone) if resolved_at else None,
    )


def _build_report(
    record: DefectRecord, attachments: AttachmentIndex, time_zone: ZoneInfo
) -> DefectReport:
    defect = record.defect
    return DefectReport(
        id=defect.id,
        session_id=defect.session_id,
        driver=UserSummary.model_validate(record.driver),
        reported_at=defect.reported_at,
        reported_at_local=convert_to_local(defect.reported_at, time_zone),
        notes=attachments.get_notes(record.answer),
        photos=attachments.get_photos(defect.session_id, defect.question_id),
    )
