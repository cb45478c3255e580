import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chips } from '../../../components/controls/Chips';
import { Disclosure } from '../../../components/form/Disclosure';
import { FieldFrame } from '../../../components/form/Field';
import { QuantityField } from '../../../components/form/NumberFields';
import { TextField } from '../../../components/form/TextField';
import { listCompatibleUnits, MIX_VOLUME_UNITS } from '../../../domain/units';
import { joinDetails } from '../../../i18n/joinDetails';
import type { Chemical } from '../../../storage/schema';
import { LookupField } from '../../shared/LookupField';
import { MethodField } from '../../shared/MethodField';
import { UnitSelect } from '../../shared/UnitSelect';
import type { UsageForm } from './useUsageForm';

export function AmountFields({
  form: { control },
  chemical,
}: {
  form: UsageForm;
  chemical: Chemical | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const [mixRate, enteredUnit] = useWatch({ control, name: ['mixRate', 'enteredUnit'] });
  const isMix = mixRate !== null;
  const productUnits = chemical ? listCompatibleUnits(chemical.unit) : [];

  return (
    <>
      <QuantityField
        control={control}
        name="entered"
        label={t(isMix ? 'fields.mixVolume' : 'fields.quantity')}
        unit={
          chemical && (
            <UnitSelect
              control={control}
              name="enteredUnit"
              label={t('fields.unit')}
              units={isMix ? MIX_VOLUME_UNITS : productUnits}
            />
          )
        }
      />
      {isMix && (
        <QuantityField
          control={control}
          name="mixRate"
          label={t('usages.mixRatePer', { unit: t(`units.${enteredUnit}`) })}
          unit={
            <UnitSelect
              control={control}
              name="mixRateUnit"
              label={t('usages.productUnit')}
              units={productUnits}
            />
          }
        />
      )}
    </>
  );
}

export function ApplicationFields({
  form: { control },
  onMixEntryChange,
}: {
  form: UsageForm;
  onMixEntryChange: (isMix: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const [mixRate, method, areasTreated, lotNumber] = useWatch({
    control,
    name: ['mixRate', 'method', 'areasTreated', 'lotNumber'],
  });
  const summary = joinDetails(method && t(`applicationMethods.${method}`), areasTreated, lotNumber);

  return (
    <Disclosure
      title={t('usages.details')}
      summary={summary || t('usages.detailsHint')}
      hasError={Boolean(errors.areasTreated ?? errors.lotNumber)}
    >
      <FieldFrame label={t('usages.entryMode')}>
        <Chips
          options={[
            { value: false, label: t('fields.product') },
            { value: true, label: t('fields.mixVolume') },
          ]}
          value={mixRate !== null}
          onChange={onMixEntryChange}
        />
      </FieldFrame>
      <MethodField control={control} name="method" label={t('fields.method')} />
      <TextField control={control} name="areasTreated" label={t('fields.areasTreated')} />
      <LookupField
        control={control}
        name="targetPestTypeId"
        kind="pestType"
        label={t('fields.targetPest')}
      />
      <TextField
        control={control}
        name="lotNumber"
        label={t('fields.lotNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Disclosure>
  );
}
