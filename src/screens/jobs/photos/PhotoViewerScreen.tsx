import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/controls/IconButton';
import { Stepper } from '../../../components/controls/Stepper';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { Screen } from '../../../components/Screen';
import { RecordFallbackScreen } from '../../../components/states/QueryFallback';
import { Text } from '../../../components/Text';
import { toLocalDateTime } from '../../../domain/dates';
import { useJobPhotos } from '../../../hooks/photos';
import { useService } from '../../../hooks/useService';
import type { ScreenProps } from '../../../navigation/routes';
import { useFormatter } from '../../../providers/RuntimeProvider';
import { deletePhoto } from '../../../services/photos';
import { useSignatureGuard } from '../useSignatureGuard';
import { DarkScope } from './DarkScope';
import { Photo } from './Photo';
import { ZoomableView } from './ZoomableView';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { askToDelete } = useOverlays();
  const { jobId } = route.params;
  const query = useJobPhotos(jobId);
  const confirmSignedChange = useSignatureGuard(jobId);
  const runDeletePhoto = useService(deletePhoto);
  const [photoId, setPhotoId] = useState(route.params.photoId);

  const photos = query.data ?? [];
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  if (!photo) return <RecordFallbackScreen title={t('photos.title')} query={query} />;

  function showNeighbor(step: -1 | 1): void {
    const neighbor = photos.at((index + step) % photos.length);
    if (neighbor) setPhotoId(neighbor.id);
  }

  async function confirmDelete(): Promise<void> {
    if (!(await askToDelete({ title: t('photos.deleteTitle'), message: t('common.cannotUndo') }))) {
      return;
    }
    if (!(await confirmSignedChange())) return;
    if (photos.length === 1) navigation.goBack();
    else showNeighbor(1);
    await runDeletePhoto(photoId);
  }

  return (
    <DarkScope>
      <Screen
        title={t(`photos.${photo.kind}Photo`)}
        actions={
          <IconButton icon="trash-outline" label={t('photos.delete')} onPress={confirmDelete} />
        }
        footer={
          <>
            <Text variant="caption" color="textMuted" align="center">
              {formatDateTime(toLocalDateTime(photo.takenAt))}
            </Text>
            {photos.length > 1 && (
              <Stepper
                label={t('common.position', { index: index + 1, total: photos.length })}
                previousLabel={t('photos.previous')}
                nextLabel={t('photos.next')}
                onStep={showNeighbor}
              />
            )}
          </>
        }
      >
        <ZoomableView key={photo.id} onSwipe={showNeighbor}>
          <Photo photo={photo} fit="contain" />
        </ZoomableView>
      </Screen>
    </DarkScope>
  );
}
