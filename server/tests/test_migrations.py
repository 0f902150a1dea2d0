from alembic import command

from dev.database import get_alembic_config


def test_migrations_produce_the_schema_of_the_models(settings):
    # `check` raises when autogenerate would write a migration.
    assert command.check(get_alembic_config(settings.database_url)) is None
