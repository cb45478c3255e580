import { appendPoint, pathDataSchema } from '../../src/domain/signature';

test('appendPoint continues a stroke with rounded coordinates', () => {
  expect(appendPoint('M1 2l0 0', { x: 3.4, y: -4.6 }, false)).toBe('M1 2l0 0L3 -5');
});

test('appendPoint gives a valid path after the pad was cleared during a stroke', () => {
  expect(pathDataSchema.safeParse(appendPoint('', { x: 3, y: 4 }, false)).success).toBe(true);
});
