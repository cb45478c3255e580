import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { NavigationRow } from '../../../components/NavigationRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/joinDetails';
import { useAppState } from '../../../providers/RuntimeProvider';
import { listEmptyRecordFields } from '../../../services/records';
import type { JobDetails } from '../../../storage/jobDetails';
import type { JobRecord } from '../../../storage/schema';
import { FillFieldsButton } from './FillFieldsButton';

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
              <FillFieldsButton
                jobId={record.jobId}
                fieldCount={fillableCount}
                onFilled={() => setIsOpen(false)}
              />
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
