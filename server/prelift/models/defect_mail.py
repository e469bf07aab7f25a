from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel


class OutboxRow(SQLModel, table=True):
    """A check's defects, or one of its photos, that a manager has not been mailed yet.

    The rows of one check and recipient go out as one mail, and are then deleted.
    """

    __tablename__ = "defect_mail_outbox"
    __table_args__ = (Index(None, "session_id", "recipient_id"),)

    id: UUID = Field(primary_key=True)
    session_id: UUID = Field(foreign_key="check_sessions.id")
    recipient_id: UUID = Field(foreign_key="users.id")
    # None for the defects themselves.
    photo_id: UUID | None = Field(foreign_key="defect_photos.id")
    created_at: datetime
    due_at: datetime = Field(index=True)
    attempt_count: int
