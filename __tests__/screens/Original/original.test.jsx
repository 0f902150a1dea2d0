import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../support/createTestServices';
import { buildReport } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';
import { TOKEN } from '../../support/startStore';

const PHOTO = { mediaType: 'image/heic' };

function renderOriginal(files, services) {
  const report = buildReport({ id: 'report', files });
  return renderApp({
    route: 'Original',
    params: { reportId: 'report' },
    records: { reports: [report] },
    services,
  });
}

it('shows a PDF that it downloaded with the session’s token', async () => {
  const services = createTestServices({ PdfView: jest.fn(() => null) });

  await renderOriginal([{ mediaType: 'application/pdf' }], services);

  expect(services.files.download).toHaveBeenCalledWith(
    `${services.apiUrl}/reports/report/file?index=0`,
    expect.objectContaining({ headers: { Authorization: `Bearer ${TOKEN}` } }),
  );
  expect(services.PdfView.mock.lastCall[0].uri).toBe(
    'file:///report-report-1.pdf',
  );
});

it('pages through the photos', async () => {
  const { user } = await renderOriginal([PHOTO, PHOTO]);

  await user.press(screen.getByRole('button', { name: 'Next page' }));
  await settleApp();

  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photo of the report')).toHaveProp('source', {
    uri: 'file:///report-report-2.jpg',
  });
});

it('retries a failed download', async () => {
  const services = createTestServices();
  services.files.download.mockRejectedValueOnce(new Error('connection lost'));
  const { user } = await renderOriginal([PHOTO], services);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByLabelText('Photo of the report')).toBeOnTheScreen();
});
