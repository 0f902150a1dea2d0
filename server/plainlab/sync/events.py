"""Change events go through Redis, so that any API process can serve a user's WebSocket."""

import json
from collections.abc import Sequence
from uuid import UUID

from redis import Redis

from plainlab.settings import Settings


def get_event_channel(settings: Settings, user_id: UUID) -> str:
    return f"{settings.redis_key_prefix}:events:{user_id}"


def publish_change_event(redis: Redis, settings: Settings, user_id: UUID, profile_ids: Sequence[UUID]) -> None:
    """Tell the user's phones to reload the account and to sync `profile_ids`. The event holds no health data."""
    event = {"type": "changed", "profileIds": [str(profile_id) for profile_id in profile_ids]}
    redis.publish(get_event_channel(settings, user_id), json.dumps(event))
