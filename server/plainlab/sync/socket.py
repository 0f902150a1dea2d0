"""The WebSocket protocol: the phone sends `{"token"}`, gets `{"type": "ready"}`, and then gets change events."""

import logging
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import Redis
from sqlalchemy.exc import OperationalError

from plainlab.auth.sessions import authenticate_token
from plainlab.errors import ApiError
from plainlab.resources import Resources
from plainlab.schemas import RequestSchema
from plainlab.sync.events import get_event_channel

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class SocketCredentials(RequestSchema):
    token: str


async def serve_events(websocket: WebSocket, resources: Resources) -> None:
    await websocket.accept()
    try:
        token = await receive_token(websocket)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(forward_events, websocket, resources, token)
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            task_group.cancel_scope.cancel()
    except* WebSocketDisconnect:
        pass
    except* (TimeoutError, ValidationError, ApiError):
        await websocket.close(UNAUTHORIZED_CLOSE_CODE)
    except* (RedisError, OperationalError):
        logger.exception("event subscription failed")
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def receive_token(websocket: WebSocket) -> str:
    with anyio.fail_after(AUTHENTICATION_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return SocketCredentials.model_validate_json(message.get("text") or "").token


async def forward_events(websocket: WebSocket, resources: Resources, token: str) -> None:
    user_id = await run_in_threadpool(find_user_id, resources, token)
    async with Redis.from_url(resources.settings.redis_url, decode_responses=True) as redis, redis.pubsub() as pubsub:
        await pubsub.subscribe(get_event_channel(resources.settings, user_id))
        async for message in pubsub.listen():
            if message["type"] == "subscribe":
                await websocket.send_json({"type": "ready"})
                continue
            # Revoking a session publishes an event too, so this check closes the socket at once.
            await run_in_threadpool(find_user_id, resources, token)
            await websocket.send_text(message["data"])


def find_user_id(resources: Resources, token: str) -> UUID:
    with resources.open_read_session() as session:
        user, _ = authenticate_token(session, resources.settings, token)
        return user.id
