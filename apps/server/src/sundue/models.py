"""Imports every model module, so that `Base.metadata` describes the whole schema."""

import sundue.accounts.models
import sundue.assignments.models
import sundue.auth.models
import sundue.courses.models
import sundue.events.models
import sundue.imports.models
import sundue.rate_limits.models
import sundue.revisions.models
import sundue.rewards.models
import sundue.tutor.models
import sundue.users.models
from sundue.database import Base

metadata = Base.metadata
