import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldProps } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerField';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import type { LookupKind } from '../../domain/lookups';
import { useLookups } from '../../hooks/lookups';
import { useService } from '../../hooks/useService';
import { createLookup } from '../../services/lookups';
import { LookupNameSheet } from './LookupNameSheet';

/** Picks a pest type, service type or expense category, or adds a new one. */
export function LookupField<Values extends FieldValues>({
  control,
  name,
  label,
  kind,
}: FieldProps<Values> & { kind: LookupKind }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const lookups = useLookups(kind);
  const runCreateLookup = useService(createLookup);
  const [newName, setNewName] = useState<string | null>(null);
  const options = lookups
    .filter((lookup) => !lookup.archived)
    .map((lookup) => ({ value: lookup.id, label: lookup.name }));

  async function addLookup(lookupName: string): Promise<void> {
    field.onChange(await runCreateLookup(kind, lookupName));
  }

  return (
    <>
      <PickerField
        label={label}
        error={fieldState.error}
        valueText={lookups.find((lookup) => lookup.id === field.value)?.name}
        renderSheet={(closeSheet) => (
          <PickerSheet
            title={label}
            options={options}
            value={field.value}
            onSelect={field.onChange}
            onAddNew={setNewName}
            onClose={closeSheet}
          />
        )}
      />
      {newName !== null && (
        <LookupNameSheet
          title={t(`lookups.${kind}.new`)}
          initialName={newName}
          onSave={addLookup}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}
