"""Checks PostgreSQL and Redis, migrates the database and seeds the test logins: `python -m dev.prepare`."""

import sys

import psycopg
from redis import Redis, RedisError

from dev.database import prepare_database
from dev.logins import seed_logins
from dev.settings import DevSettings
from plainlab.resources import Resources


def main() -> None:
    settings = DevSettings()
    try:
        Redis.from_url(settings.redis_url).ping()
        prepare_database(settings.database_url)
    except RedisError as error:
        sys.exit(f"Redis is unreachable. Start it or set REDIS_URL.\n{error}")
    except psycopg.OperationalError as error:
        sys.exit(f"PostgreSQL is unreachable. Start it or set DATABASE_URL.\n{error}")
    seed_logins(Resources(settings))


if __name__ == "__main__":
    main()
