from typing import Annotated

from pydantic import Field

from sundue.field_types import Text, TimeZoneName
from sundue.revisions.schemas import RowUpdate
from sundue.schemas import ApiModel, create_omittable_field
from sundue.users.schemas import DisplayName, ReminderLeadHoursUpdate, SchoolName

PushToken = Annotated[Text, Field(min_length=1, max_length=4096)]


class UserUpdate(RowUpdate):
    display_name: DisplayName = create_omittable_field()
    school: SchoolName | None = None
    time_zone: TimeZoneName = create_omittable_field()
    reminder_lead_hours: ReminderLeadHoursUpdate = create_omittable_field()


class PushTokenUpdate(ApiModel):
    push_token: PushToken | None
