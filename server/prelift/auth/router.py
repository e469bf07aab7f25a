from fastapi import APIRouter

from prelift.auth import service
from prelift.auth.dependencies import CurrentUser
from prelift.auth.schemas import (
    AuthOptions,
    AuthToken,
    PasswordChange,
    SignInRequest,
    SignUpRequest,
)
from prelift.auth.tokens import issue_token, revoke_token
from prelift.core.database import Database
from prelift.core.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/sign-up", status_code=201)
async def sign_up(body: SignUpRequest, database: Database, settings: AppSettings) -> AuthToken:
    user_id = await service.create_user(database, body)
    token = issue_token(database, user_id, settings.jwt_secret)
    await database.commit()
    return AuthToken(token=token)


@router.post("/sign-in")
async def sign_in(body: SignInRequest, database: Database, settings: AppSettings) -> AuthToken:
    user_id = await service.verify_credentials(database, body)
    token = issue_token(database, user_id, settings.jwt_secret)
    await database.commit()
    return AuthToken(token=token)


@router.post("/sign-out", status_code=204)
async def sign_out(identity: CurrentUser, database: Database) -> None:
    await revoke_token(database, identity.token_id)
    await database.commit()


@router.post("/change-password")
async def change_password(
    body: PasswordChange, identity: CurrentUser, database: Database, settings: AppSettings
) -> AuthToken:
    """Revoke all of the caller's tokens and return a new one."""
    await service.change_password(database, identity.user_id, body)
    token = issue_token(database, identity.user_id, settings.jwt_secret)
    await database.commit()
    return AuthToken(token=token)


@router.get("/options")
async def get_auth_options(settings: AppSettings) -> AuthOptions:
    return AuthOptions(mail_configured=settings.is_mail_configured)
