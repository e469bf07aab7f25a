"""The SQLModel tables. Alembic sees the ones that are imported here."""

from prelift.models.base import ScopedRow
from prelift.models.check_session import AnswerRow, CheckSessionRow, PhotoRow
from prelift.models.checklist import ChecklistRow, SnapshotRow
from prelift.models.defect import IS_OPEN_DEFECT, DefectRow
from prelift.models.defect_mail import OutboxRow
from prelift.models.organisation import DepartureRow, MemberRow, OrganisationRow
from prelift.models.question import QuestionRow
from prelift.models.rate_limit import RateLimitRow
from prelift.models.truck import TruckRow
from prelift.models.user import CredentialRow, ResetCodeRow, TokenRow, UserRow

__all__ = [
    "IS_OPEN_DEFECT",
    "AnswerRow",
    "CheckSessionRow",
    "ChecklistRow",
    "CredentialRow",
    "DefectRow",
    "DepartureRow",
    "MemberRow",
    "OrganisationRow",
    "OutboxRow",
    "PhotoRow",
    "QuestionRow",
    "RateLimitRow",
    "ResetCodeRow",
    "ScopedRow",
    "SnapshotRow",
    "TokenRow",
    "TruckRow",
    "UserRow",
]
