import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ProgressSheet } from '../../../components/overlays/ProgressSheet';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { Screen, ScrollBody } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import {
  ClientFileError,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from '../../../domain/clientImport/fileError';
import type { ScreenProps } from '../../../navigation/routes';
import { ImportPreview } from './ImportPreview';
import { useClientImport } from './useClientImport';

interface FilePromptProps {
  error: ClientFileError | null;
  onChooseFile: () => Promise<void>;
}

function FilePrompt({ error, onChooseFile }: FilePromptProps): ReactElement {
  const { t } = useTranslation();
  const buttonLabel = error ? t('clientCsv.chooseAnotherFile') : t('clientCsv.chooseFile');
  return (
    <Screen
      title={t('clientCsv.import')}
      footer={<Button label={buttonLabel} onPress={onChooseFile} />}
    >
      <ScrollBody>
        {error ? (
          <EmptyState
            icon="alert-circle-outline"
            tone="error"
            title={t('clientCsv.fileErrorTitle')}
            message={t(`clientCsv.fileErrors.${error.code}`, {
              rowNumber: error.rowNumber,
              maxMegabytes: MAX_FILE_MEGABYTES,
              maxRowCount: MAX_ROW_COUNT,
            })}
          />
        ) : (
          <EmptyState
            icon="document-text-outline"
            title={t('clientCsv.introTitle')}
            message={t('clientCsv.introMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

export function ClientImportScreen({ navigation }: ScreenProps<'ClientImport'>): ReactElement {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const { result, progress, chooseFile, changeColumns, saveClients } = useClientImport((count) => {
    showSnackbar(t('clientCsv.imported', { count }));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <>
      {result === null || result instanceof ClientFileError ? (
        <FilePrompt error={result} onChooseFile={chooseFile} />
      ) : (
        <ImportPreview
          preview={result}
          onChooseFile={chooseFile}
          onChangeColumns={(columns) => changeColumns(result, columns)}
          onImport={() => saveClients(result)}
        />
      )}
      {progress && <ProgressSheet {...progress} />}
    </>
  );
}
