from typing import Annotated
from uuid import UUID

from fastapi import Path

PathId = Annotated[UUID, Path(alias="id")]
