"""Updates many loaded records with one statement. A flush sends one for each run of rows with the same changes."""

from collections.abc import Mapping

from sqlalchemy import ARRAY, cast, func, update
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import set_committed_value

from plainlab.database import Base


class BulkUpdate[Record: Base]:
    """`model` has the primary key `id`. The ORM does not see these changes, so the caller logs them for sync."""

    def __init__(self, model: type[Record]) -> None:
        self._table = Base.metadata.tables[model.__tablename__]
        self._column_types = {column.key: column.type for column in self._table.columns}
        self._changed_records: set[Record] = set()
        self._changed_names: set[str] = set()

    def assign_values(self, record: Record, values: Mapping[str, object]) -> None:
        """Change the flushed `record` at once, and its row in `execute`."""
        for name, value in values.items():
            if not self._column_types[name].compare_values(getattr(record, name), value):
                set_committed_value(record, name, value)
                self._changed_records.add(record)
                self._changed_names.add(name)

    def execute(self, session: Session) -> None:
        if not self._changed_records:
            return
        names = sorted(self._changed_names)
        arrays = {
            name: cast(
                [getattr(record, name) for record in self._changed_records],
                ARRAY(self._column_types[name], dimensions=1),
            )
            for name in ("id", *names)
        }
        rows = func.unnest(*arrays.values()).table_valued(*arrays).render_derived()
        table = self._table
        session.execute(update(table).where(table.c.id == rows.c.id).values({name: rows.c[name] for name in names}))
