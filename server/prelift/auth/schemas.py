from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from prelift.core.enums import Language
from prelift.core.schemas import Name, Schema, SingleLine

# Syntax only. EmailStr refuses internal domains such as .local, which warehouses use.
_EMAIL_PATTERN = r"^[\w.!#$%&'*+/=?^`{|}~-]+@[\w-]+(\.[\w-]+)+$"


def _lower_email(email: str) -> str:
    # lower() alone turns the Turkish capital of "i" into "i" with a combining dot.
    return email.replace("İ", "i").lower()


Email = Annotated[
    str,
    StringConstraints(max_length=254, pattern=_EMAIL_PATTERN),
    SingleLine,
    AfterValidator(_lower_email),
]
CurrentPassword = Annotated[str, Field(min_length=1, max_length=128, repr=False)]
NewPassword = Annotated[str, Field(min_length=8, max_length=128, repr=False)]


class SignUpRequest(Schema):
    email: Email
    password: NewPassword
    display_name: Name
    language: Language


class SignInRequest(Schema):
    email: Email
    password: CurrentPassword


class AuthToken(Schema):
    token: str


class PasswordChange(Schema):
    current_password: CurrentPassword
    new_password: NewPassword


class AuthOptions(Schema):
    mail_configured: bool = Field(description="Without mail, only a manager issues reset codes.")
