from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, SQLModel

from prelift.core.enums import DefectMailPreference, Language, Role
from prelift.core.time import get_current_time
from prelift.models.base import create_enum_type


class OrganisationRow(SQLModel, table=True):
    __tablename__ = "organisations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    invite_code: str = Field(unique=True)
    languages: list[Language] = Field(sa_type=ARRAY(create_enum_type(Language)))
    time_zone: str
    created_at: datetime = Field(default_factory=get_current_time)


class MemberRow(SQLModel, table=True):
    __tablename__ = "members"

    # The primary key limits a user to one membership.
    user_id: UUID = Field(primary_key=True, foreign_key="users.id")
    org_id: UUID = Field(foreign_key="organisations.id", index=True)
    role: Role = Field(sa_type=create_enum_type(Role))
    active: bool = True
    # True once the member has lost the manager role.
    demoted: bool = False
    defect_mail_preference: DefectMailPreference = Field(
        default=DefectMailPreference.LOCKOUTS, sa_type=create_enum_type(DefectMailPreference)
    )


class DepartureRow(SQLModel, table=True):
    """An account's standing when it last left an organisation. Joining again restores it."""

    __tablename__ = "departures"

    # The account's current user, not the one that stayed in the organisation.
    user_id: UUID = Field(primary_key=True, foreign_key="users.id")
    org_id: UUID = Field(primary_key=True, foreign_key="organisations.id")
    was_active: bool
    # True if the account ever had the manager role there.
    was_manager: bool
