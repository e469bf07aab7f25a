"""The three access levels of a route: CurrentUser, CurrentMember and CurrentManager."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from prelift.auth.identity import Identity, MemberContext
from prelift.auth.tokens import UnauthenticatedError, authenticate_token
from prelift.core.database import Database
from prelift.core.errors import ApiError, ErrorCode
from prelift.core.settings import AppSettings

_Bearer = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def require_user(bearer: _Bearer, database: Database, settings: AppSettings) -> Identity:
    if bearer is None:
        raise UnauthenticatedError("The Authorization header holds no bearer token")
    return await authenticate_token(database, bearer.credentials, settings.jwt_secret)


CurrentUser = Annotated[Identity, Depends(require_user)]


async def require_member(identity: CurrentUser) -> MemberContext:
    if identity.member is None:
        raise ApiError(403, ErrorCode.MEMBERSHIP_REQUIRED, "The user has no organisation")
    if not identity.member.active:
        raise ApiError(403, ErrorCode.MEMBERSHIP_INACTIVE, "The membership is deactivated")
    return identity.member


CurrentMember = Annotated[MemberContext, Depends(require_member)]


async def require_manager(member: CurrentMember) -> MemberContext:
    if not member.is_manager:
        raise ApiError(403, ErrorCode.FORBIDDEN, "The route requires the manager role")
    return member


CurrentManager = Annotated[MemberContext, Depends(require_manager)]
