import { Account, DEMO_EMAIL } from './server.mjs';

/** Copies a demo profile's results, so that scenes in different languages do not share an account. */
export async function copyDemoHistory(account, profileIndex) {
  const demo = await Account.signIn({ email: DEMO_EMAIL });
  const { profiles } = await demo.request('GET', '/me');
  for (const { labDate, labName, values } of await demo.listRecords(
    'reports',
    profiles[profileIndex],
  )) {
    await account.request('POST', '/reports/manual', {
      profileId: account.profile.id,
      labDate,
      labName,
      values: values.map(({ printedName, value, unit, refLow, refHigh }) => ({
        name: printedName,
        value,
        unit,
        refLow,
        refHigh,
      })),
    });
  }
}
