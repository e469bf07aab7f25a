from fastapi import APIRouter, WebSocket

from prelift.core.database import SessionFactory
from prelift.core.settings import AppSettings
from prelift.live.connection import LiveConnection

router = APIRouter()


@router.websocket("/live")
async def stream_live_events(
    websocket: WebSocket, session_factory: SessionFactory, settings: AppSettings
) -> None:
    hub = websocket.app.state.live_hub
    await LiveConnection(websocket, hub, session_factory, settings.jwt_secret).serve_client()
