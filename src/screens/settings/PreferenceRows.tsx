import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { NavigationRow } from '../../components/NavigationRow';
import { PickerSheet } from '../../components/overlays/PickerSheet';
import { CURRENCY_PRESETS, customCurrencyFormSchema } from '../../domain/currency';
import { THEME_PREFERENCES } from '../../domain/enums';
import { LANGUAGE_NAMES, LANGUAGES } from '../../domain/language';
import { useService } from '../../hooks/useService';
import { joinDetails } from '../../i18n/joinDetails';
import { useAppState } from '../../providers/RuntimeProvider';
import { updatePreferences } from '../../services/settings';

function CustomCurrencySheet({
  symbol,
  onClose,
}: {
  symbol: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const savePreferences = useService(updatePreferences);
  const form = useSchemaForm(customCurrencyFormSchema, { symbol });

  async function saveSymbol(values: { symbol: string }): Promise<void> {
    await savePreferences({ currencyCode: null, currencySymbol: values.symbol });
    onClose();
  }

  return (
    <FormSheet
      title={t('settings.customCurrency')}
      form={form}
      onSubmit={saveSymbol}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="symbol"
        label={t('settings.currency')}
        hint={t('settings.currencyHint')}
        autoCorrect={false}
        selectTextOnFocus
      />
    </FormSheet>
  );
}

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const { language, theme, currencyCode, currencySymbol } = useAppState((state) => state.settings);
  const savePreferences = useService(updatePreferences);
  const [openSheet, setOpenSheet] = useState<
    'language' | 'theme' | 'currency' | 'customCurrency' | null
  >(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <NavigationRow
          icon="language-outline"
          label={t('settings.language')}
          value={LANGUAGE_NAMES[language]}
          onPress={() => setOpenSheet('language')}
        />
        <NavigationRow
          icon="moon-outline"
          label={t('settings.theme')}
          value={t(`settings.themes.${theme}`)}
          onPress={() => setOpenSheet('theme')}
        />
        <NavigationRow
          icon="cash-outline"
          label={t('settings.currency')}
          value={currencySymbol}
          onPress={() => setOpenSheet('currency')}
        />
      </RowGroup>
      {openSheet === 'language' && (
        <PickerSheet
          title={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onSelect={(value) => savePreferences({ language: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'theme' && (
        <PickerSheet
          title={t('settings.theme')}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          value={theme}
          onSelect={(value) => savePreferences({ theme: value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <PickerSheet
          title={t('settings.currency')}
          options={CURRENCY_PRESETS.map((preset) => ({
            value: preset,
            label: joinDetails(t(`currencies.${preset.code}`), preset.symbol),
          }))}
          value={CURRENCY_PRESETS.find((preset) => preset.code === currencyCode) ?? null}
          onSelect={({ code, symbol }) =>
            savePreferences({ currencyCode: code, currencySymbol: symbol })
          }
          addNewLabel={t('settings.customCurrency')}
          onAddNew={() => setOpenSheet('customCurrency')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'customCurrency' && (
        <CustomCurrencySheet symbol={currencySymbol} onClose={closeSheet} />
      )}
    </>
  );
}
