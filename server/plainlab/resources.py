"""The connections of one process, and the transaction boundary of a request or task."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial

from redis import Redis
from sqlalchemy.orm import Session, sessionmaker

from plainlab.account.locking import get_locked_user_id
from plainlab.database import create_database_engine, pop_after_commit_callbacks
from plainlab.file_store import FileStore
from plainlab.settings import Settings
from plainlab.sync.change_log import track_changes, write_change_log
from plainlab.sync.events import publish_change_event
from plainlab.task_queue import create_celery

logger = logging.getLogger(__name__)

REDIS_TIMEOUT_SECONDS = 2


class Resources:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.engine = create_database_engine(settings.database_url)
        self._session_factory = sessionmaker(self.engine, expire_on_commit=False)
        track_changes(self._session_factory)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self.redis = Redis.from_url(
            settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS, socket_connect_timeout=REDIS_TIMEOUT_SECONDS
        )
        self.celery = create_celery(settings)
        self.file_store = FileStore(
            settings.file_directory, [key.get_secret_value() for key in settings.file_encryption_keys]
        )

    @contextmanager
    def open_session(self) -> Iterator[Session]:
        """Yield a session and commit it once, with its sync change log. Then run the deferred side effects."""
        with self._session_factory() as session:
            yield session
            profile_ids = write_change_log(session)
            session.commit()
            callbacks = pop_after_commit_callbacks(session)
            if user_id := get_locked_user_id(session):
                callbacks.append(partial(publish_change_event, self.redis, self.settings, user_id, profile_ids))

        for callback in callbacks:
            try:
                callback()
            except Exception:
                # The data is committed. Polling and the periodic tasks make up for a lost side effect.
                logger.exception("after-commit callback failed")

    def open_read_session(self) -> Session:
        """Return a session that saves no change to its objects. Opening and closing it involves no I/O.

        It sends no BEGIN or COMMIT: under READ COMMITTED, each statement has a snapshot of its own in either case.
        """
        return Session(self._autocommit_engine, autoflush=False)

    def close(self) -> None:
        self.engine.dispose()
        self.redis.close()
        self.celery.close()
