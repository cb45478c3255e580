import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { PickerField } from '../../../components/form/PickerField';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import type { ChemicalInput } from '../../../domain/chemical';
import { useChemicalList } from '../../../hooks/chemicals';
import { useService } from '../../../hooks/useService';
import { useFormatter } from '../../../providers/RuntimeProvider';
import { createChemical } from '../../../services/chemicals';
import type { Chemical } from '../../../storage/schema';
import { ChemicalFields, LabelFields, useChemicalForm } from '../../inventory/ChemicalFields';
import type { UsageForm } from './useUsageForm';

type SelectChemical = (chemical: Chemical) => Promise<void>;

function NewChemicalSheet({
  name,
  onSelect,
  onClose,
}: {
  name: string;
  onSelect: SelectChemical;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useChemicalForm({ name });
  const runCreateChemical = useService(createChemical);

  async function saveChemical(input: ChemicalInput): Promise<void> {
    await onSelect(await runCreateChemical(input));
    onClose();
  }

  return (
    <FormSheet title={t('inventory.new')} form={form} onSubmit={saveChemical} onClose={onClose}>
      <ChemicalFields form={form} />
      <LabelFields form={form} />
    </FormSheet>
  );
}

export function ChemicalField({
  form,
  chemical,
  onSelect,
}: {
  form: UsageForm;
  chemical: Chemical | undefined;
  onSelect: SelectChemical;
}): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { fieldState } = useController({ control: form.control, name: 'chemicalId' });
  const [newName, setNewName] = useState<string | null>(null);
  const chemicals = (useChemicalList().data ?? [])
    .filter(({ archived }) => !archived)
    .sort((first, second) => (first.searchText < second.searchText ? -1 : 1));

  return (
    <>
      <PickerField
        label={t('fields.chemical')}
        error={fieldState.error}
        valueText={chemical?.name}
        renderSheet={(closeSheet) => (
          <PickerSheet
            title={t('fields.chemical')}
            options={chemicals.map((value) => ({
              value,
              label: value.name,
              detail: formatQuantity(value.stockMicro, value.unit),
            }))}
            value={chemicals.find(({ id }) => id === chemical?.id) ?? null}
            onSelect={onSelect}
            addNewLabel={t('inventory.new')}
            onAddNew={setNewName}
            onClose={closeSheet}
          />
        )}
      />
      {newName !== null && (
        <NewChemicalSheet name={newName} onSelect={onSelect} onClose={() => setNewName(null)} />
      )}
    </>
  );
}
