import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { useService } from '../../../hooks/useService';
import { fillEmptyRecordFields } from '../../../services/records';
import { useSignatureGuard } from '../useSignatureGuard';

interface FillFieldsButtonProps {
  jobId: string;
  fieldCount: number;
  onFilled?: () => void;
}

export function FillFieldsButton({
  jobId,
  fieldCount,
  onFilled,
}: FillFieldsButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirmSignedChange = useSignatureGuard(jobId);
  const runFillFields = useService(fillEmptyRecordFields);

  async function fillFields(): Promise<void> {
    if (!(await confirmSignedChange())) return;
    await runFillFields(jobId);
    onFilled?.();
  }

  return <Button label={t('record.fill', { count: fieldCount })} onPress={fillFields} />;
}
