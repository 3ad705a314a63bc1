from fastapi import APIRouter

from sundue.errors import declare_errors
from sundue.revisions.queries import list_rows
from sundue.rewards import schemas
from sundue.rewards.models import SunsetEntry
from sundue.user_scope import UserScopeDep

router = APIRouter(tags=["rewards"], responses=declare_errors(401))


@router.get("/sunset-entries")
def list_sunset_entries(scope: UserScopeDep) -> list[schemas.SunsetEntry]:
    with scope.begin() as session:
        return list_rows(session, SunsetEntry, schemas.SunsetEntry, user_id=scope.user_id)
