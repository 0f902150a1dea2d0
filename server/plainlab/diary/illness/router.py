from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from plainlab.dependencies import DatabaseSession
from plainlab.diary.illness import service
from plainlab.diary.illness.schemas import (
    IllnessEntryInput,
    IllnessEntryResponse,
    IllnessEpisodeInput,
    IllnessEpisodeResponse,
)
from plainlab.ownership import OwnedProfile
from plainlab.schemas import ClientId

router = APIRouter(prefix="/profiles/{profileId}", tags=["illness"])

EpisodeId = Annotated[ClientId, Path(alias="episodeId")]
EntryId = Annotated[ClientId, Path(alias="entryId")]


@router.put("/illness-episodes/{episodeId}")
def save_illness_episode(
    episode_id: EpisodeId, body: IllnessEpisodeInput, session: DatabaseSession, profile: OwnedProfile
) -> IllnessEpisodeResponse:
    return IllnessEpisodeResponse.model_validate(service.save_episode(session, profile, episode_id, body))


@router.delete("/illness-episodes/{episodeId}", status_code=HTTPStatus.NO_CONTENT)
def delete_illness_episode(episode_id: EpisodeId, session: DatabaseSession, profile: OwnedProfile) -> None:
    service.delete_episode(session, profile, episode_id)


@router.put("/illness-entries/{entryId}")
def save_illness_entry(
    entry_id: EntryId, body: IllnessEntryInput, session: DatabaseSession, profile: OwnedProfile
) -> IllnessEntryResponse:
    return IllnessEntryResponse.model_validate(service.save_entry(session, profile, entry_id, body))


@router.delete("/illness-entries/{entryId}", status_code=HTTPStatus.NO_CONTENT)
def delete_illness_entry(entry_id: EntryId, session: DatabaseSession, profile: OwnedProfile) -> None:
    service.delete_entry(session, profile, entry_id)
