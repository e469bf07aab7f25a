from datetime import datetime

from pydantic import Field

from prelift.auth.schemas import Email, NewPassword
from prelift.core.codes import TypedCode
from prelift.core.schemas import Schema


class ResetCodeRequest(Schema):
    email: Email


class PasswordReset(Schema):
    email: Email
    code: TypedCode = Field(repr=False)
    new_password: NewPassword


class ResetCode(Schema):
    code: str = Field(repr=False)
    email: str = Field(description="The email to enter together with the code.")
    expires_at: datetime
    lifetime_minutes: int
