from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitRow(SQLModel, table=True):
    """The attempts at one action on one account, in the window that ends at `expires_at`."""

    __tablename__ = "rate_limits"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
