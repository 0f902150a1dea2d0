import { api } from '../../src/api/generated/endpoints';
import { foregroundChanged } from '../../src/store/device';
import { languageSelected, selectLanguage } from '../../src/store/preferences';
import { selectReport, selectReports } from '../../src/store/reports/selectors';
import { syncAccount } from '../../src/store/sync/thunks';
import {
  buildAccount,
  buildReport,
  PROFILE,
  SECOND_PROFILE,
} from '../support/fixtures';
import { settle, startStore } from '../support/startStore';

const POLL_INTERVAL_MS = 3000;

const countRequests = (server, route) =>
  server.requests.filter(request => request.route === route).length;

describe('sync', () => {
  it.each([
    [
      'reconnect',
      ({ services }) => [false, true].forEach(services.network.setOnline),
    ],
    ['foreground', ({ store }) => store.dispatch(foregroundChanged(true))],
    [
      'a command',
      ({ store, server }) => {
        server.on('DELETE /reports/:id');
        store.dispatch(
          api.endpoints.deleteReport.initiate({ reportId: 'other' }),
        );
      },
    ],
  ])('runs after %s', async (_name, trigger) => {
    const context = await startStore();
    const report = context.server.putRecord('reports', buildReport());

    trigger(context);
    await settle();

    expect(selectReports(context.store.getState())).toEqual([report]);
  });

  it('follows the cursor through every page', async () => {
    const { store, server } = await startStore();
    server.on('GET /profiles/:id/sync', ({ query }) => ({
      cursor: query.cursor + 1,
      hasMore: query.cursor < 2,
      changed: { reports: [buildReport()] },
      deleted: {},
    }));

    store.dispatch(syncAccount());
    await settle();

    expect(selectReports(store.getState())).toHaveLength(3);
  });

  it('merges a burst of calls into two runs', async () => {
    const { store, server } = await startStore();
    server.requests.length = 0;

    Array.from({ length: 20 }).forEach(() => store.dispatch(syncAccount()));
    await settle();

    expect(countRequests(server, 'GET /me')).toBe(2);
  });

  it('keeps a report that moved to another profile', async () => {
    const report = buildReport({ profileId: SECOND_PROFILE.id });
    const account = buildAccount({ profiles: [PROFILE, SECOND_PROFILE] });
    const { store, server } = await startStore({
      account,
      records: { reports: [report] },
    });

    server.putRecord('reports', { ...report, profileId: PROFILE.id });
    server.deleteRecord('reports', report.id, SECOND_PROFILE.id);
    store.dispatch(syncAccount());
    await settle();

    expect(selectReport(store.getState(), report.id).profileId).toBe(
      PROFILE.id,
    );
  });
});

describe('polling', () => {
  async function startWithPendingReport() {
    const report = buildReport({ status: 'analysing' });
    const context = await startStore({ records: { reports: [report] } });
    return {
      ...context,
      report,
      getReport: context.server.on('GET /reports/:id', () => report),
    };
  }

  it('asks every 3 seconds while a report is analysed', async () => {
    const { getReport } = await startWithPendingReport();

    await settle(3 * POLL_INTERVAL_MS);

    expect(getReport).toHaveBeenCalledTimes(3);
  });

  it('stops when the report is ready', async () => {
    const { getReport, report } = await startWithPendingReport();
    getReport.mockReturnValue({ ...report, status: 'ready' });

    await settle(3 * POLL_INTERVAL_MS);

    expect(getReport).toHaveBeenCalledTimes(1);
  });

  it('pauses in the background', async () => {
    const { store, getReport } = await startWithPendingReport();

    store.dispatch(foregroundChanged(false));
    await settle(3 * POLL_INTERVAL_MS);

    expect(getReport).not.toHaveBeenCalled();
  });
});

describe('language', () => {
  it('follows the account', async () => {
    const { store } = await startStore({
      account: buildAccount({ user: { language: 'uk' } }),
    });

    expect(selectLanguage(store.getState())).toBe('uk');
  });

  it('sends a choice that was made offline after reconnecting', async () => {
    const { store, services, server } = await startStore();
    server.isReachable = false;
    services.network.setOnline(false);
    store.dispatch(languageSelected('de'));
    await settle();

    server.isReachable = true;
    services.network.setOnline(true);
    await settle();

    expect(server.account.user.language).toBe('de');
    expect(selectLanguage(store.getState())).toBe('de');
  });
});
