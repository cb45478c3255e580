import type { TFunction } from 'i18next';
import type { RepeatInterval } from '../../domain/recurrence';

export function formatRepeat(repeat: RepeatInterval | null, t: TFunction): string {
  if (!repeat) return t('repeat.never');
  const { intervalCount, intervalUnit } = repeat;
  return intervalCount === 1
    ? t(`repeat.every.${intervalUnit}`)
    : t(`repeat.everySeveral.${intervalUnit}`, { intervalCount });
}
