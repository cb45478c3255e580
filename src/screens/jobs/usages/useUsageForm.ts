import { useState } from 'react';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import {
  createUsageFormSchema,
  type UsageFormValues,
  type UsageInput,
} from '../../../domain/usage';
import { useLastUsageFinder } from '../../../hooks/chemicals';
import { useFormatter } from '../../../providers/RuntimeProvider';
import type { Chemical, ChemicalUsage, Job } from '../../../storage/schema';
import type { UsageWithChemical } from '../../../storage/usages';

export type UsageForm = SchemaForm<UsageFormValues, UsageInput>;

interface UsageFormState {
  form: UsageForm;
  chemical: Chemical | undefined;
  selectChemical: (chemical: Chemical) => Promise<void>;
  /** Switches between an amount of product and a finished volume at a mix rate. */
  selectMixEntry: (isMix: boolean) => void;
}

export function useUsageForm(job: Job, usage: UsageWithChemical | undefined): UsageFormState {
  const { locale, formatQuantityInput } = useFormatter();
  const findLastUsage = useLastUsageFinder();
  const [chemical, setChemical] = useState(usage?.chemical);
  const form = useSchemaForm(createUsageFormSchema(locale), {
    chemicalId: usage?.chemicalId ?? null,
    entered: usage ? formatQuantityInput(usage.enteredMicro) : '',
    enteredUnit: usage?.enteredUnit ?? 'ml',
    mixRate: usage?.mixRateMicro ? formatQuantityInput(usage.mixRateMicro) : null,
    mixRateUnit: usage?.mixRateUnit ?? 'ml',
    method: usage?.method ?? null,
    areasTreated: usage?.areasTreated ?? '',
    targetPestTypeId: usage?.targetPestTypeId ?? job.pestTypeId,
    lotNumber: usage?.lotNumber ?? '',
  });

  /** Prefills the user's own rate: the chemical's default, else the one last used. */
  function applyMixEntry(selected: Chemical, lastUsage?: ChemicalUsage): void {
    const lastMix = selected.mixRateMicro === null ? lastUsage : undefined;
    const { mixRateMicro, mixRateUnit } = lastMix ?? selected;
    form.setValue('mixRate', mixRateMicro === null ? '' : formatQuantityInput(mixRateMicro));
    form.setValue('mixRateUnit', mixRateUnit ?? selected.unit);
    form.setValue('enteredUnit', lastMix?.enteredUnit ?? selected.mixVolumeUnit);
  }

  function applyProductEntry(selected: Chemical, lastUsage?: ChemicalUsage): void {
    form.setValue('mixRate', null);
    form.setValue('enteredUnit', lastUsage?.enteredUnit ?? selected.unit);
  }

  async function selectChemical(selected: Chemical): Promise<void> {
    if (selected.id === chemical?.id) return;
    const lastUsage = (await findLastUsage(selected.id)) ?? undefined;
    setChemical(selected);
    form.setValue('chemicalId', selected.id, { shouldDirty: true, shouldValidate: true });
    form.setValue('method', selected.defaultMethod ?? lastUsage?.method ?? null);
    if (lastUsage?.mixRateMicro) applyMixEntry(selected, lastUsage);
    else applyProductEntry(selected, lastUsage);
  }

  function selectMixEntry(isMix: boolean): void {
    const wasMix = form.getValues('mixRate') !== null;
    if (!chemical || isMix === wasMix) return;
    if (isMix) applyMixEntry(chemical);
    else applyProductEntry(chemical);
  }

  return { form, chemical, selectChemical, selectMixEntry };
}
