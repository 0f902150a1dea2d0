import { syncAccount } from '../../src/store/sync/thunks';
import { selectHistories } from '../../src/store/trends/selectors';
import { buildReport, buildValue } from '../support/fixtures';
import { startStore } from '../support/startStore';

it('does not rebuild the histories when only a pending report changes', async () => {
  const { store, server } = await startStore({
    records: { reports: [buildReport()] },
  });
  const histories = selectHistories(store.getState());

  server.putRecord('reports', buildReport({ status: 'analysing' }));
  await store.dispatch(syncAccount());

  expect(selectHistories(store.getState())).toBe(histories);
});

it.each([
  ['once when they agree', '42', 1],
  ['twice when they differ', '43', 2],
])(
  'counts a result of two reports of one date %s',
  async (_, secondValue, expectedCount) => {
    const reports = ['42', secondValue].map(value =>
      buildReport({ values: [buildValue({ value })] }),
    );

    const { store } = await startStore({ records: { reports } });

    expect(selectHistories(store.getState()).get('ferritin')).toHaveLength(
      expectedCount,
    );
  },
);
