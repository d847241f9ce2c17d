import { NO_WAY_TO_PAY, waysToPay } from '@oddjobs/server/payments/settings';
import { readSettings } from '@oddjobs/server/settings';
import { expect, test } from 'vitest';

const waysWith = (environment) =>
  waysToPay(
    readSettings({
      DATABASE_URL: 'postgres://localhost/oddjobs',
      ENCRYPTION_KEY: 'ab'.repeat(32),
      ...environment,
    }),
  );

const transfers = {
  TRANSFER_PAYEE_NAME: 'Odd Jobs',
  TRANSFER_UPI_ID: 'Jobs@Example',
  TRANSFER_ACCOUNT_NUMBER: '0011 2233 4455',
  TRANSFER_IFSC: 'demo0000001',
};

test('each way to pay is optional', () => {
  expect(waysWith({ RAZORPAY_KEY_ID: '' })).toEqual({});
  expect(NO_WAY_TO_PAY).toMatch(/TRANSFER_UPI_ID.*RAZORPAY_KEY_ID/);
  expect(waysWith(transfers)).toEqual({
    transferAccount: {
      payeeName: 'Odd Jobs',
      upiId: 'jobs@example',
      accountNumber: '001122334455',
      ifsc: 'DEMO0000001',
    },
  });
  expect(waysWith({ RAZORPAY_KEY_ID: 'a', RAZORPAY_KEY_SECRET: 'b', RAZORPAY_WEBHOOK_SECRET: 'c' })).toEqual({
    razorpayKeys: { keyId: 'a', keySecret: 'b', webhookSecret: 'c' },
  });
});

test('a way that is half given or mistyped is an error that names the setting', () => {
  expect(() => waysWith({ RAZORPAY_KEY_ID: 'a' })).toThrow(/RAZORPAY_KEY_SECRET.*RAZORPAY_WEBHOOK_SECRET/s);
  expect(() => waysWith({ ...transfers, TRANSFER_IFSC: '' })).toThrow('TRANSFER_IFSC');
  expect(() => waysWith({ ...transfers, TRANSFER_UPI_ID: 'jobs' })).toThrow(/name@bank.*TRANSFER_UPI_ID/s);
});
