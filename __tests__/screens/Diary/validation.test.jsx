// The server's tests read the same cases, which keeps the two sides in agreement.
import { fireEvent, screen } from '@testing-library/react-native';
import cases from '../../../server/tests/diary/validation_cases.json';
import {
  EPISODE,
  listBodies,
  pressButton,
  serveCollection,
  setClockToToday,
} from '../../support/diary';
import { buildAccount } from '../../support/fixtures';
import { renderApp } from '../../support/renderApp';

const LABELS = { bp: 'Systolic (top)', glucose: 'Glucose', weight: 'Weight' };

beforeEach(setClockToToday);

function enterText(label, number) {
  fireEvent.changeText(
    screen.getByLabelText(label),
    String(number).replace('.', ','),
  );
}

it.each(cases.trackerEntries)(
  'sends the tracker entry %j only if it is valid',
  async ({ isValid, ...entry }) => {
    const { kind, unit, v1, v2 } = entry;
    const { user, server } = await renderApp({
      route: 'TrackerEntry',
      params: { kind },
      account: buildAccount({ user: { [`${kind}Unit`]: unit } }),
    });
    const { save } = serveCollection(
      server,
      'trackerEntries',
      'tracker-entries',
    );

    if (kind === 'sleep') {
      enterText('Hours', Math.floor(v1 / 60));
      enterText('Minutes', v1 % 60);
    } else {
      enterText(LABELS[kind], v1);
    }
    if (v2) {
      enterText('Diastolic (bottom)', v2);
    }
    await pressButton(user, 'Save');

    expect(listBodies(save)).toMatchObject(isValid ? [entry] : []);
  },
);

it.each(cases.temperatures)(
  'sends the temperature %j only if it is valid',
  async ({ isValid, temperatureC }) => {
    const { user, server } = await renderApp({
      route: 'IllnessEntry',
      params: { episodeId: EPISODE.id },
      records: { illnessEpisodes: [EPISODE] },
    });
    const { save } = serveCollection(
      server,
      'illnessEntries',
      'illness-entries',
    );

    await user.press(screen.getByRole('radio', { name: 'Bad' }));
    enterText('Temperature', temperatureC);
    await pressButton(user, 'Save');

    expect(listBodies(save)).toMatchObject(isValid ? [{ temperatureC }] : []);
  },
);
