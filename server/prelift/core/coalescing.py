import asyncio
from collections.abc import Awaitable, Callable
from typing import Generic, TypeVar

ResultT = TypeVar("ResultT")


class ReadCoalescer(Generic[ResultT]):
    """Lets simultaneous callers of the same read share a result.

    A caller never gets the result of a read that started before its call, so it sees every
    commit that a read of its own would see.
    """

    _result: ResultT

    def __init__(self) -> None:
        self._lock = asyncio.Lock()
        self._started_version = 0
        self._result_version = 0

    async def load_result(self, read: Callable[[], Awaitable[ResultT]]) -> ResultT:
        stale_version = self._started_version
        async with self._lock:
            if self._result_version <= stale_version:
                self._started_version += 1
                self._result = await read()
                self._result_version = self._started_version
            return self._result
