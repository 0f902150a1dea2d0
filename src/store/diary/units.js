import { api } from '../../api/generated/endpoints';
import { enums } from '../../api/generated/limits';
import { selectUser } from '../account';
import { selectEdits } from '../outbox/slice';
import { putRecord } from '../outbox/thunks';

/** The choices of each unit preference, by its field of the user. */
export const UNIT_OPTIONS = {
  glucoseUnit: enums.GlucoseUnit,
  weightUnit: enums.WeightUnit,
  temperatureUnit: enums.TemperatureUnit,
};

// Exists only in the outbox: once an edit is sent, the user's own field holds the unit.
const COLLECTION = 'unitPreferences';

// Not a collection selector, since the edits of all profiles count, in their order.
const selectUnsentUnit = (state, name) =>
  selectEdits(state).findLast(
    edit => edit.collection === COLLECTION && edit.recordId === name,
  )?.record.unit;

/** `name` is a key of UNIT_OPTIONS. */
export const selectUnit = (state, name) =>
  selectUnsentUnit(state, name) ??
  selectUser(state)?.[name] ??
  UNIT_OPTIONS[name][0];

export const saveUnit = (name, unit) =>
  putRecord({
    collection: COLLECTION,
    record: { id: name, unit },
    endpoint: api.endpoints.updateAccount,
    args: { accountUpdate: { [name]: unit } },
  });
