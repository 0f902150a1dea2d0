import { NativeModules, Platform } from 'react-native';

NativeModules.Billing = { purchase: jest.fn() };
const { billing } = require('../../src/native/billing');

it('turns a purchase into a receipt of the platform’s store', async () => {
  const signedData = { payload: 'data', signature: 'signature' };
  NativeModules.Billing.purchase.mockResolvedValue({
    status: 'purchased',
    isFinished: false,
    ...signedData,
  });
  const store = { ios: 'app_store', android: 'play_store' }[Platform.OS];

  expect(await billing.purchase()).toEqual({
    status: 'purchased',
    isFinished: false,
    receipt: { store, ...signedData },
  });
});

it('gives no receipt for a pending purchase', async () => {
  NativeModules.Billing.purchase.mockResolvedValue({ status: 'pending' });

  expect(await billing.purchase()).toEqual({ status: 'pending' });
});
