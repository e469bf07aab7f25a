"""Stores a check that the server has not seen. This is the hot path: it only inserts."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.pass_rule import find_not_ok_questions
from prelift.check_sessions.schemas import PhotoDeclaration, SessionReceipt, SessionUpload
from prelift.check_sessions.validation import evaluate_upload
from prelift.core.database import insert_rows, translate_violations
from prelift.core.enums import NotOkAction, SessionState
from prelift.core.errors import ConflictError, ErrorCode, NotFoundError
from prelift.core.settings import Settings
from prelift.core.time import get_current_time
from prelift.defect_mail.outbox import queue_defect_mail
from prelift.live.publishing import publish_to_managers, publish_to_members
from prelift.live.schemas import DEFECTS_CHANGED, TRUCKS_CHANGED, LockoutEvent
from prelift.models import AnswerRow, CheckSessionRow, DefectRow, PhotoRow
from prelift.questions.schemas import SnapshotQuestion


class DuplicateSessionError(Exception):
    """The session id is stored already. The transaction is aborted."""


async def insert_session(
    database: AsyncSession,
    settings: Settings,
    sender: MemberContext,
    driver_id: UUID,
    upload: SessionUpload,
    questions: Sequence[SnapshotQuestion],
) -> SessionReceipt:
    state = evaluate_upload(upload, questions, [photo.question_id for photo in upload.photos])
    defects = _build_defects(sender.org_id, driver_id, upload, questions)
    session = {
        **upload.model_dump(exclude={"answers", "photos"}),
        "org_id": sender.org_id,
        "driver_id": driver_id,
        "sent_by_id": sender.user_id if sender.user_id != driver_id else None,
        "received_at": get_current_time(),
        "state": state,
        "unlock_confirmed": upload.unlock_confirmed and state is SessionState.PASSED,
        "answer_count": len(upload.answers),
        "defect_count": len(defects),
        "photo_count": len(upload.photos),
    }
    answers = [{**answer.model_dump(), "session_id": upload.id} for answer in upload.answers]

    errors_by_constraint = {
        "pk_check_sessions": DuplicateSessionError(),
        "fk_check_sessions_org_id_truck_id": NotFoundError("truckId is unknown", ["truckId"]),
    }
    with translate_violations(errors_by_constraint):
        await insert_rows(database, CheckSessionRow, [session])
    await insert_rows(database, AnswerRow, answers)
    await insert_rows(database, DefectRow, defects)
    await declare_photos(database, upload.id, upload.photos, start_index=0)
    if defects:
        await queue_defect_mail(database, settings, upload.id)
        await _publish_defects(database, sender.org_id, defects)
    return SessionReceipt(**session, missing_photo_ids=[photo.id for photo in upload.photos])


async def declare_photos(
    database: AsyncSession, session_id: UUID, photos: Sequence[PhotoDeclaration], start_index: int
) -> None:
    rows = [
        {**photo.model_dump(), "session_id": session_id, "sort_index": index}
        for index, photo in enumerate(photos, start_index)
    ]
    id_taken = ConflictError(
        ErrorCode.SESSION_CONFLICT, "A photo id belongs to another session", ["photos"]
    )
    with translate_violations({"pk_defect_photos": id_taken}):
        await insert_rows(database, PhotoRow, rows)


async def _publish_defects(
    database: AsyncSession, org_id: UUID, defects: Sequence[dict[str, Any]]
) -> None:
    if lockout := next((defect for defect in defects if defect["locks_out"]), None):
        event = LockoutEvent(
            type="truck_locked_out", truck_id=lockout["truck_id"], defect_id=lockout["id"]
        )
        await publish_to_members(database, org_id, TRUCKS_CHANGED)
        await publish_to_managers(database, org_id, event)
    await publish_to_managers(database, org_id, DEFECTS_CHANGED)


def _build_defects(
    org_id: UUID, driver_id: UUID, upload: SessionUpload, questions: Sequence[SnapshotQuestion]
) -> list[dict[str, Any]]:
    answer_times = {answer.question_id: answer.answered_at for answer in upload.answers}
    return [
        {
            "id": uuid4(),
            "org_id": org_id,
            "truck_id": upload.truck_id,
            "driver_id": driver_id,
            "session_id": upload.id,
            "question_id": question.id,
            "category": question.category,
            "texts": question.texts,
            "locks_out": question.on_not_ok is NotOkAction.SHUTDOWN,
            # A report cannot be newer than its arrival, whatever the phone's clock shows.
            "reported_at": min(answer_times[question.id], get_current_time()),
        }
        for question in find_not_ok_questions(questions, upload.answer_values)
    ]
