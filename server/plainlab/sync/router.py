from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from plainlab.dependencies import AppResources, DatabaseSession
from plainlab.ownership import OwnedProfile
from plainlab.sync.schemas import SyncResponse
from plainlab.sync.service import read_changes
from plainlab.sync.socket import serve_events

MAX_CURSOR = 2**53

router = APIRouter(tags=["sync"])


@router.get("/profiles/{profileId}/sync")
def sync_profile(
    session: DatabaseSession, profile: OwnedProfile, cursor: Annotated[int, Query(ge=0, le=MAX_CURSOR)] = 0
) -> SyncResponse:
    return read_changes(session, profile, cursor)


@router.websocket("/events")
async def stream_events(websocket: WebSocket, resources: AppResources) -> None:
    await serve_events(websocket, resources)
