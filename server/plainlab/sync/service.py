from collections import defaultdict

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.orm import Session

from plainlab.profiles.models import Profile
from plainlab.sync.collections import COLLECTIONS_BY_NAME
from plainlab.sync.models import SyncChange
from plainlab.sync.schemas import ChangedRecords, SyncResponse

MAX_PAGE_WEIGHT = 1000


def read_changes(session: Session, profile: Profile, cursor: int) -> SyncResponse:
    """Return one page of the records that changed after `cursor`."""
    changes = session.execute(
        select(SyncChange.collection, SyncChange.record_id, SyncChange.revision)
        .where(SyncChange.profile_id == profile.id, SyncChange.revision > cursor)
        .order_by(SyncChange.revision)
        .limit(MAX_PAGE_WEIGHT + 1)
    )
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
        model = COLLECTIONS_BY_NAME[name].model
        records = session.scalars(select(model).where(model.profile_id == profile.id, model.id.in_(record_ids))).all()
        changed[name] = records
        if deleted_ids := set(record_ids) - {str(record.id) for record in records}:
            deleted[to_camel(name)] = sorted(deleted_ids)
    return SyncResponse(
        cursor=cursor, has_more=has_more, changed=ChangedRecords.model_validate(changed), deleted=deleted
    )
