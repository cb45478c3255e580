import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useService } from '../../../hooks/useService';
import { useRuntime } from '../../../providers/RuntimeProvider';
import { savePart, sharePart } from '../../../services/backup/deliverPart';
import type { PartPlan } from '../../../services/backup/partPlan';
import { planExport, type ExportPlan } from '../../../services/backup/planExport';
import type { Task } from '../../../services/task';
import { writePart } from '../../../services/backup/writePart';
import type { ExportSheetProps, ReadyPart } from './ExportSheet';
import type { RunBackupTask } from './useBackupTasks';

interface ExportFlow {
  startExport: () => Promise<void>;
  /** Null unless a part waits to be shared or saved. */
  exportSheet: ExportSheetProps | null;
}

/** Writes one part at a time, and waits for the user to share or save it before the next. */
export function useExportFlow(runBackupTask: RunBackupTask): ExportFlow {
  const { t } = useTranslation();
  const { context } = useRuntime();
  const { askConfirmation } = useOverlays();
  const runSharePart = useService(sharePart);
  const runSavePart = useService(savePart);
  const [readyPart, setReadyPart] = useState<ReadyPart | null>(null);

  async function preparePart(
    plan: ExportPlan,
    partPlan: PartPlan,
    earlierMissingCount: number,
    task: Task,
  ): Promise<void> {
    const part = await writePart(context, plan, partPlan, task);
    const missingPhotoCount = earlierMissingCount + part.unreadablePhotoCount;
    setReadyPart({ part, missingPhotoCount, isShared: false, isSaved: false });
  }

  function startExport(): Promise<void> {
    return runBackupTask(t('backup.exporting'), async (task) => {
      const plan = await planExport(context, task);
      await preparePart(plan, plan.parts[0], plan.missingPhotoCount, task);
    });
  }

  async function shareReadyPart(ready: ReadyPart): Promise<void> {
    await runSharePart(ready.part);
    setReadyPart({ ...ready, isShared: true });
  }

  async function saveReadyPart(ready: ReadyPart): Promise<void> {
    const directory = await context.backupStore.pickDirectory();
    if (!directory) return;
    await runBackupTask(t('backup.saving'), async (task) => {
      await runSavePart(ready.part, directory, task);
      // This frees the space for the next part. A receiving app may still be reading a shared one.
      if (!ready.isShared) await ready.part.file.delete().catch(console.warn);
      context.haptics.playSuccess();
      setReadyPart({ ...ready, isSaved: true });
    });
  }

  async function confirmStop(ready: ReadyPart): Promise<void> {
    // A sheet that was swiped away reopens only by mounting again.
    setReadyPart(null);
    const isConfirmed = await askConfirmation({
      title: t('backup.stop.title'),
      message: t('backup.stop.message'),
      confirmLabel: t('backup.stop.confirm'),
      dismissLabel: t('backup.stop.dismiss'),
      isDestructive: true,
    });
    if (!isConfirmed) setReadyPart(ready);
  }

  function buildSheetProps(ready: ReadyPart): ExportSheetProps {
    const { plan, partNumber } = ready.part;
    const nextPart = plan.parts.find((part) => part.partNumber === partNumber + 1);
    const deliveredPartCount = ready.isShared || ready.isSaved ? partNumber : partNumber - 1;
    const isPartlyDelivered = deliveredPartCount > 0 && deliveredPartCount < plan.parts.length;
    return {
      ...ready,
      onShare: () => shareReadyPart(ready),
      onSave: () => saveReadyPart(ready),
      onNextPart:
        nextPart &&
        (() =>
          runBackupTask(t('backup.exporting'), (task) =>
            preparePart(plan, nextPart, ready.missingPhotoCount, task),
          )),
      onClose: () => (isPartlyDelivered ? void confirmStop(ready) : setReadyPart(null)),
    };
  }

  return { startExport, exportSheet: readyPart && buildSheetProps(readyPart) };
}
