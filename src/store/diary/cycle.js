import { api } from '../../api/generated/endpoints';
import { countDaysBetween, listDates } from '../../utils/dates';
import { selectActiveProfileId } from '../account';
import { selectHasPendingEdits } from '../outbox/slice';
import { patchRecord } from '../outbox/thunks';
import { createCollectionSelectors } from '../records';
import { compareLatestStartFirst, createRecordEdits } from './edits';

const NO_ANALYSIS = {
  cycles: [],
  predictions: [],
  averageCycleDays: null,
  averagePeriodDays: null,
};
const EMPTY_DAY = { flow: 'none', symptoms: [], note: '' };

/** By date, which is a cycle day's id. */
export const { selectEntities: selectCycleDays } =
  createCollectionSelectors('cycleDays');

export const { selectAll: selectReproductiveStates } =
  createCollectionSelectors('reproductiveStates', compareLatestStartFirst);

const { selectAll: selectCycleSummaries } =
  createCollectionSelectors('cycleSummaries');

export const selectCycleAnalysis = state =>
  selectCycleSummaries(state)[0]?.analysis ?? NO_ANALYSIS;

export const selectCycleDay = (state, date, profileId) =>
  selectCycleDays(state, profileId)[date] ?? EMPTY_DAY;

/** Whether the analysis has yet to reflect an edit. */
export const selectIsCycleOutdated = state =>
  selectHasPendingEdits(state, 'cycleDays') ||
  selectHasPendingEdits(state, 'reproductiveStates');

const dayEdits = createRecordEdits({
  collection: 'cycleDays',
  saveEndpoint: api.endpoints.saveCycleDay,
  deleteEndpoint: api.endpoints.deleteCycleDay,
  getPathArgs: ({ date }) => ({ date }),
  bodyName: 'cycleDayInput',
});

export const {
  saveRecord: saveReproductiveState,
  removeRecord: deleteReproductiveState,
} = createRecordEdits({
  collection: 'reproductiveStates',
  saveEndpoint: api.endpoints.saveReproductiveState,
  deleteEndpoint: api.endpoints.deleteReproductiveState,
  getPathArgs: ({ id }) => ({ stateId: id }),
  bodyName: 'reproductiveStateInput',
});

/** Merges `changes` into the day. A day with nothing left in it is deleted. */
export const updateCycleDay =
  (profileId, date, changes) => (dispatch, getState) => {
    const day = {
      ...selectCycleDay(getState(), date, profileId),
      ...changes,
      id: date,
      date,
      profileId,
    };
    const isEmpty =
      day.flow === 'none' && day.symptoms.length === 0 && !day.note;
    dispatch(isEmpty ? dayEdits.removeRecord(day) : dayEdits.saveRecord(day));
  };

/** Logs a medium flow on each day of the range that has no flow yet. */
export const logPeriod =
  ({ startDate, endDate }) =>
  (dispatch, getState) => {
    const profileId = selectActiveProfileId(getState());
    listDates(startDate, countDaysBetween(startDate, endDate) + 1)
      .filter(date => selectCycleDay(getState(), date).flow === 'none')
      .forEach(date =>
        dispatch(updateCycleDay(profileId, date, { flow: 'medium' })),
      );
  };

/** A null `selectedCyclePhase` returns the report to the phase from the cycle log. */
export const setReportPhase = (report, selectedCyclePhase) =>
  patchRecord({
    collection: 'reports',
    profileId: report.profileId,
    record: { id: report.id, selectedCyclePhase },
    endpoint: api.endpoints.updateReport,
    args: { reportId: report.id, reportUpdate: { selectedCyclePhase } },
  });
