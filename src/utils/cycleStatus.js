import { containsDate, countDaysBetween } from './dates';

// Looks dates up in the server's cycle analysis. The rules themselves exist only on the server.

/** `states` are sorted by start, the latest first. */
const findState = (states, date) =>
  states.find(state => containsDate(state, date));

/**
 * Returns `{ state }` inside a reproductive state, null without a current cycle, and otherwise
 * `{ dayNumber, phase, nextStartDate, daysUntilNext }`. `daysUntilNext` is negative when overdue.
 */
export function getCycleStatus({ cycles, predictions }, states, today) {
  const activeState = findState(states, today);
  if (activeState) {
    return { state: activeState.state };
  }
  const cycle = cycles.find(({ kind }) => kind === 'current');
  if (!cycle || today < cycle.period.startDate) {
    return null;
  }
  const nextStartDate = predictions[0].period.startDate;
  return {
    dayNumber: countDaysBetween(cycle.period.startDate, today) + 1,
    phase: cycle.phases.find(range => containsDate(range, today))?.phase,
    nextStartDate,
    daysUntilNext: countDaysBetween(today, nextStartDate),
  };
}

/** Returns 'period', 'spotting', 'predicted', 'fertile' or null. */
export function getDayMark(date, flow, { cycles, predictions }, today) {
  if (flow && flow !== 'none') {
    const isInPeriod = cycles.some(({ period }) => containsDate(period, date));
    return isInPeriod || flow !== 'light' ? 'period' : 'spotting';
  }
  // Later predictions count from the first, so they are void once it is overdue.
  const isOverdue = predictions[0]?.period.startDate < today;
  const validPredictions = isOverdue ? predictions.slice(0, 1) : predictions;
  if (validPredictions.some(({ period }) => containsDate(period, date))) {
    return 'predicted';
  }
  const isFertile = [...cycles, ...validPredictions].some(
    ({ fertileWindow }) => fertileWindow && containsDate(fertileWindow, date),
  );
  return isFertile ? 'fertile' : null;
}
