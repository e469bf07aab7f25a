from uuid import UUID

from prelift.auth.schemas import CurrentPassword
from prelift.core.enums import Language, Role
from prelift.core.schemas import Name, Schema
from prelift.organisations.schemas import OrganisationSummary


class Membership(Schema):
    role: Role
    active: bool


class Account(Schema):
    id: UUID
    email: str
    display_name: str
    language: Language
    membership: Membership | None
    organisation: OrganisationSummary | None


class AccountUpdate(Schema):
    display_name: Name | None = None
    language: Language | None = None


class AccountDelete(Schema):
    password: CurrentPassword


class OrganisationLeave(Schema):
    password: CurrentPassword
