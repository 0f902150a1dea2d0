import { buildReport, buildValue, PROFILE } from './fixtures';

export function buildChange(overrides = {}) {
  return {
    direction: 'fell',
    previousDate: '2025-06-09',
    previousValue: '24',
    delta: '-13',
    isBackInRange: false,
    isPhaseDifferent: false,
    ...overrides,
  };
}

/** Two reports, oldest first, in which ferritin falls from 24 to 11. */
export function buildFerritinReports() {
  return [
    buildReport({
      labDate: '2025-06-09',
      values: [buildValue({ value: '24' })],
    }),
    buildReport({
      labDate: '2026-06-09',
      headline: 'Some results are worth a look',
      summary: 'Below the lab’s range: Ferritin.',
      doctorQuestions: ['What could explain that?', 'When should I retest?'],
      values: [buildValue({ value: '11', flag: 'low', change: buildChange() })],
    }),
  ];
}

export function buildSummary(reports, overrides = {}) {
  return {
    id: PROFILE.id,
    profileId: PROFILE.id,
    headline: 'Most results are in range',
    text: 'Ferritin fell over the last 3 tests.',
    doctorQuestions: [],
    watchedCodes: ['ferritin'],
    basedOnReportIds: reports.map(report => report.id),
    latestLabDate: reports[reports.length - 1].labDate,
    ...overrides,
  };
}

export function buildReminder(overrides = {}) {
  return {
    id: 'reminder-ferritin',
    profileId: PROFILE.id,
    analyteCode: 'ferritin',
    displayName: 'Ferritin',
    dueDate: '2026-09-20',
    done: false,
    ...overrides,
  };
}
