import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { useOverlays } from '../../../components/overlays/useOverlays';
import type { UsageInput } from '../../../domain/usage';
import { useService } from '../../../hooks/useService';
import { useFormatter } from '../../../providers/RuntimeProvider';
import { addUsages, deleteUsage, updateUsage } from '../../../services/usages';
import type { Job } from '../../../storage/schema';
import type { UsageWithChemical } from '../../../storage/usages';
import { useSignatureGuard } from '../useSignatureGuard';
import { ChemicalField } from './ChemicalField';
import { AmountFields, ApplicationFields } from './UsageFields';
import { UsagePreview } from './UsagePreview';
import { useUsageForm } from './useUsageForm';

interface UsageSheetProps {
  job: Job;
  /** The usage to edit. Without it, the sheet adds one. */
  usage?: UsageWithChemical;
  onClose: () => void;
}

export function UsageSheet({ job, usage, onClose }: UsageSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { askToDelete } = useOverlays();
  const { form, chemical, selectChemical, selectMixEntry } = useUsageForm(job, usage);
  const confirmSignedChange = useSignatureGuard(job.id);
  const runAddUsages = useService(addUsages);
  const runUpdateUsage = useService(updateUsage);
  const runDeleteUsage = useService(deleteUsage);

  async function saveUsage(values: UsageInput): Promise<void> {
    if (!(await confirmSignedChange())) return;
    // The default target is stored as null, so that it follows a change to the job's pest type.
    const targetPestTypeId =
      values.targetPestTypeId === job.pestTypeId ? null : values.targetPestTypeId;
    const input = { ...values, targetPestTypeId };
    await (usage ? runUpdateUsage(usage.id, input) : runAddUsages(job.id, [input]));
    onClose();
  }

  async function confirmDelete({
    id,
    quantityMicro,
    chemical: { unit },
  }: UsageWithChemical): Promise<void> {
    const message = t('usages.deleteMessage', { quantity: formatQuantity(quantityMicro, unit) });
    if (!(await askToDelete({ title: t('usages.deleteTitle'), message }))) return;
    if (!(await confirmSignedChange())) return;
    await runDeleteUsage(id);
    onClose();
  }

  return (
    <FormSheet
      title={t(usage ? 'usages.edit' : 'usages.add')}
      submitLabel={t(usage ? 'common.save' : 'usages.addToJob')}
      form={form}
      errorFields={{ quantityOutOfRange: 'entered' }}
      onSubmit={saveUsage}
      onDelete={usage && (() => confirmDelete(usage))}
      onClose={onClose}
    >
      <ChemicalField form={form} chemical={chemical} onSelect={selectChemical} />
      <AmountFields form={form} chemical={chemical} />
      {chemical && (
        <>
          <UsagePreview form={form} chemical={chemical} editedUsage={usage} />
          <ApplicationFields form={form} onMixEntryChange={selectMixEntry} />
        </>
      )}
    </FormSheet>
  );
}
