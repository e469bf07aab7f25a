from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from prelift.auth.passwords import hash_password, verify_password
from prelift.auth.schemas import SignInRequest, SignUpRequest
from prelift.core.database import translate_violations
from prelift.core.errors import ApiError, ConflictError, ErrorCode
from prelift.models import CredentialRow, UserRow


async def create_user(database: AsyncSession, request: SignUpRequest) -> UUID:
    password_hash = await hash_password(request.password)
    user = UserRow(display_name=request.display_name, language=request.language)
    database.add(user)
    await database.flush()

    database.add(CredentialRow(user_id=user.id, email=request.email, password_hash=password_hash))
    email_taken = ConflictError(ErrorCode.EMAIL_TAKEN, "email is already registered", ["email"])
    with translate_violations({"uq_credentials_email": email_taken}):
        await database.flush()
    return user.id


async def verify_credentials(database: AsyncSession, request: SignInRequest) -> UUID:
    statement = select(CredentialRow).where(CredentialRow.email == request.email)
    credential = (await database.exec(statement)).first()
    # Sign-ins queue for the hasher and must not hold pooled connections meanwhile.
    await database.close()

    password_hash = credential.password_hash if credential else None
    if not await verify_password(request.password, password_hash) or credential is None:
        raise ApiError(401, ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return credential.user_id
