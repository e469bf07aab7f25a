"""This process's LISTEN connection, which is outside the pool."""

import asyncio
import logging

import asyncpg
from anyio import move_on_after
from pydantic import TypeAdapter

from prelift.core.log_redaction import describe_exception
from prelift.live.hub import LiveHub
from prelift.live.publishing import CHANNEL, AccessChange, Broadcast

RECONNECT_DELAY_SECONDS = 1
PROBE_INTERVAL_SECONDS = 15
TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)
_notification_adapter = TypeAdapter[Broadcast | AccessChange](Broadcast | AccessChange)


async def run_listener(database_url: str, hub: LiveHub) -> None:
    """Feed `hub` until cancelled, and reconnect after any failure."""
    while True:
        try:
            await _receive_notifications(database_url, hub)
        except Exception as error:
            logger.warning("The LISTEN connection failed: %s", describe_exception(error))
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


async def _receive_notifications(database_url: str, hub: LiveHub) -> None:
    def handle_notification(_connection: object, _pid: int, _channel: str, payload: object) -> None:
        hub.dispatch_notification(_notification_adapter.validate_json(str(payload)))

    connection = await asyncpg.connect(
        database_url,
        timeout=TIMEOUT_SECONDS,
        command_timeout=TIMEOUT_SECONDS,
        server_settings={"application_name": CHANNEL},
    )
    terminated = asyncio.Event()
    connection.add_termination_listener(lambda _: terminated.set())
    try:
        await connection.add_listener(CHANNEL, handle_notification)
        # Subscriptions from before this connection may have missed events and revocations.
        hub.invalidate_subscriptions()
        hub.listener_connected.set()
        while True:
            with move_on_after(PROBE_INTERVAL_SECONDS):
                await terminated.wait()
            # Raises on a closed connection, and times out on one that was dropped silently.
            await connection.execute("SELECT 1")
    finally:
        hub.listener_connected.clear()
        connection.terminate()
