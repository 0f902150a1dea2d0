import { getPastDate, SAMPLE_ROWS } from './server.mjs';

const USUAL_SIZE = {
  reportCount: 20,
  latestValueCount: 20,
  diaryDayCount: 180,
  questionCount: 10,
  reminderCount: 2,
  habitCount: 2,
  illnessCount: 3,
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

async function seedShortLists(account, scale) {
  const putRecords = async (collection, count, buildRecord) => {
    for (let index = 0; index < count * scale; index += 1) {
      await account.request(
        'PUT',
        `/profiles/${account.profile.id}/${collection}/record-${index}`,
        buildRecord(index),
      );
    }
  };
  const [{ values }] = (await account.listRecords('reports')).filter(
    report => report.labName === LATEST_LAB_NAME,
  );
  await putRecords('reminders', USUAL_SIZE.reminderCount, index => ({
    analyteCode: values[index].analyteCode,
    dueDate: getPastDate(index),
  }));
  await putRecords('habits', USUAL_SIZE.habitCount, index => ({
    name: `Habit ${index}`,
  }));
  await putRecords('illness-episodes', USUAL_SIZE.illnessCount, index => ({
    title: 'Flu',
    startDate: getPastDate(60 * (index + 1)),
    endDate: getPastDate(60 * (index + 1) - 5),
  }));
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
    await account.request('POST', '/reports/manual', {
      profileId,
      labDate: getPastDate(1 + index * DAYS_BETWEEN_REPORTS),
      labName: isLatest ? LATEST_LAB_NAME : 'City Clinic',
      values: buildValues(latestValueCount * (isLatest ? scale : 1), index),
    });
  }
  await account.request(
    'POST',
    `/dev/profiles/${profileId}/demo-diary?days=${diaryDayCount * scale}`,
  );
  await seedShortLists(account, scale);
}
