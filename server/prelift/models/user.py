from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from prelift.core.enums import Language
from prelift.core.time import get_current_time
from prelift.models.base import create_enum_type


class UserRow(SQLModel, table=True):
    """The person that checks and resolutions name. It outlives the sign-in data.

    A user never changes organisation: leaving moves the sign-in data to a new user.
    """

    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    display_name: str
    language: Language = Field(sa_type=create_enum_type(Language))
    created_at: datetime = Field(default_factory=get_current_time)


class CredentialRow(SQLModel, table=True):
    """A user's sign-in data. Deleting it revokes the user's tokens and keeps the checks."""

    __tablename__ = "credentials"

    user_id: UUID = Field(primary_key=True, foreign_key="users.id")
    email: str = Field(unique=True)
    password_hash: str = Field(repr=False)


class TokenRow(SQLModel, table=True):
    __tablename__ = "tokens"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="credentials.user_id", ondelete="CASCADE", index=True)
    expires_at: datetime


class ResetCodeRow(SQLModel, table=True):
    __tablename__ = "reset_codes"

    user_id: UUID = Field(primary_key=True, foreign_key="credentials.user_id", ondelete="CASCADE")
    code_hash: str = Field(primary_key=True, repr=False)
    # The manager who issued the code. None for a mailed code.
    issued_by_id: UUID | None = Field(default=None, foreign_key="users.id")
    expires_at: datetime
