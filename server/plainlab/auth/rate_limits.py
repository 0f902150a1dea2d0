from http import HTTPStatus

from fastapi import Request
from limits import parse_many
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from plainlab.auth.codes import compute_keyed_hash
from plainlab.dependencies import AppResources
from plainlab.errors import ApiError, ApiErrorCode
from plainlab.resources import Resources


def enforce_rate_limit(resources: Resources, limits: str, subject: str) -> None:
    settings = resources.settings
    storage = RedisStorage(
        settings.redis_url,
        connection_pool=resources.redis.connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:limits",
    )
    limiter = MovingWindowRateLimiter(storage)
    for limit in parse_many(limits):
        # Hashed, so that Redis holds no address.
        if not limiter.hit(limit, compute_keyed_hash(settings, subject)):
            raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, ApiErrorCode.RATE_LIMITED, f"limit of {limit} exceeded")


def limit_client(request: Request, resources: AppResources) -> None:
    client_host = request.client.host if request.client else ""
    enforce_rate_limit(resources, resources.settings.sign_in_limit_per_client, f"client:{client_host}")


def limit_address(resources: Resources, email: str) -> None:
    enforce_rate_limit(resources, resources.settings.code_request_limit_per_address, f"address:{email}")
