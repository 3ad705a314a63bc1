from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Response
from sqlalchemy.orm import Session

from sundue.auth.dependencies import SignInDep
from sundue.database import Database
from sundue.revisions.transaction import WriteTransaction, begin_write
from sundue.services import ServicesDep

SYNC_REVISION_HEADER = "Sync-Revision"


@dataclass(frozen=True)
class UserScope:
    """Opens the transactions of one request for the signed-in user."""

    user_id: UUID
    database: Database
    response: Response

    def begin(self) -> AbstractContextManager[Session]:
        return self.database.begin()

    @contextmanager
    def begin_write(self) -> Iterator[WriteTransaction]:
        """Open a write of synced rows, and report its revision in the response."""
        with begin_write(self.database, self.user_id) as write:
            yield write
        self.response.headers[SYNC_REVISION_HEADER] = str(write.revision)


async def get_user_scope(
    sign_in: SignInDep, services: ServicesDep, response: Response
) -> UserScope:
    return UserScope(sign_in.user_id, services.database, response)


UserScopeDep = Annotated[UserScope, Depends(get_user_scope)]
