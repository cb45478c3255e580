import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Icon } from '../../../components/Icon';
import { usePhotoUri } from '../../../hooks/photos';
import type { JobPhoto } from '../../../storage/schema';
import { getColor } from '../../../theme/theme';

interface PhotoProps {
  photo: JobPhoto;
  fit?: 'cover' | 'contain';
  /** Runs once the image, or the placeholder for a missing file, is on screen. */
  onSettled?: (photoId: string) => void;
}

const Placeholder = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  background-color: ${getColor('surfaceMuted')};
`;

/** Fills its parent with a job's photo. */
export function Photo({ photo, fit = 'cover', onSettled }: PhotoProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: uri, isError } = usePhotoUri(photo);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const isMissing = isError || uri === null || uri === undecodableUri;

  useEffect(() => {
    if (isMissing) onSettled?.(photo.id);
  }, [isMissing, onSettled, photo.id]);

  if (isMissing) {
    return (
      <Placeholder accessible role="img" aria-label={t('photos.missing')}>
        <Icon name="image-outline" size={28} />
      </Placeholder>
    );
  }
  if (uri === undefined) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={t(`photos.${photo.kind}Photo`)}
      contentFit={fit}
      // A disk cache would keep a copy of the photo after it is deleted.
      cachePolicy="memory"
      onDisplay={() => onSettled?.(photo.id)}
      onError={() => setUndecodableUri(uri)}
      style={StyleSheet.absoluteFill}
    />
  );
}
