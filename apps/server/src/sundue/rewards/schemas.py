from datetime import datetime
from uuid import UUID

from sundue.rewards.models import SunsetReason
from sundue.schemas import ApiModel


class SunsetEntry(ApiModel):
    id: UUID
    amount: int
    reason: SunsetReason
    ref_id: UUID | None
    """The assignment that was completed or reopened. It may have been deleted since."""
    title: str
    """That assignment's title at the time."""
    threshold: int | None
    """The streak length or the completion count that earned a bonus."""
    created_at: datetime
    """When the student completed or reopened the assignment, which can precede the sync."""
