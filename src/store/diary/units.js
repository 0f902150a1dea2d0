import { api } from '../../api/generated/endpoints';
import { enums } from '../../api/generated/limits';
import { selectUser } from '../account';
import { putRecord } from '../outbox/thunks';
import { createCollectionSelectors } from '../records';

/** The choices of each unit preference, by its field of the user. */
export const UNIT_OPTIONS = {
  glucoseUnit: enums.GlucoseUnit,
  weightUnit: enums.WeightUnit,
  temperatureUnit: enums.TemperatureUnit,
};

// Exists only in the outbox: once an edit is sent, the user's own field holds the unit.
const COLLECTION = 'unitPreferences';

const { selectById: selectUnsentUnit } = createCollectionSelectors(COLLECTION);

/** `name` is a key of UNIT_OPTIONS. */
export const selectUnit = (state, name) =>
  selectUnsentUnit(state, name)?.unit ??
  selectUser(state)?.[name] ??
  UNIT_OPTIONS[name][0];

export const saveUnit = (name, unit) =>
  putRecord({
    collection: COLLECTION,
    record: { id: name, unit },
    endpoint: api.endpoints.updateAccount,
    args: { accountUpdate: { [name]: unit } },
  });
