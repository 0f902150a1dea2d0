"""Imports every model, so that `metadata` describes the whole schema."""

import plainlab.account.models
import plainlab.assistant.models
import plainlab.auth.models
import plainlab.billing.models
import plainlab.diary.cycle.models
import plainlab.diary.illness.models
import plainlab.diary.trackers.models
import plainlab.passkeys.models
import plainlab.profiles.models
import plainlab.reminders.models
import plainlab.reports.models
import plainlab.sync.models
import plainlab.trends.models  # noqa: F401
from plainlab.database import Base

metadata = Base.metadata
