from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints, field_validator

from prelift.checklists.schemas import MAX_QUESTION_COUNT
from prelift.core.enums import AnswerValue, Language, SessionState
from prelift.core.schemas import Multiline, Schema, require_unique
from prelift.core.time import ClientTimestamp

MAX_PHOTOS_PER_QUESTION = 5

DefectNote = Annotated[str, StringConstraints(max_length=300), Multiline]


class AnswerUpload(Schema):
    question_id: UUID
    value: AnswerValue
    answered_at: ClientTimestamp
    note: DefectNote | None = None


class PhotoDeclaration(Schema):
    id: UUID
    question_id: UUID
    note: DefectNote | None = None


class SessionUpload(Schema):
    id: UUID
    truck_id: UUID
    driver_id: UUID | None = Field(
        default=None, description="The author. Only a manager may name another member."
    )
    checklist_id: UUID
    version: int = Field(ge=1, lt=2**31)
    language: Language
    started_at: ClientTimestamp
    finished_at: ClientTimestamp
    state: SessionState
    unlock_confirmed: bool
    answers: list[AnswerUpload] = Field(max_length=MAX_QUESTION_COUNT)
    photos: list[PhotoDeclaration] = Field(max_length=MAX_QUESTION_COUNT * MAX_PHOTOS_PER_QUESTION)

    @field_validator("answers")
    @classmethod
    def require_unique_questions(cls, answers: list[AnswerUpload]) -> list[AnswerUpload]:
        require_unique([answer.question_id for answer in answers])
        return answers

    @field_validator("photos")
    @classmethod
    def require_unique_photos(cls, photos: list[PhotoDeclaration]) -> list[PhotoDeclaration]:
        require_unique([photo.id for photo in photos])
        return photos

    @property
    def answer_values(self) -> dict[UUID, AnswerValue]:
        return {answer.question_id: answer.value for answer in self.answers}


class SessionReceipt(Schema):
    id: UUID
    state: SessionState
    unlock_confirmed: bool
    received_at: datetime = Field(description="When the first upload was stored.")
    missing_photo_ids: list[UUID] = Field(description="Declared photos that have no file yet.")
