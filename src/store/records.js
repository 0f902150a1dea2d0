import { createSelector, createSlice } from '@reduxjs/toolkit';
import { accountReceived, selectActiveProfileId } from './account';
import { selectEditedRecords } from './outbox/slice';
import { changesReceived, pruneProfiles } from './sync/slice';

const NO_RECORDS = {};

function upsertRecord(state, profileId, collection, record) {
  state[profileId] ??= {};
  state[profileId][collection] ??= {};
  state[profileId][collection][record.id] = record;
}

function removeRecord(state, profileId, collection, id) {
  delete state[profileId]?.[collection]?.[id];
}

/**
 * Every synced record, as `{ [profileId]: { [collection]: { [id]: record } } }`. Collections
 * that this version does not read are stored too, because the cursor moves past them.
 */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: {},
  reducers: {
    recordUpserted(state, { payload: { profileId, collection, record } }) {
      upsertRecord(state, profileId, collection, record);
    },
    recordRemoved(state, { payload: { profileId, collection, id } }) {
      removeRecord(state, profileId, collection, id);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(
        changesReceived,
        (state, { payload: { profileId, changed, deleted } }) => {
          for (const [collection, ids] of Object.entries(deleted)) {
            ids.forEach(id => removeRecord(state, profileId, collection, id));
          }
          for (const [collection, records] of Object.entries(changed)) {
            records.forEach(record =>
              upsertRecord(state, profileId, collection, record),
            );
          }
        },
      )
      .addCase(accountReceived, (state, { payload }) =>
        pruneProfiles(state, payload.profiles),
      );
  },
});

export const { recordUpserted, recordRemoved } = recordsSlice.actions;

/**
 * Returns the selectors of a synced collection, with the outbox's edits applied. `selectAll` and
 * `selectEntities` read the active profile unless given a profile id;
 * `selectById` searches every profile.
 */
export function createCollectionSelectors(collection, compareRecords) {
  const selectEntities = (state, profileId = selectActiveProfileId(state)) =>
    selectEditedRecords(state)[profileId]?.[collection] ?? NO_RECORDS;

  const toSortedList = records =>
    compareRecords ? records.sort(compareRecords) : records;

  return {
    selectEntities,
    selectAll: createSelector([selectEntities], entities =>
      toSortedList(Object.values(entities)),
    ),
    selectAllProfiles: createSelector([selectEditedRecords], records =>
      toSortedList(
        Object.values(records).flatMap(collections =>
          Object.values(collections[collection] ?? NO_RECORDS),
        ),
      ),
    ),
    selectById: (state, id) =>
      Object.values(selectEditedRecords(state)).find(
        collections => collections[collection]?.[id],
      )?.[collection][id],
  };
}
