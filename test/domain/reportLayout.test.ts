import { paginateBlocks, splitIntoParagraphs } from '../../src/domain/reportLayout';

const AREA = { width: 500, height: 700 };

function paginateHeights(heights) {
  return paginateBlocks(
    heights.map((height) => ({ width: 1000, height })),
    AREA,
  );
}

test('paginateBlocks moves a block that does not fit to the next page', () => {
  expect(paginateHeights([800, 400, 400])).toMatchObject([
    [
      { top: 0, height: 400 },
      { top: 400, height: 200 },
    ],
    [{ top: 0, height: 200 }],
  ]);
});

test('paginateBlocks shrinks a block that is taller than a page', () => {
  expect(paginateHeights([2800])).toMatchObject([[{ top: 0, width: 250, height: 700 }]]);
});

test('splitIntoParagraphs keeps each short line whole', () => {
  expect(splitIntoParagraphs('First. Still first.\r\n\nSecond')).toEqual([
    'First. Still first.',
    'Second',
  ]);
});

test.each(['Droppings by the sink. ', '厨房でゴキブリを確認しました。', 'रसोई में तिलचट्टे मिले। '])(
  'splitIntoParagraphs breaks a long run of %j between sentences',
  (sentence) => {
    const paragraphs = splitIntoParagraphs(sentence.repeat(100));

    expect(paragraphs.length).toBeGreaterThan(1);
    expect(paragraphs.filter((paragraph) => !paragraph.endsWith(sentence.trim()))).toEqual([]);
  },
);

test('splitIntoParagraphs loses no character of text without spaces', () => {
  const text = '🐜'.repeat(1500);

  expect(splitIntoParagraphs(text).join('')).toBe(text);
});
