import { useState } from 'react';
import type { PaperName } from '../../../domain/reportLayout';
import { useRuntime } from '../../../providers/RuntimeProvider';
import { shareReportPdf } from '../../../services/reportPdf';
import type { ReportBlock } from './reportBlocks';

interface PdfExport {
  /** The index of the block to capture next, or null while no export runs. */
  blockIndex: number | null;
  startExport: () => void;
  cancelExport: () => void;
  addImage: (image: Uint8Array) => Promise<void>;
}

/** Collects one image for each block, then shares them as a PDF. */
export function usePdfExport(
  blocks: readonly ReportBlock[],
  paper: PaperName,
  reportNumber: number | null,
): PdfExport {
  const { context } = useRuntime();
  const [capturedImages, setCapturedImages] = useState<Uint8Array[] | null>(null);

  async function addImage(image: Uint8Array): Promise<void> {
    const images = [...(capturedImages ?? []), image];
    const isComplete = images.length === blocks.length;
    setCapturedImages(isComplete ? null : images);
    if (isComplete) await shareReportPdf(context, { images, paper, reportNumber });
  }

  return {
    blockIndex: capturedImages?.length ?? null,
    startExport: () => setCapturedImages([]),
    cancelExport: () => setCapturedImages(null),
    addImage,
  };
}
