from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from prelift.core.enums import AnswerValue, Language, NotOkAction
from prelift.core.schemas import RepeatableCreate, Schema, SingleLine


def _drop_blank_texts(texts: object) -> object:
    """A form sends an empty string for a language that has no translation."""
    if not isinstance(texts, dict):
        return texts
    return {key: text for key, text in texts.items() if not isinstance(text, str) or text.strip()}


Category = Annotated[str, StringConstraints(min_length=1, max_length=40), SingleLine]
QuestionText = Annotated[str, StringConstraints(min_length=3, max_length=200), SingleLine]
QuestionTexts = Annotated[
    dict[Language, QuestionText], Field(min_length=1), BeforeValidator(_drop_blank_texts)
]


class QuestionCreate(RepeatableCreate):
    category: Category
    texts: QuestionTexts
    mandatory: bool
    ok_answer: AnswerValue
    on_not_ok: NotOkAction


class QuestionUpdate(Schema):
    category: Category | None = None
    texts: QuestionTexts | None = Field(default=None, description="Replaces all texts.")
    mandatory: bool | None = None
    ok_answer: AnswerValue | None = None
    on_not_ok: NotOkAction | None = None
    archived: bool | None = Field(default=None, description="True archives, false restores.")


class SnapshotQuestion(Schema):
    """A question as drivers are asked it."""

    id: UUID
    category: str = Field(description="A built-in key such as `brakes`, or a manager's own text.")
    texts: dict[str, str] = Field(description="The text per Language.")
    mandatory: bool
    ok_answer: AnswerValue
    on_not_ok: NotOkAction


class ChecklistReference(Schema):
    id: UUID
    name: str


class Question(SnapshotQuestion):
    org_id: UUID
    archived: bool
    updated_at: datetime
    used_by: list[ChecklistReference] = Field(
        description="Published checklists whose current version asks it. They block its deletion."
    )


class QuestionList(Schema):
    items: list[Question]
