from collections.abc import Callable
from datetime import UTC, datetime
from decimal import Decimal
from enum import Enum as PythonEnum
from typing import Any, ClassVar

from pydantic import TypeAdapter
from pydantic_core import from_json
from sqlalchemy import DateTime, Dialect, Engine, Enum, MetaData, Numeric, Text, TypeDecorator, create_engine, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session

POOL_SIZE = 16
CONNECT_TIMEOUT_SECONDS = 5


class ExactNumeric(TypeDecorator[Decimal]):
    """A NUMERIC column that saves a change from 11 to 11.0, which the ORM would skip because the two are equal."""

    impl = Numeric
    cache_ok = True

    def compare_values(self, x: object, y: object) -> bool:
        return str(x) == str(y)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        Decimal: ExactNumeric,
        datetime: DateTime(timezone=True),
        # Stored as plain strings, so that a new member needs no migration.
        PythonEnum: Enum(
            PythonEnum, native_enum=False, length=32, values_callable=lambda members: [m.value for m in members]
        ),
    }


class TypedJson(TypeDecorator[Any]):
    """A JSONB column that holds values of `value_type`. Assign a new value: changes in place are not tracked."""

    impl = JSONB(none_as_null=True)
    cache_ok = True

    def __init__(self, value_type: object) -> None:
        super().__init__()
        self.value_type = value_type
        self._adapter: TypeAdapter[object] = TypeAdapter(value_type)

    def process_bind_param(self, value: object, dialect: Dialect) -> object:
        return self._adapter.dump_python(value, mode="json", exclude_defaults=True)

    def process_result_value(self, value: object, dialect: Dialect) -> object:
        return self._adapter.validate_python(value)

    def compare_values(self, x: object, y: object) -> bool:
        # As in ExactNumeric, equal decimals inside the value can still differ.
        return x is y or (x == y and self._adapter.dump_json(x) == self._adapter.dump_json(y))


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        # Reusing the latest connection keeps its prepared statements and caches warm.
        pool_use_lifo=True,
        # Several times faster than json.loads, and a report holds over a hundred JSON values.
        json_deserializer=from_json,
        # Statement parameters hold health data and must not reach the log in an error message.
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    )


def get_current_time() -> datetime:
    return datetime.now(UTC)


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    """Defer a side effect until the transaction has committed. It is dropped on rollback."""
    session.info.setdefault("after_commit_callbacks", []).append(callback)


def pop_after_commit_callbacks(session: Session) -> list[Callable[[], object]]:
    return list(session.info.pop("after_commit_callbacks", []))
