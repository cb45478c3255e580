import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { NavigationRow } from '../../../components/NavigationRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppState } from '../../../providers/RuntimeProvider';
import { listEmptyRecordFields } from '../../../services/records';
import type { JobDetails } from '../../../storage/jobDetails';
import type { JobRecord } from '../../../storage/schema';
import { FillFieldsButton } from './FillFieldsButton';

/** For a record without a business name: leads to the details, then offers to copy them in. */
export function BusinessPrompt({
  details,
  record,
}: {
  details: JobDetails;
  record: JobRecord;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useAppState((state) => state.settings);

  if (settings.businessName !== null) {
    return (
      <FillFieldsButton
        jobId={record.jobId}
        fieldCount={listEmptyRecordFields(details, record, settings).fillableCount}
      />
    );
  }
  return (
    <RowGroup>
      <NavigationRow
        icon="business-outline"
        tone="warning"
        label={t('serviceReport.addBusiness')}
        onPress={() => navigation.navigate('BusinessDetails')}
      />
    </RowGroup>
  );
}
