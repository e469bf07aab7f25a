from collections import defaultdict
from uuid import UUID

from sqlmodel import col, func, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.checklists.snapshots import IS_CURRENT_SNAPSHOT
from prelift.core.enums import ChecklistStatus
from prelift.core.errors import ConflictError, ErrorCode
from prelift.core.time import get_current_time
from prelift.models import ChecklistRow, QuestionRow, SnapshotRow
from prelift.organisations.limits import require_capacity
from prelift.organisations.scope import get_scoped_row, is_already_created, lock_organisation
from prelift.questions.schemas import ChecklistReference, Question, QuestionCreate, QuestionUpdate


async def list_questions(database: AsyncSession, org_id: UUID) -> list[Question]:
    usage = await _load_usage(database, org_id)
    rows = await database.exec(
        select(QuestionRow)
        .where(QuestionRow.org_id == org_id)
        .order_by(col(QuestionRow.created_at), col(QuestionRow.id))
    )
    return [Question(**row.model_dump(), used_by=usage[row.id]) for row in rows]


async def get_question(database: AsyncSession, org_id: UUID, question_id: UUID) -> Question:
    row = await get_scoped_row(database, QuestionRow, org_id, question_id)
    usage = await _load_usage(database, org_id)
    return Question(**row.model_dump(), used_by=usage[row.id])


async def create_question(
    database: AsyncSession, org_id: UUID, request: QuestionCreate
) -> Question:
    await lock_organisation(database, org_id)
    if await is_already_created(database, QuestionRow, org_id, request.id):
        return await get_question(database, org_id, request.id)
    await require_capacity(database, QuestionRow, org_id)
    row = QuestionRow(**request.model_dump(), id=request.id, org_id=org_id)
    database.add(row)
    return Question(**row.model_dump(), used_by=[])


async def update_question(
    database: AsyncSession, org_id: UUID, question_id: UUID, changes: QuestionUpdate
) -> Question:
    await lock_organisation(database, org_id)
    row = await get_scoped_row(database, QuestionRow, org_id, question_id)
    row.sqlmodel_update(changes.model_dump(exclude_none=True))
    row.updated_at = get_current_time()
    return await get_question(database, org_id, question_id)


async def delete_question(database: AsyncSession, org_id: UUID, question_id: UUID) -> None:
    await lock_organisation(database, org_id)
    row = await get_scoped_row(database, QuestionRow, org_id, question_id)
    usage = await _load_usage(database, org_id)
    if usage[question_id]:
        names = ", ".join(checklist.name for checklist in usage[question_id])
        raise ConflictError(
            ErrorCode.QUESTION_IN_USE, f"Published checklists use the question: {names}"
        )

    await database.delete(row)
    await database.exec(
        update(ChecklistRow)
        .where(col(ChecklistRow.org_id) == org_id)
        .values(question_ids=func.array_remove(ChecklistRow.question_ids, question_id))
    )


async def _load_usage(
    database: AsyncSession, org_id: UUID
) -> defaultdict[UUID, list[ChecklistReference]]:
    """Map each question id to the published checklists whose current snapshot holds it."""
    published_checklists = await database.exec(
        select(ChecklistRow, SnapshotRow)
        .join(SnapshotRow, IS_CURRENT_SNAPSHOT)
        .where(ChecklistRow.org_id == org_id, ChecklistRow.status == ChecklistStatus.PUBLISHED)
        .order_by(ChecklistRow.name)
    )
    usage = defaultdict(list)
    for checklist, snapshot in published_checklists:
        reference = ChecklistReference.model_validate(checklist)
        for question in snapshot.questions:
            usage[UUID(question["id"])].append(reference)
    return usage
