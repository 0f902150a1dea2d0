"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import mkdtemp
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from dev.settings import SERVER_DIRECTORY, DevSettings
from plainlab.database import CONNECT_TIMEOUT_SECONDS
from plainlab.settings import Settings


def connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def get_alembic_config(database_url: str) -> Config:
    return Config(toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(get_alembic_config(database_url), "head")


def drop_storage(settings: Settings) -> None:
    """Remove the database, the Redis keys and the files that `settings` names."""
    with connect_to_server(settings.database_url) as connection:
        name = sql.Identifier(get_database_name(settings.database_url))
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    delete_redis_keys(settings)
    shutil.rmtree(settings.file_directory, ignore_errors=True)


def delete_redis_keys(settings: Settings) -> None:
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            redis.delete(key)


@contextmanager
def create_temporary_storage() -> Iterator[DevSettings]:
    """Yield settings with a migrated database, Redis keys and a file directory of their own."""
    name = f"plainlab_test_{uuid4().hex[:12]}"
    database_url = make_url(DevSettings().database_url).set(database=name).render_as_string(hide_password=False)
    settings = DevSettings(database_url=database_url, redis_key_prefix=name, file_directory=Path(mkdtemp(prefix=name)))
    try:
        prepare_database(database_url)
        yield settings
    finally:
        drop_storage(settings)
