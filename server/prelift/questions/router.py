from fastapi import APIRouter

from prelift.auth.dependencies import CurrentManager
from prelift.core.database import Database
from prelift.core.parameters import PathId
from prelift.live.publishing import publish_to_managers
from prelift.live.schemas import CATALOGUE_CHANGED
from prelift.questions import service
from prelift.questions.schemas import Question, QuestionCreate, QuestionList, QuestionUpdate

router = APIRouter(prefix="/questions", tags=["questions"])


@router.get("")
async def list_questions(manager: CurrentManager, database: Database) -> QuestionList:
    """List the whole catalogue, archived questions included, oldest first."""
    return QuestionList(items=await service.list_questions(database, manager.org_id))


@router.post("", status_code=201)
async def create_question(
    body: QuestionCreate, manager: CurrentManager, database: Database
) -> Question:
    question = await service.create_question(database, manager.org_id, body)
    await publish_to_managers(database, manager.org_id, CATALOGUE_CHANGED)
    await database.commit()
    return question


@router.get("/{id}")
async def get_question(
    question_id: PathId, manager: CurrentManager, database: Database
) -> Question:
    return await service.get_question(database, manager.org_id, question_id)


@router.patch("/{id}")
async def update_question(
    question_id: PathId, body: QuestionUpdate, manager: CurrentManager, database: Database
) -> Question:
    """Edit, archive or restore a question. Drivers see an edit after the next publish."""
    question = await service.update_question(database, manager.org_id, question_id, body)
    await publish_to_managers(database, manager.org_id, CATALOGUE_CHANGED)
    await database.commit()
    return question


@router.delete("/{id}", status_code=204)
async def delete_question(question_id: PathId, manager: CurrentManager, database: Database) -> None:
    """Delete a question and remove it from drafts. A used one gets 409 `question_in_use`."""
    await service.delete_question(database, manager.org_id, question_id)
    await publish_to_managers(database, manager.org_id, CATALOGUE_CHANGED)
    await database.commit()
