"""The collections that phones keep. A new one gets a line in COLLECTIONS; the response schema follows from it."""

from dataclasses import dataclass

from plainlab.assistant.models import ChatMessage, VisitPlan
from plainlab.assistant.schemas import ChatMessageResponse, VisitPlanResponse
from plainlab.diary.cycle.models import CycleDay, CycleSummary, ReproductiveStateEntry
from plainlab.diary.cycle.schemas import CycleDayResponse, CycleSummaryResponse, ReproductiveStateResponse
from plainlab.diary.illness.models import IllnessEntry, IllnessEpisode
from plainlab.diary.illness.schemas import IllnessEntryResponse, IllnessEpisodeResponse
from plainlab.diary.trackers.models import Habit, HabitDay, TrackerEntry
from plainlab.diary.trackers.schemas import HabitDayResponse, HabitResponse, TrackerEntryResponse
from plainlab.reminders.models import Reminder
from plainlab.reminders.schemas import ReminderResponse
from plainlab.reports.models import Report
from plainlab.reports.schemas import ReportResponse
from plainlab.schemas import Schema
from plainlab.sync.models import SyncedRecord
from plainlab.trends.models import OverallSummary
from plainlab.trends.schemas import OverallSummaryResponse


@dataclass(frozen=True)
class Collection:
    model: type[SyncedRecord]
    schema: type[Schema]
    # The approximate size of a record, in units of a small record.
    record_weight: int = 1


COLLECTIONS = [
    Collection(Report, ReportResponse, record_weight=200),
    Collection(OverallSummary, OverallSummaryResponse),
    Collection(Reminder, ReminderResponse),
    Collection(CycleDay, CycleDayResponse, record_weight=2),
    Collection(ReproductiveStateEntry, ReproductiveStateResponse),
    Collection(CycleSummary, CycleSummaryResponse, record_weight=100),
    Collection(IllnessEpisode, IllnessEpisodeResponse),
    Collection(IllnessEntry, IllnessEntryResponse, record_weight=2),
    Collection(TrackerEntry, TrackerEntryResponse, record_weight=2),
    Collection(Habit, HabitResponse),
    Collection(HabitDay, HabitDayResponse),
    Collection(ChatMessage, ChatMessageResponse, record_weight=4),
    Collection(VisitPlan, VisitPlanResponse),
]

COLLECTIONS_BY_NAME = {collection.model.sync_collection: collection for collection in COLLECTIONS}
