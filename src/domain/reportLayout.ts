export interface Size {
  width: number;
  height: number;
}

/** In points. */
export const PAPER_SIZES = {
  a4: { width: 595.28, height: 841.89 },
  letter: { width: 612, height: 792 },
} satisfies Record<string, Size>;

export type PaperName = keyof typeof PAPER_SIZES;

export interface Placement<Block> extends Size {
  block: Block;
  top: number;
}

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'CL',
  'CO',
  'CR',
  'DO',
  'GT',
  'PA',
  'PH',
  'PR',
  'SV',
  'VE',
];
const MAX_CHUNK_LENGTH = 600;

// In order of preference: the rest of a line, whole sentences, whole words, any characters.
const CHUNK_PATTERN = new RegExp(
  ['$', '(?:[.!?।]\\s|[。！？])', '\\s', '']
    .map((ending) => `.{1,${MAX_CHUNK_LENGTH}}${ending}`)
    .join('|'),
  'gmu',
);

export function getDefaultPaper(regionCode: string | null): PaperName {
  return regionCode && LETTER_REGIONS.includes(regionCode) ? 'letter' : 'a4';
}

export function formatReportNumber(reportNumber: number): string {
  return String(reportNumber).padStart(5, '0');
}

/** Splits text into paragraphs that are short enough to move to the next page whole. */
export function splitIntoParagraphs(text: string): string[] {
  return (text.match(CHUNK_PATTERN) ?? []).map((chunk) => chunk.trim()).filter(Boolean);
}

/** Stacks blocks on pages at the width of `area`. None is cut; one taller than a page shrinks. */
export function paginateBlocks<Block extends Size>(
  blocks: readonly Block[],
  area: Size,
): Placement<Block>[][] {
  let page: Placement<Block>[] = [];
  const pages = [page];
  let top = 0;
  for (const block of blocks) {
    const scale = Math.min(area.width / block.width, area.height / block.height);
    const height = block.height * scale;
    if (top > 0 && top + height > area.height) {
      page = [];
      pages.push(page);
      top = 0;
    }
    page.push({ block, top, height, width: block.width * scale });
    top += height;
  }
  return pages;
}
