import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, SelectField } from '../../components/form/ChoiceFields';
import { Disclosure } from '../../components/form/Disclosure';
import { FieldPair } from '../../components/form/Field';
import { MoneyField, QuantityField } from '../../components/form/NumberFields';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm, type SchemaForm } from '../../components/form/useSchemaForm';
import { Text } from '../../components/Text';
import {
  createChemicalFormSchema,
  LABEL_FIELDS,
  type ChemicalFormValues,
  type ChemicalInput,
} from '../../domain/chemical';
import { buildObject } from '../../domain/collections';
import { MICRO_PER_UNIT, UNITS, type Unit } from '../../domain/quantity';
import {
  areUnitsCompatible,
  getDefaultMixUnits,
  listCompatibleUnits,
  MIX_VOLUME_UNITS,
} from '../../domain/units';
import { useFormatter } from '../../providers/RuntimeProvider';
import { MethodField } from '../shared/MethodField';
import { UnitSelect } from '../shared/UnitSelect';

type ChemicalForm = SchemaForm<ChemicalFormValues, ChemicalInput>;

export function useChemicalForm(chemical: Partial<ChemicalInput> = {}): ChemicalForm {
  const formatter = useFormatter();
  const formatOrBlank = (quantityMicro?: number | null): string =>
    quantityMicro ? formatter.formatQuantityInput(quantityMicro) : '';
  return useSchemaForm(createChemicalFormSchema(formatter, chemical.costMinor), {
    name: chemical.name ?? '',
    unit: chemical.unit ?? 'ml',
    stock: formatOrBlank(chemical.stockMicro),
    lowThreshold: formatOrBlank(chemical.lowThresholdMicro),
    cost: chemical.costMinor ? formatter.formatMoneyInput(chemical.costMinor) : '',
    costQuantity: formatOrBlank(chemical.costQuantityMicro ?? MICRO_PER_UNIT),
    defaultMethod: chemical.defaultMethod ?? null,
    mixRate: formatOrBlank(chemical.mixRateMicro),
    mixRateUnit: chemical.mixRateUnit ?? 'ml',
    mixVolumeUnit: chemical.mixVolumeUnit ?? 'L',
    ...buildObject(LABEL_FIELDS, (field) => chemical[field] ?? ''),
  });
}

export function ChemicalFields({
  form,
  isUnitLocked,
}: {
  form: ChemicalForm;
  isUnitLocked?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const unit = useWatch({ control, name: 'unit' });

  /** A typed rate keeps its units for as long as they can convert to the stock's unit. */
  function alignMixUnits(stockUnit: Unit): void {
    const { mixRate, mixRateUnit } = form.getValues();
    if (mixRate !== '' && areUnitsCompatible(mixRateUnit, stockUnit)) return;
    const defaults = getDefaultMixUnits(stockUnit);
    form.setValue('mixRate', '');
    form.setValue('mixRateUnit', defaults.mixRateUnit);
    form.setValue('mixVolumeUnit', defaults.mixVolumeUnit);
  }

  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} autoCorrect={false} />
      <SelectField
        control={control}
        name="unit"
        label={t('fields.unit')}
        hint={isUnitLocked ? t('errors.unitLocked') : undefined}
        disabled={isUnitLocked}
        options={UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
        onChange={alignMixUnits}
      />
      <FieldPair>
        <QuantityField
          control={control}
          name="stock"
          label={t('inventory.currentStock')}
          unit={unit}
        />
        <QuantityField
          control={control}
          name="lowThreshold"
          label={t('inventory.threshold')}
          unit={unit}
        />
      </FieldPair>
      <FieldPair>
        <MoneyField control={control} name="cost" label={t('fields.cost')} />
        <QuantityField
          control={control}
          name="costQuantity"
          label={t('inventory.costQuantity')}
          unit={unit}
        />
      </FieldPair>
      <Text variant="caption" color="textMuted">
        {t('inventory.costHint')}
      </Text>
    </>
  );
}

export function LabelFields({ form: { control } }: { form: ChemicalForm }): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const [unit, mixVolumeUnit] = useWatch({ control, name: ['unit', 'mixVolumeUnit'] });

  return (
    <Disclosure
      title={t('inventory.labelDetails')}
      summary={t('inventory.labelDetailsHint')}
      hasError={[...LABEL_FIELDS, 'mixRate'].some((field) => field in errors)}
    >
      <TextField
        control={control}
        name="registrationNumber"
        label={t('fields.registrationNumber')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="activeIngredient"
        label={t('fields.activeIngredient')}
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="concentration"
        label={t('fields.concentration')}
        autoCorrect={false}
      />
      <MethodField control={control} name="defaultMethod" label={t('inventory.defaultMethod')} />
      <ChipsField
        control={control}
        name="mixVolumeUnit"
        label={t('inventory.mixVolumeUnit')}
        options={MIX_VOLUME_UNITS.map((value) => ({ value, label: t(`units.${value}`) }))}
      />
      <QuantityField
        control={control}
        name="mixRate"
        label={t('usages.mixRatePer', { unit: t(`units.${mixVolumeUnit}`) })}
        hint={t('inventory.mixRateHint')}
        unit={
          <UnitSelect
            control={control}
            name="mixRateUnit"
            label={t('usages.productUnit')}
            units={listCompatibleUnits(unit)}
          />
        }
      />
      <TextField control={control} name="reentryTime" label={t('fields.reentryTime')} />
      <TextField control={control} name="precautions" label={t('fields.precautions')} multiline />
    </Disclosure>
  );
}
