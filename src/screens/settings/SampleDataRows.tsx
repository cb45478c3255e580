import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { NavigationRow } from '../../components/NavigationRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useService } from '../../hooks/useService';
import { useDatabaseReader } from '../../hooks/useDatabaseQuery';
import { generateSampleData } from '../../services/sample/generateSampleData';
import { removeSampleData } from '../../services/sample/removeSampleData';
import { countSampleRows, hasSampleRows } from '../../storage/sample';

export function SampleDataRows(): ReactElement {
  const { t } = useTranslation();
  const readSampleCounts = useDatabaseReader(countSampleRows);
  const readHasSamples = useDatabaseReader(hasSampleRows);
  const { askConfirmation, showSnackbar } = useOverlays();
  const runGenerateSampleData = useService(generateSampleData);
  const runRemoveSampleData = useService(removeSampleData);

  async function handleGenerate(): Promise<void> {
    const wasGenerated = await runGenerateSampleData();
    showSnackbar(t(wasGenerated ? 'sample.generated' : 'sample.alreadyGenerated'));
  }

  async function describeRemoval(): Promise<string> {
    const { deleted, keptCount } = await readSampleCounts();
    const lines = deleted
      .filter(({ rowCount }) => rowCount > 0)
      .map(({ kind, rowCount }) => t(`sample.counts.${kind}`, { rowCount }));
    const ownRecordsNote =
      keptCount > 0 ? t('sample.kept', { count: keptCount }) : t('sample.ownRecordsStay');
    return [t('sample.removeMessage'), ownRecordsNote, lines.join('\n')].join('\n\n');
  }

  async function confirmRemove(): Promise<void> {
    if (!(await readHasSamples())) return showSnackbar(t('sample.nothingToRemove'));
    const message = await describeRemoval();
    if (
      !(await askConfirmation({
        title: t('sample.removeTitle'),
        message,
        confirmLabel: t('sample.remove'),
        isDestructive: true,
      }))
    ) {
      return;
    }
    await runRemoveSampleData();
    showSnackbar(t('sample.removed'));
  }

  return (
    <RowGroup>
      <NavigationRow
        icon="sparkles-outline"
        label={t('sample.generate')}
        onPress={handleGenerate}
      />
      <NavigationRow
        icon="trash-outline"
        tone="error"
        label={t('sample.remove')}
        onPress={confirmRemove}
      />
    </RowGroup>
  );
}
