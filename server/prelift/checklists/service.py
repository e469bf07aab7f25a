from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.checklists.queries import load_questions, require_published_checklist
from prelift.checklists.schemas import ChecklistCreate, ChecklistDuplicate, ChecklistUpdate
from prelift.checklists.snapshots import build_snapshot_content
from prelift.core.enums import ChecklistStatus
from prelift.core.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from prelift.core.time import get_current_time
from prelift.models import ChecklistRow, SnapshotRow, TruckRow
from prelift.organisations.limits import require_capacity
from prelift.organisations.scope import get_scoped_row, is_already_created, lock_organisation


async def create_checklist(database: AsyncSession, org_id: UUID, request: ChecklistCreate) -> UUID:
    await lock_organisation(database, org_id)
    if await is_already_created(database, ChecklistRow, org_id, request.id):
        return request.id
    await require_capacity(database, ChecklistRow, org_id)
    await _require_selectable_questions(database, org_id, request.question_ids)
    checklist = ChecklistRow(**request.model_dump(), id=request.id, org_id=org_id)
    database.add(checklist)
    return checklist.id


async def update_checklist(
    database: AsyncSession, org_id: UUID, checklist_id: UUID, changes: ChecklistUpdate
) -> None:
    await lock_organisation(database, org_id)
    checklist = await get_scoped_row(database, ChecklistRow, org_id, checklist_id)
    # A question that was archived after it was selected may stay.
    added_ids = set(changes.question_ids or ()) - set(checklist.question_ids)
    await _require_selectable_questions(database, org_id, added_ids)
    checklist.sqlmodel_update(changes.model_dump(exclude_none=True))


async def duplicate_checklist(
    database: AsyncSession, org_id: UUID, checklist_id: UUID, request: ChecklistDuplicate
) -> UUID:
    await lock_organisation(database, org_id)
    original = await get_scoped_row(database, ChecklistRow, org_id, checklist_id)
    if await is_already_created(database, ChecklistRow, org_id, request.id):
        return request.id
    await require_capacity(database, ChecklistRow, org_id)
    duplicate = ChecklistRow(
        id=request.id,
        org_id=org_id,
        name=request.name or original.name,
        area=original.area,
        intensity=original.intensity,
        question_ids=original.question_ids,
    )
    database.add(duplicate)
    return duplicate.id


async def delete_draft(database: AsyncSession, org_id: UUID, checklist_id: UUID) -> None:
    await lock_organisation(database, org_id)
    checklist = await get_scoped_row(database, ChecklistRow, org_id, checklist_id)
    if checklist.status is not ChecklistStatus.DRAFT:
        raise ConflictError(ErrorCode.CHECKLIST_NOT_DRAFT, "Only a draft can be deleted")
    await database.delete(checklist)


async def publish_checklist(database: AsyncSession, org_id: UUID, checklist_id: UUID) -> None:
    organisation = await lock_organisation(database, org_id)
    checklist = await get_scoped_row(database, ChecklistRow, org_id, checklist_id)
    if not checklist.question_ids:
        raise ConflictError(ErrorCode.CHECKLIST_EMPTY, "questionIds is empty", ["questionIds"])

    questions_by_id = await load_questions(database, org_id, checklist.question_ids)
    checklist.status = ChecklistStatus.PUBLISHED
    checklist.version += 1
    checklist.published_at = get_current_time()
    database.add(
        SnapshotRow(
            **build_snapshot_content(checklist, questions_by_id, organisation.languages),
            checklist_id=checklist.id,
            version=checklist.version,
            published_at=checklist.published_at,
        )
    )


async def withdraw_checklist(
    database: AsyncSession, org_id: UUID, checklist_id: UUID, replacement_id: UUID | None
) -> None:
    await lock_organisation(database, org_id)
    checklist = await get_scoped_row(database, ChecklistRow, org_id, checklist_id)
    if checklist.status is ChecklistStatus.DRAFT:
        raise ConflictError(ErrorCode.CHECKLIST_NOT_PUBLISHED, "A draft cannot be withdrawn")

    if replacement_id:
        field = "replacementChecklistId"
        if replacement_id == checklist_id:
            raise InvalidInputError(f"{field} is the checklist being withdrawn", [field])
        await require_published_checklist(database, org_id, replacement_id, field)
        await database.exec(
            update(TruckRow)
            .where(col(TruckRow.checklist_id) == checklist_id)
            .values(checklist_id=replacement_id)
        )
    checklist.status = ChecklistStatus.WITHDRAWN


async def _require_selectable_questions(
    database: AsyncSession, org_id: UUID, question_ids: Collection[UUID]
) -> None:
    questions_by_id = await load_questions(database, org_id, question_ids)
    for question_id in question_ids:
        if question_id not in questions_by_id:
            raise NotFoundError(f"Question {question_id} does not exist", ["questionIds"])
        if questions_by_id[question_id].archived:
            raise ConflictError(
                ErrorCode.QUESTION_ARCHIVED, f"Question {question_id} is archived", ["questionIds"]
            )
