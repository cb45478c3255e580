import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFallbackScreen } from '../../components/states/QueryFallback';
import type { ChemicalInput } from '../../domain/chemical';
import { useChemicalToEdit } from '../../hooks/chemicals';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useService } from '../../hooks/useService';
import type { ScreenProps } from '../../navigation/routes';
import { createChemical, updateChemical } from '../../services/chemicals';
import type { ChemicalDetails } from '../../storage/chemicals';
import { ChemicalFields, LabelFields, useChemicalForm } from './ChemicalFields';

interface ChemicalFormProps {
  chemical?: ChemicalDetails;
  onSave: (input: ChemicalInput) => Promise<unknown>;
}

function ChemicalForm({ chemical, onSave }: ChemicalFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const form = useChemicalForm(chemical);

  async function saveChemical(input: ChemicalInput): Promise<void> {
    await onSave(input);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(chemical ? 'inventory.edit' : 'inventory.new')}
      form={form}
      onSubmit={saveChemical}
    >
      <Card>
        <ChemicalFields form={form} isUnitLocked={chemical?.hasUsages} />
      </Card>
      <Card>
        <LabelFields form={form} />
      </Card>
    </FormScreen>
  );
}

export function NewChemicalScreen(): ReactElement {
  return <ChemicalForm onSave={useService(createChemical)} />;
}

export function EditChemicalScreen({ route }: ScreenProps<'EditChemical'>): ReactElement {
  const { t } = useTranslation();
  const { chemicalId } = route.params;
  const query = useChemicalToEdit(chemicalId);
  const runUpdateChemical = useService(updateChemical);

  if (!query.data) return <RecordFallbackScreen title={t('inventory.edit')} query={query} />;
  return (
    <ChemicalForm chemical={query.data} onSave={(input) => runUpdateChemical(chemicalId, input)} />
  );
}
