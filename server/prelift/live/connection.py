"""The protocol of one WebSocket."""

from contextlib import suppress
from dataclasses import dataclass

from anyio import CancelScope, create_task_group, fail_after, move_on_after
from fastapi import WebSocket, WebSocketDisconnect
from pydantic import SecretStr, ValidationError

from prelift.auth.dependencies import require_member
from prelift.auth.identity import MemberContext
from prelift.auth.tokens import UnauthenticatedError, authenticate_token
from prelift.core.database import SessionFactory
from prelift.core.engine import OUTAGE_ERRORS
from prelift.core.errors import ApiError
from prelift.live.hub import LiveHub, Subscription
from prelift.live.schemas import HEARTBEAT, READY, RESYNC, LiveAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
SEND_TIMEOUT_SECONDS = 30

CLOSE_TRY_AGAIN_LATER = 1013
CLOSE_UNAUTHENTICATED = 4401
CLOSE_FORBIDDEN = 4403
CLOSE_TIMEOUT = 4408


@dataclass
class LiveConnection:
    websocket: WebSocket
    hub: LiveHub
    session_factory: SessionFactory
    jwt_secret: SecretStr

    async def serve_client(self) -> None:
        await self.websocket.accept()
        try:
            token = await self._receive_token()
            async with create_task_group() as tasks:
                tasks.start_soon(self._stream_events, token)
                # Later messages are ignored. Receiving them is what detects a disconnect.
                while True:
                    await self._receive_text()
        except* WebSocketDisconnect:
            pass
        except* UnauthenticatedError:
            await self._close_socket(CLOSE_UNAUTHENTICATED)
        except* ApiError:
            await self._close_socket(CLOSE_FORBIDDEN)
        except* TimeoutError:
            await self._close_socket(CLOSE_TIMEOUT)
        except* OUTAGE_ERRORS:
            await self._close_socket(CLOSE_TRY_AGAIN_LATER)

    async def _stream_events(self, token: str) -> None:
        """Subscribe with the token's current rights, and again after every invalidation."""
        first_event = READY
        while True:
            member = await self._authenticate_member(token)
            with fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
                await self.hub.listener_connected.wait()
            with self.hub.subscribe_member(member) as subscription:
                # A revocation or role change just before subscribing has reached no subscription.
                if await self._authenticate_member(token) != member:
                    continue
                await self._send_text(first_event.model_dump_json())
                await self._forward_messages(subscription)
            first_event = RESYNC

    async def _forward_messages(self, subscription: Subscription) -> None:
        heartbeat = HEARTBEAT.model_dump_json()
        while True:
            message: str | None = heartbeat
            with move_on_after(HEARTBEAT_INTERVAL_SECONDS):
                message = await subscription.messages.get()
            if message is None:
                return
            await self._send_text(message)

    async def _authenticate_member(self, token: str) -> MemberContext:
        # Shielded, because a query that a disconnect cancels costs the pool its connection.
        with CancelScope(shield=True):
            async with self.session_factory() as database:
                identity = await authenticate_token(database, token, self.jwt_secret)
        return await require_member(identity)

    async def _receive_token(self) -> str:
        with fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
            text = await self._receive_text()
        try:
            return LiveAuthentication.model_validate_json(text).token
        except ValidationError:
            raise UnauthenticatedError("The first message holds no token") from None

    async def _receive_text(self) -> str:
        """Return the next message. A binary message counts as empty text."""
        message = await self.websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(message["code"])
        return message.get("text") or ""

    async def _send_text(self, text: str) -> None:
        with fail_after(SEND_TIMEOUT_SECONDS):
            await self.websocket.send_text(text)

    async def _close_socket(self, code: int) -> None:
        # Starlette raises RuntimeError when the client has closed at the same moment.
        with suppress(WebSocketDisconnect, RuntimeError), move_on_after(SEND_TIMEOUT_SECONDS):
            await self.websocket.close(code)
