import { nanoid } from '@reduxjs/toolkit';
import { fireEvent, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { PROFILE } from './fixtures';
import { settleApp } from './renderApp';

export const TODAY = '2027-01-10';

/** Sets the phone's clock to noon on TODAY. Call it before rendering. */
export function setClockToToday() {
  jest.setSystemTime(parseISO(`${TODAY}T12:00`));
}

export const buildRange = (startDate, endDate) => ({ startDate, endDate });

/** A first period on 2–6 January, as the server analyses it. */
export const CYCLE_ANALYSIS = {
  cycles: [
    {
      kind: 'current',
      period: buildRange('2027-01-02', '2027-01-06'),
      lengthDays: null,
      fertileWindow: buildRange('2027-01-14', '2027-01-18'),
      phases: [
        { ...buildRange('2027-01-02', '2027-01-13'), phase: 'follicular' },
        { ...buildRange('2027-01-14', '2027-01-18'), phase: 'ovulatory' },
        { ...buildRange('2027-01-19', '2027-01-30'), phase: 'luteal' },
      ],
    },
  ],
  predictions: [
    {
      period: buildRange('2027-01-30', '2027-02-03'),
      fertileWindow: buildRange('2027-01-14', '2027-01-18'),
    },
    {
      period: buildRange('2027-02-27', '2027-03-03'),
      fertileWindow: buildRange('2027-02-11', '2027-02-15'),
    },
  ],
  averageCycleDays: null,
  averagePeriodDays: null,
};

export const EPISODE = {
  id: 'cold',
  profileId: PROFILE.id,
  title: 'Cold',
  startDate: '2027-01-08',
  endDate: null,
};

export function buildIllnessEntry(overrides) {
  return {
    id: nanoid(),
    profileId: PROFILE.id,
    episodeId: EPISODE.id,
    at: '2027-01-09T08:30:00+01:00',
    temperatureC: 37.6,
    medications: [],
    symptoms: [],
    wellbeing: 3,
    note: '',
    ...overrides,
  };
}

export function buildTrackerEntry(overrides) {
  return {
    id: nanoid(),
    profileId: PROFILE.id,
    kind: 'weight',
    at: '2027-01-09T08:30:00+01:00',
    v1: 64.3,
    v2: null,
    unit: 'kg',
    pulse: null,
    mealContext: null,
    note: '',
    ...overrides,
  };
}

/** Serves PUT and DELETE of a diary collection at `path`. Returns the two handlers as mocks. */
export function serveCollection(server, collection, path) {
  const route = `/profiles/:profileId/${path}/:id`;
  return {
    save: server.on(`PUT ${route}`, ({ params, body }) =>
      server.putRecord(collection, { ...body, ...params }),
    ),
    remove: server.on(`DELETE ${route}`, ({ params }) =>
      server.deleteRecord(collection, params.id),
    ),
  };
}

export const listBodies = handler =>
  handler.mock.calls.map(([request]) => request.body);

export const getButton = name => screen.getByRole('button', { name });

export async function pressButton(user, name) {
  await user.press(getButton(name));
  await settleApp();
}

/** Opens the date or time field `label` and picks the local `dateTime`. */
export async function pickDate(user, label, dateTime) {
  await user.press(getButton(new RegExp(`^${label}:`)));
  fireEvent(screen.getByLabelText(label), 'change', parseISO(dateTime));
}

export async function confirmDeletion(user) {
  await pressButton(user, 'Delete');
  await user.press(screen.getAllByRole('button', { name: 'Delete' }).pop());
  await settleApp();
}
