from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from sundue.assignments.schemas import Assignment
from sundue.courses.schemas import ClassSession, Course, CourseModule, Resource
from sundue.events.schemas import CalendarEvent
from sundue.revisions.models import ResourceType
from sundue.revisions.notifications import ImportChangedFrame, ReadyFrame, RevisionCommittedFrame
from sundue.rewards.schemas import SunsetEntry
from sundue.schemas import ApiModel
from sundue.users.schemas import User

MAX_TOKEN_LENGTH = 1024


class Deletion(ApiModel):
    type: ResourceType
    id: UUID


class SyncResponse(ApiModel):
    cursor: int
    """The user's revision at this snapshot. The next pull sends it back."""
    is_full_snapshot: bool
    """Whether these rows replace all stored rows, rather than update them."""
    user: User
    courses: list[Course] = Field(default_factory=list)
    sessions: list[ClassSession] = Field(default_factory=list)
    assignments: list[Assignment] = Field(default_factory=list)
    modules: list[CourseModule] = Field(default_factory=list)
    resources: list[Resource] = Field(default_factory=list)
    events: list[CalendarEvent] = Field(default_factory=list)
    sunset_entries: list[SunsetEntry] = Field(default_factory=list)
    deletions: list[Deletion] = Field(default_factory=list)


class AuthenticateFrame(ApiModel):
    """The first and only frame that a client sends on `/ws`."""

    type: Literal["authenticate"]
    token: str = Field(max_length=MAX_TOKEN_LENGTH, repr=False)


class ServerFrame(RootModel[ReadyFrame | RevisionCommittedFrame | ImportChangedFrame]):
    """A frame that the server sends on `/ws`."""
