from collections.abc import Sequence
from enum import StrEnum, auto

from pydantic import Field

from prelift.core.schemas import Schema


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    LIMIT_REACHED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    UNAUTHENTICATED = auto()
    INVALID_CREDENTIALS = auto()
    EMAIL_TAKEN = auto()
    PASSWORD_INCORRECT = auto()
    RESET_CODE_INVALID = auto()
    RESET_CODE_NOT_ALLOWED = auto()
    MAIL_NOT_CONFIGURED = auto()

    FORBIDDEN = auto()
    MEMBERSHIP_REQUIRED = auto()
    MEMBERSHIP_INACTIVE = auto()
    ALREADY_MEMBER = auto()
    INVITE_CODE_INVALID = auto()
    LAST_MANAGER = auto()
    ACCOUNT_DELETED = auto()

    QUESTION_IN_USE = auto()
    QUESTION_ARCHIVED = auto()

    CHECKLIST_EMPTY = auto()
    CHECKLIST_NOT_DRAFT = auto()
    CHECKLIST_NOT_PUBLISHED = auto()
    CHECKLIST_WITHDRAWN = auto()

    FLEET_NUMBER_TAKEN = auto()
    NFC_MODULE_TAKEN = auto()
    TRUCK_LOCKED_OUT = auto()
    TRUCK_RESTORE_REQUIRED = auto()

    SESSION_CONFLICT = auto()
    PASS_RULE_VIOLATED = auto()

    PHOTO_INVALID = auto()
    PHOTO_NOT_DECLARED = auto()
    PHOTO_NOT_UPLOADED = auto()

    DEFECT_ALREADY_RESOLVED = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    detail: str = Field(description="Technical English, not for display.")
    fields: list[str] = Field(description="Offending request fields, such as `texts.de`.")


class ApiError(Exception):
    def __init__(
        self, status_code: int, code: ErrorCode, detail: str, fields: Sequence[str] = ()
    ) -> None:
        super().__init__(detail)
        self.status_code = status_code
        self.code = code
        self.detail = detail
        self.fields = list(fields)
        self.headers = {"WWW-Authenticate": "Bearer"} if status_code == 401 else {}


class NotFoundError(ApiError):
    def __init__(self, detail: str, fields: Sequence[str] = ()) -> None:
        super().__init__(404, ErrorCode.NOT_FOUND, detail, fields)


class ConflictError(ApiError):
    def __init__(self, code: ErrorCode, detail: str, fields: Sequence[str] = ()) -> None:
        super().__init__(409, code, detail, fields)


class InvalidInputError(ApiError):
    def __init__(self, detail: str, fields: Sequence[str]) -> None:
        super().__init__(422, ErrorCode.VALIDATION_FAILED, detail, fields)
