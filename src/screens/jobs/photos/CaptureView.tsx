import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { TextButton } from '../../../components/controls/Button';
import { Chips } from '../../../components/controls/Chips';
import { Touchable } from '../../../components/controls/Touchable';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { ViewfinderHandle } from '../../../device/Camera';
import { PHOTO_KINDS, type PhotoKind } from '../../../domain/enums';
import { useJobPhotos } from '../../../hooks/photos';
import { useService } from '../../../hooks/useService';
import { useDependencies } from '../../../providers/RuntimeProvider';
import { addPhoto } from '../../../services/photos';
import { RADIUS, SPACING } from '../../../theme/metrics';
import { getColor } from '../../../theme/theme';
import { Photo } from './Photo';

interface CaptureViewProps {
  jobId: string;
  initialKind: PhotoKind;
  isTorchOn: boolean;
  onError: () => void;
  onDone: () => void;
}

const Controls = styled(Column)`
  padding: ${SPACING.sm}px ${SPACING.xl}px ${SPACING.lg}px;
`;

const Shutter = styled(Touchable)`
  padding: ${SPACING.xs}px;
  border-width: 4px;
  border-color: ${getColor('text')};
  border-radius: ${RADIUS.pill}px;
`;

const ShutterDisc = styled.View`
  width: 64px;
  height: 64px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${getColor('text')};
`;

const LastPhoto = styled.View`
  width: 52px;
  height: 52px;
  overflow: hidden;
  border-radius: ${RADIUS.input}px;
`;

/** The viewfinder and its controls. It stays open, so that several photos can be taken in a row. */
export function CaptureView({
  jobId,
  initialKind,
  isTorchOn,
  onError,
  onDone,
}: CaptureViewProps): ReactElement {
  const { t } = useTranslation();
  const { camera, haptics } = useDependencies();
  const runAddPhoto = useService(addPhoto);
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [kind, setKind] = useState(initialKind);
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  const photos = useJobPhotos(jobId).data?.filter((photo) => photo.kind === kind) ?? [];
  const lastPhoto = photos.at(-1);
  const countLabel = t('photos.count', { count: photos.length });
  useAnnouncement(countLabel);

  async function takePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    await runAddPhoto(jobId, kind, await viewfinderRef.current.capturePhoto());
    haptics.playSelection();
  }

  return (
    <>
      <Column grow>
        <camera.Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={markReady}
          onError={onError}
        />
      </Column>
      <Controls gap="sm">
        <Row justify="center">
          <Chips
            options={PHOTO_KINDS.map((value) => ({ value, label: t(`photos.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        </Row>
        <Row>
          <Row grow accessible aria-label={countLabel}>
            {lastPhoto && (
              <>
                <LastPhoto>
                  <Photo photo={lastPhoto} />
                </LastPhoto>
                <Text variant="heading" isNumeric>
                  {photos.length}
                </Text>
              </>
            )}
          </Row>
          <Shutter aria-label={t('camera.shutter')} disabled={!isReady} onPress={takePhoto}>
            <ShutterDisc />
          </Shutter>
          <Row grow justify="flex-end">
            <TextButton label={t('common.done')} onPress={onDone} />
          </Row>
        </Row>
      </Controls>
    </>
  );
}
