"""Runs migrations against DATABASE_URL, or against the `database_url` attribute of a programmatic Config."""

import os
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Enum

from plainlab.database import ExactNumeric, TypedJson, create_database_engine
from plainlab.models import metadata


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Write storage types into migrations, so that they do not depend on application code."""
    if kind == "type" and isinstance(item, TypedJson):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.JSONB()"
    if kind == "type" and isinstance(item, ExactNumeric):
        return "sa.Numeric()"
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


engine = create_database_engine(context.config.attributes.get("database_url") or os.environ["DATABASE_URL"])
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=metadata, render_item=render_item)
    context.run_migrations()
engine.dispose()
