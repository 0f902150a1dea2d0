// Arranges test data through the real API and the routes of server/dev/.
import { createHash, randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { format as formatDate, subDays } from 'date-fns';

export const ANALYSIS_TIMEOUT_MS = 120_000;
export const DEMO_EMAIL = 'demo@example.com';

/** Rows are [name, value, unit, printed range]. */
export const SAMPLE_ROWS = [
  ['Hemoglobin', '13.4', 'g/dL', '12.0 - 15.5'],
  ['Ferritin', '11', 'ng/mL', '15 - 150'],
  ['TSH', '3.9', 'mIU/L', '0.4 - 4.0'],
  ['Glucose', '88', 'mg/dL', '70 - 99'],
  ['Creatinine', '0.82', 'mg/dL', '0.50 - 1.10'],
];

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', extension: 'pdf' },
  jpeg: { mimeType: 'image/jpeg', extension: 'jpg' },
};

async function sendRequest(method, url, { body, token } = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(process.env.PLAINLAB_API_URL + url, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  if (!response.ok) {
    throw new Error(
      `${method} ${url} gave ${response.status}: ${await response.text()}`,
    );
  }
  return response;
}

export function getPastDate(daysAgo) {
  return formatDate(subDays(new Date(), daysAgo), 'yyyy-MM-dd');
}

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function getSignInCode(email) {
  const response = await sendRequest('GET', `/dev/codes/${email}`);
  return (await response.json()).code;
}

/**
 * Draws an invented report, as a file for a file chooser. The options are
 * those of `SampleReport` in server/dev/, with `format` ('pdf' or 'jpeg') and `name`.
 */
export async function createReportFile({
  format = 'pdf',
  rows = SAMPLE_ROWS,
  labDate = '2026-06-09',
  name = `report-${labDate}.${FILE_TYPES[format].extension}`,
  ...options
} = {}) {
  const response = await sendRequest('POST', '/dev/sample-reports', {
    body: { format, rows, labDate, ...options },
  });
  const buffer = Buffer.from(await response.arrayBuffer());
  return { name, mimeType: FILE_TYPES[format].mimeType, buffer };
}

export class Account {
  /** Signs in on the server, creating the account if it is new. */
  static async signIn({
    email = createEmail(),
    language = 'en',
    isLifetime = false,
  } = {}) {
    const response = await sendRequest('POST', '/dev/sessions', {
      body: { email, language, isLifetime },
    });
    const { token, account } = await response.json();
    const [profile] = account.profiles;
    return Object.assign(new Account(), { email, language, token, profile });
  }

  /** Returns the parsed response, and throws on an error status. */
  async request(method, url, body) {
    const response = await sendRequest(method, url, {
      body,
      token: this.token,
    });
    const text = await response.text();
    return text ? JSON.parse(text) : null;
  }

  /** The first profile becomes `this.profile`. */
  async createProfile(fields = {}) {
    const profile = await this.request('POST', '/profiles', {
      label: 'Anna',
      sex: 'female',
      birthDate: '1990-04-12',
      language: this.language,
      ...fields,
    });
    this.profile ??= profile;
    return profile;
  }

  /** Uploads `file`, or a report drawn from the other options, and returns it once analysed. */
  async addReport({ profile = this.profile, file, ...fileOptions } = {}) {
    const { name, buffer } = file ?? (await createReportFile(fileOptions));
    const form = new FormData();
    form.append('profileId', profile.id);
    form.append('uploadId', randomUUID());
    form.append('fileName', name);
    form.append(
      'fileHashes',
      createHash('sha256').update(buffer).digest('hex'),
    );
    form.append('files', new Blob([buffer]), name);
    const { id } = await this.request('POST', '/reports', form);

    const getReport = () => this.request('GET', `/reports/${id}`);
    await expect
      .poll(async () => (await getReport()).status, {
        timeout: ANALYSIS_TIMEOUT_MS,
        intervals: [150],
      })
      .not.toMatch(/queued|analysing/);
    return getReport();
  }

  /** Returns what the server holds in one of a profile's sync collections. */
  async listRecords(collectionName, profile = this.profile) {
    const records = new Map();
    let page = { cursor: 0, hasMore: true };
    while (page.hasMore) {
      page = await this.request(
        'GET',
        `/profiles/${profile.id}/sync?cursor=${page.cursor}`,
      );
      page.changed[collectionName]?.forEach(record =>
        records.set(record.id, record),
      );
    }
    return [...records.values()];
  }
}
