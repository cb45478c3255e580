import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { Button } from '../../../components/controls/Button';
import { NavigationRow } from '../../../components/NavigationRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useService } from '../../../hooks/useService';
import { joinDetails } from '../../../i18n/joinDetails';
import { useAppState } from '../../../providers/RuntimeProvider';
import { fillEmptyRecordFields, listEmptyRecordFields } from '../../../services/records';
import type { JobDetails } from '../../../storage/jobDetails';
import type { JobRecord } from '../../../storage/schema';
import { useSignatureGuard } from '../useSignatureGuard';

/** Counts the record's empty fields, and opens a sheet that lists and fills them. */
export function EmptyFieldsRow({
  details,
  record,
}: {
  details: JobDetails;
  record: JobRecord;
}): ReactElement | null {
  const { t } = useTranslation();
  const settings = useAppState((state) => state.settings);
  const confirmSignedChange = useSignatureGuard(record.jobId);
  const runFillFields = useService(fillEmptyRecordFields);
  const [isOpen, setIsOpen] = useState(false);
  const { business, visit, products, totalCount, fillableCount } = listEmptyRecordFields(
    details,
    record,
    settings,
  );
  const groups = [
    { name: t('settings.businessDetails'), fields: business },
    { name: t('serviceReport.visit'), fields: visit },
    ...products,
  ];

  async function fillFields(): Promise<void> {
    if (!(await confirmSignedChange())) return;
    await runFillFields(record.jobId);
    setIsOpen(false);
  }

  if (totalCount === 0) return null;
  return (
    <>
      <RowGroup>
        <NavigationRow
          icon="list-outline"
          tone="neutral"
          label={t('record.emptyFields')}
          value={String(totalCount)}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <Sheet
          title={t('record.emptyFields')}
          onClose={() => setIsOpen(false)}
          footer={
            fillableCount > 0 && (
              <Button label={t('record.fill', { count: fillableCount })} onPress={fillFields} />
            )
          }
        >
          <Text variant="secondary" color="textMuted">
            {t('record.emptyFieldsHint')}
          </Text>
          {groups
            .filter(({ fields }) => fields.length > 0)
            .map(({ name, fields }, index) => (
              <Column key={index}>
                <Text variant="bodyStrong">{name}</Text>
                <Text variant="secondary">
                  {joinDetails(...fields.map((field) => t(`fields.${field}`)))}
                </Text>
              </Column>
            ))}
        </Sheet>
      )}
    </>
  );
}
