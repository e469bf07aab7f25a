from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.accounts.service import get_language
from prelift.auth.identity import MemberContext
from prelift.checklists.queries import get_checklist
from prelift.checklists.schemas import ChecklistCreate
from prelift.checklists.service import create_checklist
from prelift.core.enums import Intensity
from prelift.core.errors import ConflictError, ErrorCode
from prelift.models import QuestionRow
from prelift.organisations.limits import require_capacity
from prelift.organisations.scope import lock_organisation
from prelift.starter_checklists.catalogue import STARTER_CHECKLISTS, STARTER_QUESTIONS
from prelift.starter_checklists.schemas import (
    StarterChecklist,
    StarterChecklistKey,
    StarterImport,
    StarterImportResult,
)


async def list_starter_checklists(database: AsyncSession, user_id: UUID) -> list[StarterChecklist]:
    language = await get_language(database, user_id)
    return [
        StarterChecklist(
            key=key, name=starter.names[language], question_count=len(starter.question_keys)
        )
        for key, starter in STARTER_CHECKLISTS.items()
    ]


async def import_starter_checklist(
    database: AsyncSession, manager: MemberContext, key: StarterChecklistKey, request: StarterImport
) -> StarterImportResult:
    starter = STARTER_CHECKLISTS[key]
    await lock_organisation(database, manager.org_id)
    questions = await _import_questions(database, manager.org_id, starter.question_keys)
    question_ids = [question.id for question in questions if not question.archived]
    if not question_ids:
        raise ConflictError(ErrorCode.QUESTION_ARCHIVED, f"Every question of {key} is archived")

    draft = ChecklistCreate(
        id=request.id,
        name=starter.names[await get_language(database, manager.user_id)],
        area="",
        intensity=Intensity.NORMAL,
        question_ids=question_ids,
    )
    checklist_id = await create_checklist(database, manager.org_id, draft)
    return StarterImportResult(
        checklist=await get_checklist(database, manager, checklist_id),
        archived_question_ids=[question.id for question in questions if question.archived],
    )


async def _import_questions(
    database: AsyncSession, org_id: UUID, keys: Sequence[str]
) -> list[QuestionRow]:
    """Return the organisation's question for each of `keys`, and create those that it lacks."""
    rows = await database.exec(
        select(QuestionRow).where(
            QuestionRow.org_id == org_id, col(QuestionRow.starter_key).in_(keys)
        )
    )
    questions = {row.starter_key: row for row in rows}
    for key in keys:
        if key not in questions:
            await require_capacity(database, QuestionRow, org_id)
            values = STARTER_QUESTIONS[key].model_dump()
            questions[key] = QuestionRow(**values, org_id=org_id, starter_key=key)
            database.add(questions[key])
    return [questions[key] for key in keys]
