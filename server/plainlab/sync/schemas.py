from typing import TYPE_CHECKING

from pydantic import create_model

from plainlab.schemas import Schema
from plainlab.sync.collections import COLLECTIONS_BY_NAME

if TYPE_CHECKING:
    ChangedRecords = Schema
else:
    ChangedRecords = create_model(
        "ChangedRecords",
        __base__=Schema,
        **{name: (list[collection.schema], []) for name, collection in COLLECTIONS_BY_NAME.items()},
    )


class SyncResponse(Schema):
    # Pass it to the next request.
    cursor: int
    has_more: bool
    changed: ChangedRecords
    # Record ids by collection. A record that moved to another profile counts as deleted from this one.
    deleted: dict[str, list[str]]
