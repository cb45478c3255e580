import type { TFunction } from 'i18next';
import type { DialogText } from '../../../components/overlays/useOverlays';
import type { BackupError, BackupErrorCode } from '../../../services/backup/errors';
import {
  BYTES_PER_MEGABYTE,
  MAX_DATA_BYTES,
  MAX_PHOTO_BYTES,
} from '../../../services/backup/format';

/** Failures that say nothing about the validity of a backup. */
const OPERATION_ERROR_CODES: readonly BackupErrorCode[] = [
  'unreadable',
  'saveFailed',
  'tooManyRecords',
];

export function describeBackupError({ code, fileName }: BackupError, t: TFunction): DialogText {
  const cause = t(`backup.errors.${code}`, {
    fileName,
    maxDataMegabytes: MAX_DATA_BYTES / BYTES_PER_MEGABYTE,
    maxPhotoMegabytes: MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE,
  });
  return OPERATION_ERROR_CODES.includes(code)
    ? { title: t('errors.title'), message: cause }
    : { title: t('backup.invalid'), message: [cause, t('backup.unchanged')].join('\n\n') };
}
