import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeStyle } from '../../components/Badge';
import type { JobStatus } from '../../domain/enums';
import type { PaymentStatus } from '../../domain/payment';
import type { StockLevel } from '../../domain/stock';

const BADGE_STYLES: Record<JobStatus | PaymentStatus, BadgeStyle> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  in_progress: { tone: 'primary', icon: 'play' },
  completed: { tone: 'success', icon: 'checkmark' },
  cancelled: { tone: 'neutral', icon: 'close' },
  paid: { tone: 'success', icon: 'checkmark-done' },
  partPaid: { tone: 'warning', icon: 'contrast-outline' },
  unpaid: { tone: 'error', icon: 'alert-circle-outline' },
};

export function StatusBadge({ status }: { status: JobStatus | PaymentStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge {...BADGE_STYLES[status]} label={t(`status.${status}`)} />;
}

export function StockBadge({ level }: { level: StockLevel }): ReactElement | null {
  const { t } = useTranslation();
  if (level === 'normal') return null;
  return <Badge tone="error" icon="warning-outline" label={t(`status.${level}`)} />;
}
