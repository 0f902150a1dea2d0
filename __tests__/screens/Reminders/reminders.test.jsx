import { act, screen } from '@testing-library/react-native';
import { selectActiveProfileId } from '../../../src/store/account';
import { createTestServices } from '../../support/createTestServices';
import { buildAccount, PROFILE, SECOND_PROFILE } from '../../support/fixtures';
import { buildFerritinReports, buildReminder } from '../../support/history';
import { renderApp, settleApp } from '../../support/renderApp';

const VALUE_DETAIL = {
  route: 'ValueDetail',
  params: { analyteCode: 'ferritin' },
};
const REMINDER_PATH = '/profiles/:profileId/reminders/:id';

beforeEach(() => jest.setSystemTime(new Date(2026, 5, 20)));

async function openApp({
  reminders = [],
  permission = 'granted',
  ...options
} = {}) {
  const services = createTestServices();
  services.notifications.getPermission.mockResolvedValue(permission);
  services.notifications.requestPermission.mockResolvedValue(permission);
  const context = await renderApp({
    services,
    records: { reports: buildFerritinReports(), reminders },
    ...options,
  });
  const { server, user } = context;
  server.on(`DELETE ${REMINDER_PATH}`, ({ params }) =>
    server.deleteRecord('reminders', params.id),
  );
  return {
    ...context,
    putReminder: server.on(`PUT ${REMINDER_PATH}`, ({ params, body }) =>
      server.putRecord('reminders', buildReminder({ id: params.id, ...body })),
    ),
    getScheduled: () =>
      services.notifications.replaceScheduled.mock.lastCall[0],
    async pressButton(name) {
      await user.press(screen.getByRole('button', { name }));
      await settleApp();
    },
  };
}

it('saves a reminder for the chosen number of months', async () => {
  const { pressButton, putReminder } = await openApp(VALUE_DETAIL);
  await pressButton('Set retest reminder');
  await pressButton('One month later');
  await pressButton('Save reminder');
  expect(putReminder.mock.lastCall[0].body).toEqual({
    analyteCode: 'ferritin',
    dueDate: '2026-10-20',
    done: false,
  });
});

it.each([
  ['1', 'One month earlier'],
  ['24', 'One month later'],
])('stops the interval at %s', async (monthCount, stepName) => {
  const { user, pressButton } = await openApp(VALUE_DETAIL);
  await pressButton('Set retest reminder');
  await user.press(screen.getByRole('radio', { name: monthCount }));
  expect(screen.getByRole('button', { name: stepName })).toBeDisabled();
});

it('schedules a reminder that was set offline', async () => {
  const { server, pressButton, getScheduled } = await openApp(VALUE_DETAIL);
  server.isReachable = false;
  await pressButton('Set retest reminder');
  await pressButton('Save reminder');
  expect(getScheduled()).toHaveLength(1);
});

it('schedules synced reminders for the morning of their date', async () => {
  const { getScheduled } = await openApp({ reminders: [buildReminder()] });
  expect(getScheduled().map(entry => entry.timestamp)).toEqual([
    new Date(2026, 8, 20, 9).getTime(),
  ]);
});

it('keeps the test and the person out of the notification text', async () => {
  const { getScheduled } = await openApp({ reminders: [buildReminder()] });
  const [{ title, body }] = getScheduled();
  expect(`${title} ${body}`).not.toMatch(/ferritin|anna/i);
});

it('keeps the reminder and leads to the settings when notifications are denied', async () => {
  const { services, pressButton, putReminder } = await openApp({
    ...VALUE_DETAIL,
    permission: 'denied',
  });
  await pressButton('Set retest reminder');
  await pressButton('Save reminder');
  await pressButton('Turn on notifications');
  expect(putReminder).toHaveBeenCalledTimes(1);
  expect(services.permissions.openSettings).toHaveBeenCalled();
});

it('offers notifications on a phone that has not been asked', async () => {
  await openApp({ reminders: [buildReminder()], permission: 'undetermined' });
  expect(
    screen.getByRole('button', { name: 'Turn on notifications' }),
  ).toBeOnTheScreen();
});

it('cancels the notification of a removed reminder', async () => {
  const { pressButton, getScheduled } = await openApp({
    ...VALUE_DETAIL,
    reminders: [buildReminder()],
  });
  await pressButton('Retest on 20 September 2026');
  await pressButton('Remove reminder');
  expect(getScheduled()).toEqual([]);
});

it('takes a due reminder off Home once it is marked done', async () => {
  const { pressButton } = await openApp({
    reminders: [buildReminder({ dueDate: '2026-06-20' })],
  });
  await pressButton('Mark Ferritin as done');
  expect(screen.queryByText('Time to retest Ferritin')).toBeNull();
});

it('opens the value when its notification is pressed', async () => {
  const { services } = await openApp();
  const [handlePress] = services.notifications.subscribeToPresses.mock.lastCall;
  await act(async () =>
    handlePress({ profileId: PROFILE.id, analyteCode: 'ferritin' }),
  );
  expect(screen.getByRole('heading', { name: 'Ferritin' })).toBeOnTheScreen();
});

describe("a notification of another profile's reminder", () => {
  const account = buildAccount({ profiles: [PROFILE, SECOND_PROFILE] });

  async function pressNotification({ notifications }) {
    const [handlePress] = notifications.subscribeToPresses.mock.lastCall;
    await act(async () =>
      handlePress({ profileId: SECOND_PROFILE.id, analyteCode: 'ferritin' }),
    );
    await settleApp();
  }

  it('activates that profile', async () => {
    const { services, store } = await openApp({ account });
    await pressNotification(services);
    expect(selectActiveProfileId(store.getState())).toBe(SECOND_PROFILE.id);
  });

  it('does not hand a half-typed result to that profile', async () => {
    const { services, store, user } = await openApp({
      account,
      route: 'Review',
    });
    await user.type(screen.getByLabelText('Value'), '5');
    await pressNotification(services);
    expect(selectActiveProfileId(store.getState())).toBe(PROFILE.id);
  });
});
