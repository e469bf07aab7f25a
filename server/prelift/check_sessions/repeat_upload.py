"""Merges a repeated upload into the stored check. Repeats can arrive in any order."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.identity import MemberContext
from prelift.check_sessions.first_upload import declare_photos
from prelift.check_sessions.queries import list_answers, list_photos
from prelift.check_sessions.schemas import SessionReceipt, SessionUpload
from prelift.check_sessions.validation import evaluate_upload
from prelift.core.enums import SessionState
from prelift.core.errors import ConflictError, ErrorCode, NotFoundError
from prelift.live.publishing import publish_to_managers
from prelift.live.schemas import DEFECTS_CHANGED
from prelift.models import AnswerRow, CheckSessionRow, PhotoRow
from prelift.questions.schemas import SnapshotQuestion


async def merge_session(
    database: AsyncSession,
    sender: MemberContext,
    driver_id: UUID,
    upload: SessionUpload,
    questions: Sequence[SnapshotQuestion],
) -> SessionReceipt:
    # FOR UPDATE could deadlock with a photo upload, whose outbox rows refer to the session.
    session = await database.get_one(
        CheckSessionRow, upload.id, with_for_update={"key_share": True}
    )
    if session.org_id != sender.org_id:
        raise NotFoundError(f"Session {upload.id} is not in the organisation", ["id"])
    answers = await list_answers(database, session.id)
    photos = await list_photos(database, [session.id])
    if not _is_same_check(session, answers, driver_id, upload):
        raise ConflictError(
            ErrorCode.SESSION_CONFLICT,
            f"Session {upload.id} is stored with another driver, truck, checklist or answers",
            ["id"],
        )

    stored_photo_ids = {photo.id for photo in photos}
    new_photos = [photo for photo in upload.photos if photo.id not in stored_photo_ids]
    photo_question_ids = [photo.question_id for photo in photos]
    photo_question_ids += [photo.question_id for photo in new_photos]
    uploaded_state = evaluate_upload(upload, questions, photo_question_ids)

    if not _is_stale(session, photos, upload):
        _merge_notes(answers, photos, upload)
    _merge_state(session, uploaded_state, upload.unlock_confirmed)
    await declare_photos(database, session.id, new_photos, start_index=len(photos))
    session.photo_count = len(photo_question_ids)
    if sender.user_id != driver_id and session.sent_by_id is None:
        session.sent_by_id = sender.user_id
    if session.defect_count:
        await publish_to_managers(database, session.org_id, DEFECTS_CHANGED)

    missing_photo_ids = [photo.id for photo in photos if photo.storage_key is None]
    missing_photo_ids += [photo.id for photo in new_photos]
    return SessionReceipt(**session.model_dump(), missing_photo_ids=missing_photo_ids)


def _is_same_check(
    session: CheckSessionRow, answers: Sequence[AnswerRow], driver_id: UUID, upload: SessionUpload
) -> bool:
    return (
        session.driver_id == driver_id
        and session.truck_id == upload.truck_id
        and session.checklist_id == upload.checklist_id
        and session.version == upload.version
        and {answer.question_id: answer.value for answer in answers} == upload.answer_values
    )


def _is_stale(session: CheckSessionRow, photos: Sequence[PhotoRow], upload: SessionUpload) -> bool:
    """Return whether `upload` lacks a stored photo, unlock or expiry, and so predates it."""
    declared_ids = {photo.id for photo in upload.photos}
    if any(photo.id not in declared_ids for photo in photos):
        return True
    if upload.unlock_confirmed:
        return False
    lacks_expiry = session.state is SessionState.ABANDONED and upload.state is SessionState.PASSED
    return session.unlock_confirmed or lacks_expiry


def _merge_state(session: CheckSessionRow, state: SessionState, unlock_confirmed: bool) -> None:
    if session.state is SessionState.FAILED or session.unlock_confirmed:
        return
    if state is SessionState.PASSED and unlock_confirmed:
        session.state = SessionState.PASSED
        session.unlock_confirmed = True
    elif state is SessionState.ABANDONED:
        session.state = SessionState.ABANDONED


def _merge_notes(
    answers: Sequence[AnswerRow], photos: Sequence[PhotoRow], upload: SessionUpload
) -> None:
    """Replace each note that `upload` holds, also with an empty one. None keeps the stored note."""
    answer_notes = {answer.question_id: answer.note for answer in upload.answers}
    for answer in answers:
        if (note := answer_notes[answer.question_id]) is not None:
            answer.note = note

    photo_notes = {photo.id: photo.note for photo in upload.photos}
    for photo in photos:
        if (note := photo_notes[photo.id]) is not None:
            photo.note = note
