import { format, subDays } from 'date-fns';
import { SAMPLE_ROWS } from './server.mjs';

export const USUAL_SIZE = {
  reportCount: 20,
  latestValueCount: 20,
  diaryDayCount: 180,
  questionCount: 10,
};
export const LATEST_LAB_NAME = 'Latest Laboratory';
const DAYS_BETWEEN_REPORTS = 14;

/** The sample analytes, then analytes that the catalog does not know. */
function buildValues(valueCount, reportIndex) {
  return Array.from({ length: valueCount }, (_, index) => {
    const [name, value, unit, range] = SAMPLE_ROWS[index] ?? [
      `Marker ${index}`,
      '50',
      'U/L',
      '10 - 90',
    ];
    const [refLow, refHigh] = range.split(' - ');
    const factor = 1 + 0.1 * Math.sin(reportIndex + index);
    return { name, value: (value * factor).toFixed(2), unit, refLow, refHigh };
  });
}

/** Fills the account's profile with `scale` times `USUAL_SIZE`. */
export async function seedAccount(account, scale) {
  const profileId = account.profile.id;
  const { reportCount, latestValueCount, diaryDayCount, questionCount } =
    USUAL_SIZE;
  for (let index = 0; index < questionCount * scale; index += 1) {
    await account.request('POST', '/assistant', {
      profileId,
      id: `question-${index}`,
      text: 'What does ferritin mean?',
      timeZone: 'UTC',
    });
  }
  for (let index = reportCount * scale - 1; index >= 0; index -= 1) {
    const isLatest = index === 0;
    const labDate = subDays(new Date(), 1 + index * DAYS_BETWEEN_REPORTS);
    await account.request('POST', '/reports/manual', {
      profileId,
      labDate: format(labDate, 'yyyy-MM-dd'),
      labName: isLatest ? LATEST_LAB_NAME : 'City Clinic',
      values: buildValues(latestValueCount * (isLatest ? scale : 1), index),
    });
  }
  await account.request(
    'POST',
    `/dev/profiles/${profileId}/demo-diary?days=${diaryDayCount * scale}`,
  );
}
