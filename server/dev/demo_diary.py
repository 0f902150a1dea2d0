"""An invented diary that ends today, for the demo account and the benchmark."""

import math
from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from itertools import accumulate, cycle, takewhile
from random import Random

from sqlalchemy.orm import Session

from plainlab.diary.cycle.models import CycleDay
from plainlab.diary.cycle.periods import Flow
from plainlab.diary.cycle.service import refresh_cycle
from plainlab.diary.illness.models import IllnessEntry, IllnessEpisode
from plainlab.diary.records import DiaryRecord
from plainlab.diary.trackers.models import Habit, HabitDay, MealContext, TrackerEntry, TrackerKind
from plainlab.profiles.models import Profile

DAYS_SINCE_PERIOD_START = 8
CYCLE_LENGTHS = [28, 29, 27, 28, 30, 26]
PERIOD = [
    (Flow.MEDIUM, ["cramps"]),
    (Flow.HEAVY, ["cramps", "tired"]),
    (Flow.MEDIUM, []),
    (Flow.LIGHT, []),
    (Flow.LIGHT, []),
]
HABIT_PROBABILITIES = {"Walk": 0.75, "Water": 0.85}
STREAK_DAYS = 3
# Days since the start, hour, temperature, wellbeing, symptoms and medications.
COLD_ENTRIES = [
    (0, 9, 37.4, 3, ["sore_throat"], []),
    (0, 21, 38.3, 2, ["sore_throat", "headache"], ["Paracetamol"]),
    (1, 8, 38.6, 1, ["cough", "chills"], ["Paracetamol"]),
    (1, 20, 37.6, 3, ["cough", "runny_nose"], ["Nasal spray"]),
]
DEMO_DAY_COUNT = 240
COLD_START_DAYS_AGO = 2


def seed_demo_diary(session: Session, profile: Profile, day_count: int = DEMO_DAY_COUNT) -> None:
    random = Random(day_count)
    days = [get_past_date(days_ago) for days_ago in range(1, day_count + 1)]
    habits = [Habit(id=name.lower(), name=name) for name in HABIT_PROBABILITIES]
    episode = IllnessEpisode(id="cold", title="Cold", start_date=get_past_date(COLD_START_DAYS_AGO))
    add_records(session, profile, [*habits, episode])

    records: list[DiaryRecord] = [*build_cycle_days(day_count), *build_cold_entries(episode)]
    for index, day in enumerate(days):
        records += build_tracker_entries(day, index, random)
        records += [
            HabitDay(id=HabitDay.build_id(habit.id, day), habit_id=habit.id, date=day)
            for habit in habits
            if index < STREAK_DAYS or random.random() < HABIT_PROBABILITIES[habit.name]
        ]
    add_records(session, profile, records)
    refresh_cycle(session, profile)


def add_records(session: Session, profile: Profile, records: list[DiaryRecord]) -> None:
    for record in records:
        record.profile_id = profile.id
    session.add_all(records)
    session.flush()


def get_past_date(days_ago: int) -> date:
    return date.today() - timedelta(days=days_ago)


def get_local_time(day: date, hour: int) -> datetime:
    return datetime.combine(day, time(hour)).astimezone()


def build_cycle_days(day_count: int) -> Iterator[CycleDay]:
    starts = accumulate(cycle(CYCLE_LENGTHS), initial=DAYS_SINCE_PERIOD_START)
    for start_days_ago in takewhile(lambda days_ago: days_ago <= day_count, starts):
        for index, (flow, symptoms) in enumerate(PERIOD):
            day = get_past_date(start_days_ago - index)
            yield CycleDay(id=day.isoformat(), date=day, flow=flow, symptoms=symptoms, note="")


def build_cold_entries(episode: IllnessEpisode) -> Iterator[IllnessEntry]:
    for day_index, hour, temperature_c, wellbeing, symptoms, medications in COLD_ENTRIES:
        yield IllnessEntry(
            id=f"cold-{day_index}-{hour}",
            episode_id=episode.id,
            at=get_local_time(episode.start_date + timedelta(days=day_index), hour),
            temperature_c=temperature_c,
            wellbeing=wellbeing,
            symptoms=symptoms,
            medications=medications,
            note="",
        )


def build_tracker_entries(day: date, days_ago: int, random: Random) -> Iterator[TrackerEntry]:
    weight = 66.3 - 2 * math.cos(days_ago / 90) + random.uniform(-0.15, 0.15)
    fields_by_kind: dict[TrackerKind, dict[str, object]] = {
        TrackerKind.BP: {
            "v1": random.randint(113, 125),
            "v2": random.randint(73, 81),
            "pulse": random.randint(62, 74),
            "unit": "mmHg",
        },
        TrackerKind.GLUCOSE: {"v1": random.randint(48, 56) / 10, "unit": "mmol/L", "meal_context": MealContext.FASTING},
        TrackerKind.WEIGHT: {"v1": round(weight, 1), "unit": "kg"},
        TrackerKind.SLEEP: {"v1": random.randrange(380, 500, 10), "unit": "min"},
    }
    for kind, fields in fields_by_kind.items():
        yield TrackerEntry(id=f"{kind}-{day}", kind=kind, at=get_local_time(day, 8), note="", **fields)
