from typing import Annotated

from fastapi import APIRouter, Query, WebSocket

from sundue.auth.dependencies import SignInDep
from sundue.errors import declare_errors
from sundue.services import ServicesDep
from sundue.sync.schemas import SyncResponse
from sundue.sync.service import read_changes
from sundue.sync.websocket import serve_websocket

router = APIRouter(tags=["sync"], responses=declare_errors(401))


@router.get("/sync")
def pull_changes(
    sign_in: SignInDep, services: ServicesDep, cursor: Annotated[int, Query(ge=0)] = 0
) -> SyncResponse:
    """Returns the rows that changed after revision `cursor`, or all rows for `cursor=0`."""
    with services.database.begin_snapshot() as session:
        return read_changes(session, user_id=sign_in.user_id, cursor=cursor)


@router.websocket("/ws")
async def watch_changes(websocket: WebSocket, services: ServicesDep) -> None:
    await serve_websocket(websocket, services, websocket.app.state.notification_listener)
