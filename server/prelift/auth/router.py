from fastapi import APIRouter

from prelift.auth import service
from prelift.auth.dependencies import CurrentUser
from prelift.auth.schemas import AuthToken, SignInRequest, SignUpRequest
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
