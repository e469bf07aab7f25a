from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 1024 * 1024
MAX_MULTIPART_BYTES = 6 * 1024 * 1024


class BodyLimitMiddleware:
    """Limits request bodies. Starlette's own middleware forces a plain-text 413."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        is_multipart = Headers(scope=scope).get("content-type", "").startswith("multipart/")
        max_bytes = MAX_MULTIPART_BYTES if is_multipart else MAX_JSON_BYTES
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413, f"The request body exceeds {max_bytes} bytes")
            return message

        await self.app(scope, receive_within_limit, send)
