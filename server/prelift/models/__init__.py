"""The SQLModel tables. Alembic sees the ones that are imported here."""

from prelift.models.base import ScopedRow
from prelift.models.check_session import AnswerRow, CheckSessionRow, PhotoRow
from prelift.models.checklist import ChecklistRow, SnapshotRow
from prelift.models.defect import IS_OPEN_DEFECT, DefectRow
from prelift.models.organisation import MemberRow, OrganisationRow
from prelift.models.question import QuestionRow
from prelift.models.truck import TruckRow
from prelift.models.user import CredentialRow, TokenRow, UserRow

__all__ = [
    "IS_OPEN_DEFECT",
    "AnswerRow",
    "CheckSessionRow",
    "ChecklistRow",
    "CredentialRow",
    "DefectRow",
    "MemberRow",
    "OrganisationRow",
    "PhotoRow",
    "QuestionRow",
    "ScopedRow",
    "SnapshotRow",
    "TokenRow",
    "TruckRow",
    "UserRow",
]
