import shutil

import hypothesis
import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.database import create_temporary_storage, delete_redis_keys
from plainlab.models import metadata
from tests.support.accounts import TestAccount

# Timing checks fail at random on a busy machine, and on the example that first loads a vocabulary.
hypothesis.settings.register_profile(
    "plainlab", deadline=None, database=None, suppress_health_check=[hypothesis.HealthCheck.too_slow]
)
hypothesis.settings.load_profile("plainlab")


@pytest.fixture(scope="session")
def settings():
    with create_temporary_storage() as settings:
        yield settings


@pytest.fixture(scope="session")
def running_client(settings):
    with TestClient(create_dev_app(settings)) as client:
        yield client


@pytest.fixture
def client(running_client, settings):
    """An anonymous client of an API with empty storage."""
    yield running_client
    with running_client.app.state.resources.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            connection.execute(table.delete())
    delete_redis_keys(settings)
    shutil.rmtree(settings.file_directory, ignore_errors=True)


@pytest.fixture
def resources(client):
    return client.app.state.resources


@pytest.fixture
def mailer(client):
    return client.app.state.mailer


@pytest.fixture
def account(client):
    """A signed-in lifetime account with one profile."""
    return TestAccount(client, "anna@example.com")


@pytest.fixture
def free_account(client):
    return TestAccount(client, "free@example.com", is_lifetime=False)


@pytest.fixture
def other_account(client):
    return TestAccount(client, "other@example.com")
