"""A challenge stays in Redis until its first use or its expiry. It is valid only in the scope that issued it."""

import json

from fido2.utils import websafe_decode

from plainlab.resources import Resources

CHALLENGE_LIFETIME_SECONDS = 300

# What Fido2Server returns from the first step of a ceremony and needs for the second.
type CeremonyState = dict[str, str]


def get_challenge_key(resources: Resources, scope: str, challenge: bytes) -> str:
    return f"{resources.settings.redis_key_prefix}:challenges:{scope}:{challenge.hex()}"


def store_challenge(resources: Resources, scope: str, state: CeremonyState) -> None:
    key = get_challenge_key(resources, scope, websafe_decode(state["challenge"]))
    resources.redis.set(key, json.dumps(state), ex=CHALLENGE_LIFETIME_SECONDS)


def consume_challenge(resources: Resources, scope: str, challenge: bytes) -> CeremonyState:
    stored_state = resources.redis.getdel(get_challenge_key(resources, scope, challenge))
    if not isinstance(stored_state, bytes):
        raise ValueError("challenge is unknown, expired or already used")
    return dict(json.loads(stored_state))
