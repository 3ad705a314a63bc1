from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sundue.field_types import Text
from sundue.schemas import ApiModel, create_omittable_field

MAX_DISPLAY_NAME_LENGTH = 80
MAX_REMINDER_LEAD_HOURS = 30 * 24

DisplayName = Annotated[Text, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
SchoolName = Annotated[Text, Field(max_length=120)]
LeadHours = Annotated[int, Field(ge=0, le=MAX_REMINDER_LEAD_HOURS)]


class ReminderLeadHours(ApiModel):
    homework: LeadHours
    quiz: LeadHours
    exam: LeadHours
    other: LeadHours


class ReminderLeadHoursUpdate(ApiModel):
    homework: LeadHours = create_omittable_field()
    quiz: LeadHours = create_omittable_field()
    exam: LeadHours = create_omittable_field()
    other: LeadHours = create_omittable_field()


class RewardRules(ApiModel):
    """The amounts that the server awards. The app uses them for hints and progress bars."""

    task_done_amount: int
    early_bonus_amount: int
    early_bonus_hours: int
    streak_bonus_amount: int
    streak_bonus_days: int
    milestone_amount: int
    milestone_counts: list[int]


REWARD_RULES = RewardRules(
    task_done_amount=10,
    early_bonus_amount=5,
    early_bonus_hours=24,
    streak_bonus_amount=20,
    streak_bonus_days=7,
    milestone_amount=50,
    milestone_counts=[10, 50, 100],
)


class User(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    school: str | None
    time_zone: str
    reminder_lead_hours: ReminderLeadHours
    sunset_balance: int
    completion_count: int
    streak_days: int
    """Length of the run that ends on `lastActiveDate`. It has lapsed if that precedes yesterday."""
    last_active_date: date | None
    reward_rules: RewardRules = Field(default_factory=lambda: REWARD_RULES)
    created_at: datetime
    updated_at: datetime
