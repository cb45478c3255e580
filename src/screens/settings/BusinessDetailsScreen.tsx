import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { EmailField, PhoneField } from '../../components/form/ContactFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { BUSINESS_FIELDS, businessFormSchema, type BusinessDetails } from '../../domain/business';
import { buildObject } from '../../domain/collections';
import { useService } from '../../hooks/useService';
import type { ScreenProps } from '../../navigation/routes';
import { useAppState } from '../../providers/RuntimeProvider';
import { updateBusinessDetails } from '../../services/settings';

export function BusinessDetailsScreen({
  navigation,
}: ScreenProps<'BusinessDetails'>): ReactElement {
  const { t } = useTranslation();
  const settings = useAppState((state) => state.settings);
  const runUpdateDetails = useService(updateBusinessDetails);
  const form = useSchemaForm(
    businessFormSchema,
    buildObject(BUSINESS_FIELDS, (field) => settings[field] ?? ''),
  );
  const { control } = form;

  async function saveDetails(details: BusinessDetails): Promise<void> {
    await runUpdateDetails(details);
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.businessDetails')} form={form} onSubmit={saveDetails}>
      <Banner
        tone="primary"
        icon="information-circle-outline"
        message={t('settings.businessHint')}
      />
      <Card>
        <TextField
          control={control}
          name="businessName"
          label={t('fields.businessName')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="businessAddress"
          label={t('contact.address')}
          autoCapitalize="words"
        />
        <PhoneField control={control} name="businessPhone" />
        <EmailField control={control} name="businessEmail" />
        <TextField
          control={control}
          name="businessLicense"
          label={t('fields.businessLicense')}
          autoCorrect={false}
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="applicatorName"
          label={t('fields.applicatorName')}
          autoCapitalize="words"
        />
        <TextField
          control={control}
          name="applicatorLicense"
          label={t('fields.applicatorLicense')}
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
