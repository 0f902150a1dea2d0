import { apiError } from './createTestServer';
import { buildReport } from './fixtures';

export function buildPdf(name) {
  return { uri: `file:///${name}`, name, mediaType: 'application/pdf' };
}

export function buildPhoto(name) {
  return { uri: `file:///${name}`, name: null, mediaType: 'image/jpeg' };
}

/**
 * Serves `POST /reports` by the server's rules. Returns the created `reports`, the route's `handler`
 * for injecting faults, and `accept`, its default implementation.
 */
export function serveUploads(server, reportFields = {}) {
  const reports = [];

  function accept({ body: form }) {
    const fields = {
      profileId: form.get('profileId'),
      uploadId: form.get('uploadId'),
    };
    const hash = form.getAll('fileHashes').join();
    const existingReport = reports.find(
      report => report.profileId === fields.profileId && report.hash === hash,
    );
    if (existingReport && existingReport.uploadId !== fields.uploadId) {
      throw apiError(409, 'duplicate_report', { reportId: existingReport.id });
    }
    if (existingReport) {
      return existingReport;
    }
    const report = buildReport({
      ...fields,
      hash,
      fileName: form.get('fileName'),
      ...reportFields,
    });
    reports.push(report);
    return server.putRecord('reports', report);
  }

  return { reports, accept, handler: server.on('POST /reports', accept) };
}

export const respondNever = () => new Promise(() => {});
