from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.diary.illness.models import IllnessEntry, IllnessEpisode
from plainlab.diary.illness.reports import link_illness_episodes
from plainlab.diary.illness.schemas import IllnessEntryInput, IllnessEpisodeInput
from plainlab.diary.records import delete_records, get_record, upsert_record
from plainlab.errors import InvalidFieldError
from plainlab.profiles.models import Profile
from plainlab.reports.regeneration import load_reports


def save_episode(
    session: Session, profile: Profile, episode_id: str, episode_input: IllnessEpisodeInput
) -> IllnessEpisode:
    episode = upsert_record(session, IllnessEpisode, profile, episode_id, dict(episode_input))
    entries = session.scalars(
        select(IllnessEntry).where(IllnessEntry.profile_id == profile.id, IllnessEntry.episode_id == episode_id)
    )
    if not all(episode.contains_date(entry.at.date()) for entry in entries):
        raise InvalidFieldError("startDate", "startDate and endDate must enclose the episode's entries")
    link_illness_episodes(session, profile, load_reports(session, profile))
    return episode


def delete_episode(session: Session, profile: Profile, episode_id: str) -> None:
    delete_records(session, IllnessEntry, profile, IllnessEntry.episode_id == episode_id)
    delete_records(session, IllnessEpisode, profile, IllnessEpisode.id == episode_id)
    link_illness_episodes(session, profile, load_reports(session, profile))


def save_entry(session: Session, profile: Profile, entry_id: str, entry_input: IllnessEntryInput) -> IllnessEntry:
    episode = get_record(session, IllnessEpisode, profile, entry_input.episode_id)
    if not episode.contains_date(entry_input.at.date()):
        raise InvalidFieldError("at", "at must lie between the episode's startDate and endDate")
    return upsert_record(session, IllnessEntry, profile, entry_id, dict(entry_input))


def delete_entry(session: Session, profile: Profile, entry_id: str) -> None:
    delete_records(session, IllnessEntry, profile, IllnessEntry.id == entry_id)
