from typing import Literal

from fastapi import APIRouter

from prelift.core.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    """Report liveness, without a database query."""
    return Health(status="ok")
