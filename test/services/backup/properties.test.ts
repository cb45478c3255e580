import fc from 'fast-check';
import { BackupError } from '../../../src/services/backup/errors';
import {
  createSeededContext,
  exportFiles,
  readAllData,
  restoreFiles,
  unzipEntries,
  zipEntries,
} from '../../support/backup';
import { createDatasetContext, datasetArbitrary } from './datasetArbitrary';

/** The end of the test archive, which holds its photo entries and its central directory. */
const STRUCTURE_BYTES = 600;

test('any generated dataset survives the round trip, in one part or several', async () => {
  await fc.assert(
    fc.asyncProperty(
      datasetArbitrary,
      fc.integer({ min: 3, max: 20 }),
      async (dataset, partEntryCount) => {
        const source = await createDatasetContext(dataset);
        const target = await createSeededContext();

        await restoreFiles(target, await exportFiles(source, { partEntryCount }));

        expect(await readAllData(target)).toEqual(await readAllData(source));
      },
    ),
    { numRuns: 50 },
  );
});

describe.each(['stored', 'deflated'])('a %s archive', (compression) => {
  let file, sourceData;
  beforeAll(async () => {
    const source = await createSeededContext();
    [file] = await exportFiles(source);
    if (compression === 'deflated') file = await zipEntries(await unzipEntries(file));
    sourceData = await readAllData(source);
  });

  async function expectRefusedOrIdentical(bytes) {
    const target = await createSeededContext(1, 'Tom Becker');
    const oldData = await readAllData(target);

    const error = await restoreFiles(target, [{ ...file, bytes }]).catch((reason) => reason);

    if (error) expect(error).toBeInstanceOf(BackupError);
    expect(await readAllData(target)).toEqual(error ? oldData : sourceData);
  }

  function createOffsetArbitrary() {
    const max = file.bytes.length - 1;
    return fc.noBias(
      fc.oneof(fc.nat(max), {
        arbitrary: fc.integer({ min: max - STRUCTURE_BYTES, max }),
        weight: 4,
      }),
    );
  }

  test('that is truncated is refused or restores identical data', async () => {
    await fc.assert(
      fc.asyncProperty(createOffsetArbitrary(), (length) =>
        expectRefusedOrIdentical(file.bytes.subarray(0, length)),
      ),
      { numRuns: 50 },
    );
  });

  test('with a flipped bit is refused or restores identical data', async () => {
    await fc.assert(
      fc.asyncProperty(createOffsetArbitrary(), fc.nat(7), (offset, bitIndex) => {
        const bytes = new Uint8Array(file.bytes);
        bytes[offset] ^= 1 << bitIndex;
        return expectRefusedOrIdentical(bytes);
      }),
    );
  });

  test('with an overwritten range is refused or restores identical data', async () => {
    await fc.assert(
      fc.asyncProperty(
        createOffsetArbitrary(),
        fc.integer({ min: 1, max: 64 }),
        fc.constantFrom(0x00, 0xff),
        (offset, length, value) =>
          expectRefusedOrIdentical(new Uint8Array(file.bytes).fill(value, offset, offset + length)),
      ),
    );
  });
});
