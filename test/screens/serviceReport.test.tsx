import { screen } from '@testing-library/react-native';
import { updateBusinessDetails } from '../../src/services/settings';
import { jobSignatures } from '../../src/storage/schema';
import { createTestContext } from '../support/createTestContext';
import { fillField, findControl, renderApp, tap } from '../support/renderApp';
import { runJobToCompletion } from '../support/jobs';
import {
  readRows,
  seedChemical,
  seedClient,
  seedJob,
  seedSignature,
  seedUsage,
} from '../support/seed';

let context, job;
beforeEach(async () => {
  context = await createTestContext();
  await updateBusinessDetails(context, { businessName: 'Ortiz Pest Control' });
  const client = await seedClient(context, { notes: 'Private client note' });
  job = await seedJob(context, { clientId: client.id, notes: 'Private job note' });
  const chemical = await seedChemical(context, {
    registrationNumber: '432-763',
    precautions: 'Keep pets away.',
  });
  await seedUsage(context, job, chemical, 0.5, { lotNumber: 'A17' });
  await runJobToCompletion(context, job);
});

async function openFromJob(controlName) {
  renderApp(context);
  await tap('Ana Ruiz');
  await tap(controlName);
}

test('the report shows the business, its number and the record fields', async () => {
  await openFromJob('Service report');

  for (const text of [
    'Ortiz Pest Control',
    'No. 00001',
    '432-763',
    'A17',
    'Deltamethrin 2.5%: Keep pets away.',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('the report omits private notes and chemical costs', async () => {
  await openFromJob('Service report');

  await findControl('Share PDF');
  expect(screen.queryByText(/Private|\$12\.00|\$24\.00/)).toBeNull();
});

test('an empty signature is rejected', async () => {
  await openFromJob('Service report');
  await tap('Sign');

  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('Sign in the box first');
});

test.each([
  ['Cancel', 1],
  ['Change and clear', 0],
])(
  'answering %s to a change of signed findings leaves %d signatures',
  async (answer, expectedCount) => {
    await seedSignature(context, job);
    await openFromJob('Edit record');
    await fillField('Findings', 'Droppings by the sink');

    await tap('Save');
    await tap(answer);

    expect(await readRows(context, jobSignatures)).toHaveLength(expectedCount);
  },
);

test('an empty record field is filled from the current details', async () => {
  await updateBusinessDetails(context, { applicatorLicense: 'A-100' });
  await openFromJob('Empty record fields');

  await tap('Fill 1 field from current details');
  await tap('Service report');

  expect(await screen.findByText('A-100')).toBeOnTheScreen();
});
