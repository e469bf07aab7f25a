"""Checks an upload against its snapshot. The server trusts no client's result."""

from collections import Counter
from collections.abc import Sequence
from uuid import UUID

from prelift.check_sessions.pass_rule import Outcome, evaluate_answers
from prelift.check_sessions.schemas import MAX_PHOTOS_PER_QUESTION, SessionUpload
from prelift.core.enums import SessionState
from prelift.core.errors import ApiError, ErrorCode, InvalidInputError
from prelift.questions.schemas import SnapshotQuestion


class PassRuleError(ApiError):
    def __init__(self, outcome: Outcome) -> None:
        detail = f"The answers do not pass: {outcome}"
        super().__init__(422, ErrorCode.PASS_RULE_VIOLATED, detail, ["state"])


def evaluate_upload(
    upload: SessionUpload, questions: Sequence[SnapshotQuestion], photo_question_ids: Sequence[UUID]
) -> SessionState:
    """Return the state that `upload` justifies. `photo_question_ids` has one entry per photo."""
    answers = upload.answer_values
    question_ids = {question.id for question in questions}
    if not question_ids.issuperset(answers):
        raise InvalidInputError("answers names a questionId outside the snapshot", ["answers"])
    if not question_ids.issuperset(photo_question_ids):
        raise InvalidInputError("photos names a questionId outside the snapshot", ["photos"])
    if any(count > MAX_PHOTOS_PER_QUESTION for count in Counter(photo_question_ids).values()):
        raise InvalidInputError(
            f"A question has more than {MAX_PHOTOS_PER_QUESTION} photos", ["photos"]
        )

    outcome = evaluate_answers(questions, answers, photo_question_ids)
    if outcome is Outcome.SHUTDOWN or upload.state is SessionState.FAILED:
        return SessionState.FAILED
    if upload.state is SessionState.ABANDONED and not upload.unlock_confirmed:
        return SessionState.ABANDONED
    if outcome is not Outcome.PASSED:
        raise PassRuleError(outcome)
    return SessionState.PASSED
