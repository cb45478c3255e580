import { useContext, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Surface } from '../../../components/Card';
import { Button, ButtonRow } from '../../../components/controls/Button';
import { Chips } from '../../../components/controls/Chips';
import { ActionFeedbackContext } from '../../../components/controls/useGuardedAction';
import { ProgressSheet } from '../../../components/overlays/ProgressSheet';
import { Screen, ScrollBody } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { RecordFallbackScreen } from '../../../components/states/QueryFallback';
import { getDefaultPaper, type PaperName } from '../../../domain/reportLayout';
import { useJobDetails } from '../../../hooks/jobs';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { ScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../providers/RuntimeProvider';
import { ThemeProvider } from '../../../providers/ThemeProvider';
import type { JobDetails } from '../../../storage/jobDetails';
import type { JobRecord } from '../../../storage/schema';
import { SPACING } from '../../../theme/metrics';
import { BusinessPrompt } from '../record/BusinessPrompt';
import { CaptureStage } from './CaptureStage';
import { buildReportBlocks, ReportBlockView } from './reportBlocks';
import { usePdfExport } from './usePdfExport';

const PAPER_NAMES: readonly PaperName[] = ['a4', 'letter'];

// The capture stage is wider than the screen.
const Frame = styled.View`
  flex: 1;
  overflow: hidden;
`;

const Page = styled(Surface)`
  padding: ${SPACING.lg}px;
`;

function ServiceReport({
  details,
  record,
}: {
  details: JobDetails;
  record: JobRecord;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { reportError } = useContext(ActionFeedbackContext);
  const { getDeviceLocale } = useDependencies();
  const [paper, setPaper] = useState(() => getDefaultPaper(getDeviceLocale().regionCode));
  const blocks = buildReportBlocks(details, record, t);
  const { blockIndex, startExport, cancelExport, addImage } = usePdfExport(
    blocks,
    paper,
    record.reportNumber,
  );
  const blockToCapture = blockIndex === null ? undefined : blocks[blockIndex];

  function handleExportError(error: unknown): void {
    cancelExport();
    reportError(error);
  }

  return (
    <Frame>
      {blockToCapture && (
        <CaptureStage
          key={blockIndex}
          block={blockToCapture}
          onCapture={addImage}
          onError={handleExportError}
        />
      )}
      <Screen
        title={t('serviceReport.title')}
        footer={
          <ButtonRow>
            <Button
              variant="secondary"
              icon="pencil-outline"
              label={t(details.signature ? 'serviceReport.signAgain' : 'serviceReport.sign')}
              onPress={() =>
                navigation.navigate('Signature', {
                  jobId: record.jobId,
                  clientName: record.clientName,
                })
              }
            />
            <Button
              icon="share-outline"
              label={t('serviceReport.sharePdf')}
              onPress={startExport}
            />
          </ButtonRow>
        }
      >
        <ScrollBody>
          {record.businessName === null && <BusinessPrompt details={details} record={record} />}
          <ThemeProvider preference="light">
            <Page>
              {blocks.map((block, index) => (
                <ReportBlockView key={index} block={block} />
              ))}
            </Page>
          </ThemeProvider>
          <SectionHeader
            title={t('serviceReport.paperSize')}
            action={
              <Chips
                options={PAPER_NAMES.map((value) => ({
                  value,
                  label: t(`serviceReport.paper.${value}`),
                }))}
                value={paper}
                onChange={setPaper}
              />
            }
          />
        </ScrollBody>
      </Screen>
      {blockIndex !== null && (
        <ProgressSheet
          title={t('serviceReport.sharePdf')}
          message={t('serviceReport.preparing')}
          fraction={blockIndex / blocks.length}
          onCancel={cancelExport}
        />
      )}
    </Frame>
  );
}

export function ServiceReportScreen({ route }: ScreenProps<'ServiceReport'>): ReactElement {
  const { t } = useTranslation();
  const query = useJobDetails(route.params.jobId);
  if (!query.data?.record) {
    return <RecordFallbackScreen title={t('serviceReport.title')} query={query} />;
  }
  return <ServiceReport details={query.data} record={query.data.record} />;
}
