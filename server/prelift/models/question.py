from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from prelift.core.enums import AnswerValue, NotOkAction
from prelift.core.time import get_current_time
from prelift.models.base import ScopedRow, create_enum_type


class QuestionRow(ScopedRow, table=True):
    __tablename__ = "questions"
    __table_args__ = (UniqueConstraint("org_id", "starter_key"),)

    category: str
    texts: dict[str, str] = Field(sa_type=JSONB)
    mandatory: bool
    ok_answer: AnswerValue = Field(sa_type=create_enum_type(AnswerValue))
    on_not_ok: NotOkAction = Field(sa_type=create_enum_type(NotOkAction))
    archived: bool = False
    # The starter question that this row was imported from. Edits keep it.
    starter_key: str | None = None
    created_at: datetime = Field(default_factory=get_current_time)
    updated_at: datetime = Field(default_factory=get_current_time)
