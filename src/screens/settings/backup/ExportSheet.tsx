import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Inset } from '../../../components/Card';
import { Button, ButtonRow } from '../../../components/controls/Button';
import type { Action } from '../../../components/controls/useGuardedAction';
import { Sheet } from '../../../components/overlays/Sheet';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { joinDetails } from '../../../i18n/joinDetails';
import { BYTES_PER_MEGABYTE } from '../../../services/backup/format';
import type { WrittenPart } from '../../../services/backup/writePart';

const BYTES_PER_KILOBYTE = 1000;

export interface ReadyPart {
  part: WrittenPart;
  /** The total for this part and those before it. */
  missingPhotoCount: number;
  isShared: boolean;
  isSaved: boolean;
}

export interface ExportSheetProps extends ReadyPart {
  onShare: Action;
  onSave: Action;
  /** Undefined for the last part. */
  onNextPart: Action | undefined;
  onClose: () => void;
}

function formatFileSize(sizeBytes: number, t: TFunction): string {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? t('backup.ready.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) })
    : t('backup.ready.megabytes', { size: Number((sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)) });
}

function FileSummary({ part }: { part: WrittenPart }): ReactElement {
  const { t } = useTranslation();
  const photoCount = part.photos.length - part.unreadablePhotoCount;
  return (
    <Inset accessible>
      <Row gap="md">
        <IconTile tone="primary" icon="archive-outline" size={40} />
        <Column grow>
          <Text variant="labelStrong">{part.fileName}</Text>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              formatFileSize(part.sizeBytes, t),
              t('photos.count', { count: photoCount }),
            )}
          </Text>
        </Column>
      </Row>
    </Inset>
  );
}

function ExportActions({
  isShared,
  isSaved,
  onShare,
  onSave,
  onNextPart,
  onClose,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {/* The share sheet does not report a cancellation, so both destinations stay after it. */}
      {!isSaved && (
        <ButtonRow>
          <Button
            variant="secondary"
            icon="folder-outline"
            label={t('backup.ready.save')}
            onPress={onSave}
          />
          <Button
            variant={isShared ? 'secondary' : 'primary'}
            icon="share-outline"
            label={t('common.share')}
            onPress={onShare}
          />
        </ButtonRow>
      )}
      {(isShared || isSaved) && (
        <Button
          label={t(onNextPart ? 'backup.ready.nextPart' : 'common.done')}
          onPress={onNextPart ?? onClose}
        />
      )}
    </Column>
  );
}

export function ExportSheet(props: ExportSheetProps): ReactElement {
  const { part, missingPhotoCount, isShared, isSaved, onClose } = props;
  const { t } = useTranslation();
  const partCount = part.plan.parts.length;
  const title =
    partCount > 1
      ? t('backup.ready.partTitle', { index: part.partNumber, total: partCount })
      : t('backup.ready.title');

  return (
    <Sheet title={title} onClose={onClose} footer={<ExportActions {...props} />}>
      <Text variant="secondary" color="textMuted">
        {t(partCount > 1 ? 'backup.ready.partHint' : 'backup.ready.hint')}
      </Text>
      <FileSummary part={part} />
      {missingPhotoCount > 0 && (
        <Banner
          tone="warning"
          message={t('backup.ready.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      {isSaved && (
        <Banner tone="success" icon="checkmark-circle-outline" message={t('backup.ready.saved')} />
      )}
      {isShared && !isSaved && (
        <Banner
          tone="neutral"
          icon="information-circle-outline"
          message={t('backup.ready.shared')}
        />
      )}
    </Sheet>
  );
}
