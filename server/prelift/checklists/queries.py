from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.checklists.schemas import Checklist
from prelift.checklists.snapshots import IS_CURRENT_SNAPSHOT, build_snapshot_content
from prelift.core.database import Values, fetch_values
from prelift.core.enums import ChecklistStatus
from prelift.core.errors import ConflictError, ErrorCode, NotFoundError
from prelift.core.sorting import get_natural_sort_key
from prelift.core.time import convert_to_local
from prelift.models import ChecklistRow, OrganisationRow, QuestionRow, SnapshotRow, TruckRow
from prelift.organisations.scope import get_scoped_row


async def list_checklists(
    database: AsyncSession, member: MemberContext, *conditions: ColumnElement[bool]
) -> list[Checklist]:
    statement = (
        select(ChecklistRow, SnapshotRow)
        .outerjoin(SnapshotRow, IS_CURRENT_SNAPSHOT)
        .where(ChecklistRow.org_id == member.org_id, *conditions)
        .order_by(col(ChecklistRow.id))
    )
    rows = (await database.exec(statement)).all()
    question_ids = {question_id for row, _ in rows for question_id in row.question_ids}
    questions_by_id = await load_questions(database, member.org_id, question_ids)
    organisation = await database.get_one(OrganisationRow, member.org_id)
    trucks_by_checklist = await _load_assigned_trucks(database, [row.id for row, _ in rows])

    checklists = []
    for row, snapshot in rows:
        content = build_snapshot_content(row, questions_by_id, organisation.languages)
        has_changes = snapshot is not None and snapshot.model_dump(include=set(content)) != content
        trucks = trucks_by_checklist[row.id]
        published_at_local = (
            convert_to_local(row.published_at, member.time_zone) if row.published_at else None
        )
        checklists.append(
            Checklist(
                **row.model_dump(),
                question_count=len(row.question_ids),
                published_at_local=published_at_local,
                has_unpublished_changes=has_changes,
                trucks=trucks,
                truck_count=len(trucks),
            )
        )
    return sorted(checklists, key=lambda checklist: get_natural_sort_key(checklist.name))


async def get_checklist(
    database: AsyncSession, member: MemberContext, checklist_id: UUID
) -> Checklist:
    checklists = await list_checklists(database, member, col(ChecklistRow.id) == checklist_id)
    if not checklists:
        raise NotFoundError(f"Checklist {checklist_id} does not exist")
    return checklists[0]


async def load_questions(
    database: AsyncSession, org_id: UUID, question_ids: Collection[UUID]
) -> dict[UUID, QuestionRow]:
    statement = select(QuestionRow).where(
        QuestionRow.org_id == org_id, col(QuestionRow.id).in_(question_ids)
    )
    return {question.id: question for question in await database.exec(statement)}


async def require_published_checklist(
    database: AsyncSession, org_id: UUID, checklist_id: UUID, field: str
) -> None:
    """Refuse a checklist that no truck may be assigned. `field` names it in the request."""
    checklist = await get_scoped_row(database, ChecklistRow, org_id, checklist_id, [field])
    if checklist.status is ChecklistStatus.WITHDRAWN:
        raise ConflictError(ErrorCode.CHECKLIST_WITHDRAWN, f"{field} is withdrawn", [field])
    if checklist.status is ChecklistStatus.DRAFT:
        raise ConflictError(ErrorCode.CHECKLIST_NOT_PUBLISHED, f"{field} is a draft", [field])


async def _load_assigned_trucks(
    database: AsyncSession, checklist_ids: Collection[UUID]
) -> defaultdict[UUID, list[Values]]:
    statement = select(TruckRow).where(
        col(TruckRow.checklist_id).in_(checklist_ids), ~col(TruckRow.deleted)
    )
    rows = await fetch_values(database, statement)
    trucks = defaultdict(list)
    for row in sorted(rows, key=lambda row: get_natural_sort_key(row["fleet_number"])):
        trucks[row["checklist_id"]].append(row)
    return trucks
