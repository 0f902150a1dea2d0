import { screen } from '@testing-library/react-native';
import { buildReport } from '../../support/fixtures';
import { renderApp, settleApp } from '../../support/renderApp';
import { buildPdf, serveUploads } from '../../support/uploads';

it('sends a new file as the retake of the report under review', async () => {
  const report = buildReport({ status: 'needs_review' });
  const { server, services, user } = await renderApp({
    route: 'Review',
    params: { reportId: report.id },
    records: { reports: [report] },
  });
  const { handler } = serveUploads(server);
  services.pickers.pickPdfs.mockResolvedValueOnce({
    status: 'picked',
    files: [buildPdf('clearer.pdf')],
  });

  for (const name of ['Add a new photo or PDF', /^PDF files/]) {
    await user.press(screen.getByRole('button', { name }));
    await settleApp();
  }

  const [{ body: form }] = handler.mock.lastCall;
  expect(form.get('replacedReportId')).toBe(report.id);
});
