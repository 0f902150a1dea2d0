from collections import defaultdict
from functools import cache

from pydantic.alias_generators import to_camel
from sqlalchemy import ARRAY, Select, Text, any_, bindparam, cast, select
from sqlalchemy.orm import Session

from plainlab.profiles.models import Profile
from plainlab.sync.collections import COLLECTIONS_BY_NAME
from plainlab.sync.models import SyncChange, SyncedRecord
from plainlab.sync.schemas import ChangedRecords, SyncResponse

MAX_PAGE_WEIGHT = 1000

SELECT_CHANGES = (
    select(SyncChange.collection, SyncChange.record_id, SyncChange.revision)
    .where(SyncChange.profile_id == bindparam("profile_id"), SyncChange.revision > bindparam("cursor"))
    .order_by(SyncChange.revision)
    .limit(MAX_PAGE_WEIGHT + 1)
)


def read_changes(session: Session, profile: Profile, cursor: int) -> SyncResponse:
    """Return one page of the records that changed after `cursor`."""
    changes = session.execute(SELECT_CHANGES, {"profile_id": profile.id, "cursor": cursor})
    record_ids_by_collection = defaultdict(list)
    page_weight = 0
    has_more = False
    for name, record_id, revision in changes:
        if page_weight >= MAX_PAGE_WEIGHT:
            has_more = True
            break
        record_ids_by_collection[name].append(record_id)
        page_weight += COLLECTIONS_BY_NAME[name].record_weight
        cursor = revision

    changed = {}
    deleted = {}
    for name, record_ids in record_ids_by_collection.items():
        records = session.scalars(build_record_query(name), {"profile_id": profile.id, "ids": record_ids}).all()
        changed[name] = records
        if deleted_ids := set(record_ids) - {str(record.id) for record in records}:
            deleted[to_camel(name)] = sorted(deleted_ids)
    return SyncResponse(
        cursor=cursor, has_more=has_more, changed=ChangedRecords.model_validate(changed), deleted=deleted
    )


@cache
def build_record_query(collection_name: str) -> Select[SyncedRecord]:
    """The ids are one array, unlike those of IN, so that pages of any size share a prepared statement."""
    model = COLLECTIONS_BY_NAME[collection_name].model
    record_ids = cast(bindparam("ids", type_=ARRAY(Text)), ARRAY(model.id.type))
    return select(model).where(model.profile_id == bindparam("profile_id"), model.id == any_(record_ids))
