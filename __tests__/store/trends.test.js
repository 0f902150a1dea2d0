import { syncAccount } from '../../src/store/sync/thunks';
import { selectHistories } from '../../src/store/trends/selectors';
import { buildReport } from '../support/fixtures';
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
