"""The pass rule. The app has its own copy for offline use; pass_rule_cases.json tests both."""

from collections.abc import Collection, Mapping, Sequence
from enum import StrEnum, auto
from uuid import UUID

from prelift.core.enums import AnswerValue, NotOkAction
from prelift.questions.schemas import SnapshotQuestion


class Outcome(StrEnum):
    PASSED = auto()
    SHUTDOWN = auto()
    MANDATORY_UNANSWERED = auto()
    PHOTO_MISSING = auto()


def find_not_ok_questions(
    questions: Sequence[SnapshotQuestion], answers: Mapping[UUID, AnswerValue]
) -> list[SnapshotQuestion]:
    return [
        question
        for question in questions
        if question.id in answers and answers[question.id] != question.ok_answer
    ]


def evaluate_answers(
    questions: Sequence[SnapshotQuestion],
    answers: Mapping[UUID, AnswerValue],
    photo_question_ids: Collection[UUID],
) -> Outcome:
    not_ok = find_not_ok_questions(questions, answers)
    if any(question.on_not_ok == NotOkAction.SHUTDOWN for question in not_ok):
        return Outcome.SHUTDOWN
    if any(question.mandatory and question.id not in answers for question in questions):
        return Outcome.MANDATORY_UNANSWERED
    if any(question.mandatory and question.id not in photo_question_ids for question in not_ok):
        return Outcome.PHOTO_MISSING
    return Outcome.PASSED
