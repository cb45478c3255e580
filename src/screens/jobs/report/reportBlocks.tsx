import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { PhotoKind } from '../../../domain/enums';
import { splitIntoParagraphs } from '../../../domain/reportLayout';
import type { JobDetails } from '../../../storage/jobDetails';
import type { JobPhoto, JobRecord } from '../../../storage/schema';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { getColor } from '../../../theme/theme';
import { Photo } from '../photos/Photo';
import { useReportLayout } from './reportLayoutContext';
import {
  ChargeSummary,
  ProductFacts,
  ReportHeader,
  SignatureBlock,
  VisitFacts,
} from './ReportParts';

const PHOTOS_PER_ROW = 3;

/** A part of the report that a page break never cuts. */
export interface ReportBlock {
  heading?: string;
  content: ReactElement;
  /** The number of photos that must load before the block can be captured. */
  photoCount?: number;
}

const BlockFrame = styled(Column)`
  padding-bottom: ${SPACING.sm}px;
`;

const Heading = styled(Text)`
  padding: ${SPACING.md}px 0 ${SPACING.sm}px;
`;

const PhotoFrame = styled.View`
  width: 32%;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: ${RADIUS.input}px;
  background-color: ${getColor('background')};
`;

export function ReportBlockView({ block }: { block: ReportBlock }): ReactElement {
  return (
    <BlockFrame>
      {block.heading !== undefined && (
        <Heading role="heading" variant="bodyStrong" color="primary">
          {block.heading}
        </Heading>
      )}
      {block.content}
    </BlockFrame>
  );
}

function PhotoRow({ photos }: { photos: JobPhoto[] }): ReactElement {
  const { onPhotoSettled } = useReportLayout();
  return (
    <Row style={{ columnGap: '2%' }}>
      {photos.map((photo) => (
        <PhotoFrame key={photo.id}>
          <Photo photo={photo} fit="contain" onSettled={onPhotoSettled} />
        </PhotoFrame>
      ))}
    </Row>
  );
}

/** The heading joins the first block, so that it is never alone at the bottom of a page. */
function buildSection(heading: string, blocks: ReportBlock[]): ReportBlock[] {
  return blocks.map((block, index) => (index === 0 ? { ...block, heading } : block));
}

function buildTextBlocks(text: string | null | undefined): ReportBlock[] {
  return splitIntoParagraphs(text ?? '').map((paragraph) => ({
    content: <Text variant="secondary">{paragraph}</Text>,
  }));
}

function buildPhotoBlocks(jobPhotos: JobPhoto[], kind: PhotoKind): ReportBlock[] {
  const photos = jobPhotos.filter((photo) => photo.kind === kind);
  return Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) => {
    const rowPhotos = photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW);
    return { content: <PhotoRow photos={rowPhotos} />, photoCount: rowPhotos.length };
  });
}

/** Lays out the report once, for both the screen and the PDF. */
export function buildReportBlocks(
  details: JobDetails,
  record: JobRecord,
  t: TFunction,
): ReportBlock[] {
  const { job, usages, observations, photos, signature } = details;
  const precautions = new Set(
    usages.map((usage) => usage.precautions && `${usage.productName}: ${usage.precautions}`),
  );
  return [
    { content: <ReportHeader record={record} /> },
    {
      heading: t('serviceReport.visit'),
      content: <VisitFacts details={details} record={record} />,
    },
    ...buildSection(
      t('serviceReport.products'),
      usages.map((usage) => ({ content: <ProductFacts usage={usage} job={job} /> })),
    ),
    ...buildSection(t('fields.precautions'), [...precautions].flatMap(buildTextBlocks)),
    ...buildSection(t('fields.findings'), buildTextBlocks(observations?.findings)),
    ...buildSection(t('fields.recommendations'), buildTextBlocks(observations?.recommendations)),
    ...buildSection(t('serviceReport.beforePhotos'), buildPhotoBlocks(photos, 'before')),
    ...buildSection(t('serviceReport.afterPhotos'), buildPhotoBlocks(photos, 'after')),
    // One block, so that a signature never stands on a page by itself.
    {
      heading: t('serviceReport.charges'),
      content: (
        <Column gap="lg">
          <ChargeSummary job={job} />
          <SignatureBlock signature={signature} />
        </Column>
      ),
    },
  ];
}
