import { grayscale, PDFDocument } from '@cantoo/pdf-lib';
import {
  formatReportNumber,
  paginateBlocks,
  PAPER_SIZES,
  type PaperName,
} from '../domain/reportLayout';
import { joinDetails } from '../i18n/joinDetails';
import type { ServiceContext } from './context';

const MARGIN_PT = 44;
const FOOTER_FONT_SIZE_PT = 9;

interface ReportDocument {
  /** The report's blocks as JPEG images, top to bottom. */
  images: readonly Uint8Array[];
  paper: PaperName;
  reportNumber: number | null;
}

export async function shareReportPdf(
  context: ServiceContext,
  { images, paper, reportNumber }: ReportDocument,
): Promise<void> {
  const { width, height } = PAPER_SIZES[paper];
  const numberText = reportNumber === null ? null : formatReportNumber(reportNumber);
  const pdf = await PDFDocument.create();
  pdf.setTitle(joinDetails(context.i18n.t('serviceReport.title'), numberText));

  // pdf-lib reads from the start of the underlying buffer, so a view into a larger one is copied.
  const embeddedImages = await Promise.all(
    images.map((bytes) => pdf.embedJpg(new Uint8Array(bytes))),
  );
  const pages = paginateBlocks(embeddedImages, {
    width: width - 2 * MARGIN_PT,
    height: height - 2 * MARGIN_PT,
  });

  for (const [pageIndex, placements] of pages.entries()) {
    const page = pdf.addPage([width, height]);
    for (const { block, top, ...size } of placements) {
      page.drawImage(block, { ...size, x: MARGIN_PT, y: height - MARGIN_PT - top - size.height });
    }
    // The footer has digits only, because the built-in font covers no other script than Latin.
    const footer = joinDetails(
      numberText && `#${numberText}`,
      `${pageIndex + 1} / ${pages.length}`,
    );
    page.drawText(footer, {
      x: MARGIN_PT,
      y: MARGIN_PT / 2,
      size: FOOTER_FONT_SIZE_PT,
      color: grayscale(0.35),
    });
  }

  await context.documentExchange.shareDocument({
    fileName: `service-report-${numberText ?? 'sample'}.pdf`,
    mimeType: 'application/pdf',
    bytes: await pdf.save(),
  });
}
