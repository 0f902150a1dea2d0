export const PROFILE = {
  id: 'profile-anna',
  label: 'Anna',
  sex: 'female',
  birthDate: '1990-04-12',
  language: 'en',
};

export const SECOND_PROFILE = {
  id: 'profile-ivan',
  label: 'Ivan',
  sex: 'male',
  birthDate: '1955-09-30',
  language: 'en',
};

const RANK_BY_FLAG = { low: 2, high: 2, discuss: 5, unknown: 6, in_range: 7 };

let idCount = 0;

function createId(prefix) {
  idCount += 1;
  return `${prefix}-${String(idCount).padStart(4, '0')}`;
}

export function buildAccount({ user, ...overrides } = {}) {
  return {
    user: {
      id: 'user-anna',
      email: 'anna@example.com',
      language: 'en',
      glucoseUnit: 'mmol/L',
      weightUnit: 'kg',
      temperatureUnit: '°C',
      entitlement: 'free',
      ...user,
    },
    profiles: [PROFILE],
    passkeys: [],
    remainingReportCount: 3,
    ...overrides,
  };
}

export function buildValue(overrides = {}) {
  const displayName = overrides.displayName ?? 'Ferritin';
  return {
    id: createId('value'),
    analyteCode: displayName.toLowerCase(),
    printedName: displayName,
    displayName,
    value: '42',
    comparator: null,
    textValue: null,
    unit: 'ng/mL',
    refLow: '15',
    refHigh: '150',
    refText: '15 - 150',
    refLabel: '15–150',
    panel: null,
    panelName: null,
    flag: 'in_range',
    explanation: 'Shows your iron stores.',
    fullExplanation: 'Ferritin is a protein that stores iron.',
    rank: RANK_BY_FLAG[overrides.flag ?? 'in_range'],
    notice: null,
    isPrimary: true,
    change: null,
    chartScale: { basis: 'canonical:', factor: 1, offset: 0 },
    cyclePhase: 'none',
    isCycleDataMissing: false,
    reviewReason: null,
    source: { pageIndex: 0 },
    ...overrides,
  };
}

export function buildReport(overrides = {}) {
  return {
    id: createId('report'),
    profileId: PROFILE.id,
    status: 'ready',
    errorCode: null,
    errorDetail: null,
    createdAt: '2026-12-13T09:00:00Z',
    uploadId: null,
    fileName: 'report.pdf',
    files: [{ mediaType: 'application/pdf' }],
    pageCount: 1,
    readPageCount: 1,
    labDate: '2026-12-12',
    labName: 'Northside Laboratory',
    sourceLanguage: 'en',
    printedSex: null,
    printedBirthDate: null,
    reviewReasons: [],
    unreadLines: [],
    duplicateOfId: null,
    selectedCyclePhase: null,
    illnessEpisodeId: null,
    headline: '',
    summary: '',
    doctorQuestions: [],
    values: [buildValue()],
    ...overrides,
  };
}
