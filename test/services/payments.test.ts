import { getPaymentStatus } from '../../src/domain/payment';
import { updateJob } from '../../src/services/jobs';
import { cancelJob, reopenJob } from '../../src/services/jobStatus';
import { deletePayment, updatePayment } from '../../src/services/payments';
import { listDebtors } from '../../src/storage/debtors';
import { payments } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { readAllPages } from '../support/readAllPages';
import { buildJobInput, readJob } from '../support/jobs';
import { readRows, seedJob, seedPayment } from '../support/seed';

let context, job, payment;
beforeEach(async () => {
  context = await createTestContext();
  job = await seedJob(context, { completedDate: '2027-03-10', priceMinor: 20000 });
  payment = await seedPayment(context, job, 5000);
});

test('part payments add up to paidMinor', async () => {
  await seedPayment(context, job, 15000);

  expect(await readJob(context, job.id)).toMatchObject({ paidMinor: 20000 });
});

test('recordPayment rejects an amount above the balance', async () => {
  await expect(seedPayment(context, job, 15001)).rejects.toMatchObject({
    code: 'paymentExceedsBalance',
  });
});

test('updatePayment may use the amount that it replaces', async () => {
  await updatePayment(context, payment.id, { ...payment, amountMinor: 20000 });

  expect(await readJob(context, job.id)).toMatchObject({ paidMinor: 20000 });
});

test('deletePayment restores the balance', async () => {
  await deletePayment(context, payment.id);

  expect(await readJob(context, job.id)).toMatchObject({ paidMinor: 0 });
});

test('updateJob rejects a price below the paid amount', async () => {
  await expect(
    updateJob(context, job.id, buildJobInput(job, { priceMinor: 4999 })),
  ).rejects.toMatchObject({ code: 'priceBelowPaid' });
});

test('reopening and cancelling keep the payments', async () => {
  await reopenJob(context, job.id);
  await cancelJob(context, job.id, 'skip');

  expect(await readRows(context, payments)).toEqual([payment]);
});

test.each([
  [{ status: 'completed', priceMinor: 100, paidMinor: 0 }, 'unpaid'],
  [{ status: 'completed', priceMinor: 100, paidMinor: 40 }, 'partPaid'],
  [{ status: 'completed', priceMinor: 100, paidMinor: 100 }, 'paid'],
  [{ status: 'completed', priceMinor: 0, paidMinor: 0 }, null],
  [{ status: 'pending', priceMinor: 100, paidMinor: 40 }, null],
])('getPaymentStatus of %j is %s', (payableJob, expectedStatus) => {
  expect(getPaymentStatus(payableJob)).toBe(expectedStatus);
});

test('listDebtors totals the completed jobs of each client, oldest debt first', async () => {
  await seedJob(context, { clientId: job.clientId, completedDate: '2027-03-12', priceMinor: 1000 });
  await seedJob(context, { clientId: job.clientId });
  const oldestJob = await seedJob(context, { completedDate: '2026-11-01', priceMinor: 700 });

  expect(await readAllPages(context, listDebtors)).toMatchObject([
    { clientId: oldestJob.clientId, balanceMinor: 700 },
    { clientId: job.clientId, balanceMinor: 16000, jobCount: 2, owingSince: '2027-03-10' },
  ]);
});
