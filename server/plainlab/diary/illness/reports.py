from collections.abc import Iterable
from datetime import date

from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.diary.illness.models import IllnessEpisode
from plainlab.profiles.models import Profile
from plainlab.reports.models import Report


def link_illness_episodes(session: Session, profile: Profile, reports: Iterable[Report]) -> None:
    """Point each report at the latest episode that contains its lab date."""
    episodes = session.scalars(
        select(IllnessEpisode)
        .where(IllnessEpisode.profile_id == profile.id)
        .order_by(IllnessEpisode.start_date.desc(), IllnessEpisode.id)
    ).all()
    for report in reports:
        episode_id = _find_episode_id(episodes, report.lab_date) if report.lab_date else None
        # Assigning an equal value would make the next flush compare every column of the report.
        if report.illness_episode_id != episode_id:
            report.illness_episode_id = episode_id


def _find_episode_id(episodes: Iterable[IllnessEpisode], day: date) -> str | None:
    return next((episode.id for episode in episodes if episode.contains_date(day)), None)
