from fastapi import APIRouter, BackgroundTasks

from prelift.auth.schemas import AuthToken
from prelift.auth.tokens import issue_token
from prelift.core.database import Database, SessionFactory
from prelift.core.errors import ConflictError, ErrorCode
from prelift.core.settings import AppSettings
from prelift.password_reset import service
from prelift.password_reset.mail import send_reset_code
from prelift.password_reset.schemas import PasswordReset, ResetCodeRequest
from prelift.rate_limits.service import RESET_MAIL_LIMIT, record_attempt

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-reset-code", status_code=204)
async def request_reset_code(
    body: ResetCodeRequest,
    database: Database,
    session_factory: SessionFactory,
    settings: AppSettings,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a reset code. The account is looked up after the response, which so reveals nothing."""
    if not settings.is_mail_configured:
        raise ConflictError(ErrorCode.MAIL_NOT_CONFIGURED, "SMTP_HOST is not set")
    await record_attempt(database, RESET_MAIL_LIMIT, body.email)
    background_tasks.add_task(send_reset_code, session_factory, settings, body.email)


@router.post("/reset-password")
async def reset_password(
    body: PasswordReset, database: Database, settings: AppSettings
) -> AuthToken:
    """Set a password with a mailed or a manager's code. This revokes all earlier tokens."""
    user_id = await service.reset_password(database, body, settings.jwt_secret)
    token = issue_token(database, user_id, settings.jwt_secret)
    await database.commit()
    return AuthToken(token=token)
