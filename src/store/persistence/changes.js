import { buildKey, getShardName, WHOLE_SLICES } from './layout';

/** Returns the keys whose values differ by reference between two objects. */
function listChangedKeys(previous = {}, next = {}) {
  if (previous === next) {
    return [];
  }
  return [
    ...Object.keys(next).filter(key => previous[key] !== next[key]),
    ...Object.keys(previous).filter(key => !(key in next)),
  ];
}

/** Returns a Map from each changed shard's name to its current records. */
function collectChangedShards(previous, next = {}) {
  const shards = new Map(
    listChangedKeys(previous, next).map(id => [getShardName(id), []]),
  );
  for (const id of Object.keys(next)) {
    shards.get(getShardName(id))?.push(next[id]);
  }
  return shards;
}

/** Returns what turns the stored `previous` state into `next`, except for the cursors. */
export function computeStorageChanges(accountId, previous, next) {
  const entries = {};
  const removedKeys = [];

  for (const slice of WHOLE_SLICES.filter(
    name => previous[name] !== next[name],
  )) {
    entries[buildKey(accountId, slice)] = JSON.stringify(next[slice]);
  }
  for (const profileId of listChangedKeys(previous.records, next.records)) {
    const previousCollections = previous.records[profileId];
    const nextCollections = next.records[profileId];
    for (const collection of listChangedKeys(
      previousCollections,
      nextCollections,
    )) {
      const shards = collectChangedShards(
        previousCollections?.[collection],
        nextCollections?.[collection],
      );
      shards.forEach((records, shardName) => {
        const key = buildKey(
          accountId,
          'records',
          profileId,
          collection,
          shardName,
        );
        if (records.length > 0) {
          entries[key] = JSON.stringify(records);
        } else {
          removedKeys.push(key);
        }
      });
    }
  }
  return { entries, removedKeys };
}
