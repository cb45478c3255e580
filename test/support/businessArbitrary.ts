import fc from 'fast-check';
import { addToDate } from '../../src/domain/dates';
import { JOB_STATUSES } from '../../src/domain/enums';
import { createTestContext } from './createTestContext';
import {
  getBuiltInId,
  seedChemical,
  seedClient,
  seedExpense,
  seedJob,
  seedPayment,
  seedUsage,
} from './seed';

// December 2026 to January 2028, so that both ends of 2027 are crossed.
const dateArbitrary = fc.nat(420).map((dayCount) => addToDate('2026-12-01', dayCount, 'day'));
const amountArbitrary = fc.integer({ min: 2, max: 99_999_999_900 });

const jobArbitrary = fc.record({
  clientIndex: fc.nat(2),
  pestKey: fc.constantFrom('ants', 'rodents'),
  status: fc.constantFrom('completed', 'completed', ...JOB_STATUSES),
  scheduledDate: dateArbitrary,
  delayDays: fc.nat(40),
  priceMinor: amountArbitrary,
  quantities: fc.array(fc.integer({ min: 1, max: 50 }), { maxLength: 2 }),
  paymentDate: fc.option(dateArbitrary),
});

export const businessArbitrary = fc.record({
  jobs: fc.array(jobArbitrary, { minLength: 5, maxLength: 15 }),
  expenses: fc.array(fc.record({ date: dateArbitrary, amountMinor: amountArbitrary })),
});

/** Returns a context that holds a value of `businessArbitrary`. */
export async function createContextWithBusiness({ jobs, expenses }) {
  const context = await createTestContext();
  const clients = [await seedClient(context), await seedClient(context), await seedClient(context)];
  const chemicals = [await seedChemical(context), await seedChemical(context, { costMinor: 333 })];

  for (const { clientIndex, pestKey, delayDays, quantities, paymentDate, ...fields } of jobs) {
    const workDate = addToDate(fields.scheduledDate, delayDays, 'day');
    const job = await seedJob(context, {
      ...fields,
      clientId: clients[clientIndex].id,
      pestTypeId: await getBuiltInId(context, pestKey),
      startedAt: fields.status === 'in_progress' ? `${workDate}T09:00` : null,
      completedDate: fields.status === 'completed' ? workDate : null,
    });
    for (const [index, quantity] of quantities.entries()) {
      await seedUsage(context, job, chemicals[index], quantity / 10);
    }
    if (paymentDate) await seedPayment(context, job, Math.floor(job.priceMinor / 2), paymentDate);
  }
  for (const expense of expenses) await seedExpense(context, expense);
  return context;
}
