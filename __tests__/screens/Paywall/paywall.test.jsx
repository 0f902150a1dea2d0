import { act, screen } from '@testing-library/react-native';
import { PURCHASE, serveVerification } from '../../support/billing';
import { apiError, NETWORK_FAILURE } from '../../support/createTestServer';
import { buildAccount, buildReport } from '../../support/fixtures';
import { pressButton } from '../../support/press';
import { renderApp } from '../../support/renderApp';

const BUY = 'Buy lifetime access · $19.99';

let app;
let billing;
let verify;

const press = name => pressButton(app.user, name);
const queryHeading = name => screen.queryByRole('heading', { name });

async function openPaywall() {
  app = await renderApp({
    route: 'AddReport',
    account: buildAccount({ remainingReportCount: 0 }),
  });
  billing = app.services.billing;
  verify = serveVerification(app.server);
  await press('Get lifetime access');
}

it('shows the remaining count before the free reports run out', async () => {
  await renderApp({
    route: 'AddReport',
    account: buildAccount({ remainingReportCount: 1 }),
  });

  expect(screen.getByText('Free reports left: 1 of 3')).toBeOnTheScreen();
});

it('opens from a report that the limit stopped', async () => {
  const report = buildReport({ status: 'failed', errorCode: 'quota' });
  app = await renderApp({
    route: 'ReportDetail',
    params: { reportId: report.id },
    records: { reports: [report] },
  });

  await press('Get lifetime access');

  expect(queryHeading('Pay once, keep it for life')).toBeOnTheScreen();
});

describe('when open', () => {
  beforeEach(openPaywall);

  it('unlocks after a purchase', async () => {
    billing.purchase.mockResolvedValue(PURCHASE);

    await press(BUY);

    expect(queryHeading('Plainlab is yours for life')).toBeOnTheScreen();
  });

  it('stays on the offer, without an error, after a cancelled purchase', async () => {
    await press(BUY);

    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('says that a payment is pending', async () => {
    billing.purchase.mockResolvedValue({ status: 'pending' });

    await press(BUY);

    expect(screen.getByRole('alert')).toHaveTextContent(/Payment pending/);
  });

  it('says that the store failed', async () => {
    billing.purchase.mockRejectedValue(new Error('responseCode=3'));

    await press(BUY);

    expect(screen.getByRole('alert')).toHaveTextContent(/store couldn’t/);
  });

  it('retries a failed verification without a second payment', async () => {
    billing.purchase.mockResolvedValue(PURCHASE);
    billing.getEntitlement.mockResolvedValue(PURCHASE);
    verify.mockRejectedValueOnce(NETWORK_FAILURE);
    await press(BUY);

    await press('Try again');

    expect(queryHeading('Plainlab is yours for life')).toBeOnTheScreen();
    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('unlocks after a restore', async () => {
    billing.restore.mockResolvedValue({ ...PURCHASE, isFinished: true });

    await press('Restore purchase');

    expect(queryHeading('Plainlab is yours for life')).toBeOnTheScreen();
  });

  it('says that there is nothing to restore', async () => {
    await press('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/has no purchase/);
  });

  it('says that the purchase belongs to another account', async () => {
    billing.restore.mockResolvedValue({ ...PURCHASE, isFinished: true });
    verify.mockRejectedValue(apiError(409, 'purchase_in_use'));

    await press('Restore purchase');

    expect(screen.getByRole('alert')).toHaveTextContent(/another Plainlab/);
  });

  it('disables buying while offline', async () => {
    await act(async () => app.services.network.setOnline(false));

    expect(screen.getByRole('button', { name: BUY })).toBeDisabled();
  });
});
