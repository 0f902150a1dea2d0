import { nanoid } from '@reduxjs/toolkit';
import { selectActiveProfileId } from '../account';
import { deleteRecord, putRecord } from '../outbox/thunks';

/**
 * Returns the `saveRecord` and `removeRecord` thunks of a diary collection, which work offline.
 *
 * @param {object} options
 * @param {(record: object) => object} options.getPathArgs The arguments that identify a record.
 * @param {string} [options.bodyName] The argument that carries the record.
 */
export function createRecordEdits({
  collection,
  saveEndpoint,
  deleteEndpoint,
  getPathArgs,
  bodyName,
}) {
  const saveRecord = fields => (dispatch, getState) => {
    const {
      id = nanoid(),
      profileId = selectActiveProfileId(getState()),
      ...body
    } = fields;
    const record = { ...body, id, profileId };
    dispatch(
      putRecord({
        collection,
        profileId,
        record,
        endpoint: saveEndpoint,
        args: {
          profileId,
          ...getPathArgs(record),
          ...(bodyName && { [bodyName]: body }),
        },
      }),
    );
    return record;
  };

  const removeRecord = record =>
    deleteRecord({
      collection,
      profileId: record.profileId,
      recordId: record.id,
      endpoint: deleteEndpoint,
      args: { profileId: record.profileId, ...getPathArgs(record) },
    });

  return { saveRecord, removeRecord };
}

export const compareLatestStartFirst = (left, right) =>
  right.startDate.localeCompare(left.startDate) ||
  left.id.localeCompare(right.id);
