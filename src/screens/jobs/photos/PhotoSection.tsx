import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/controls/Touchable';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/SectionHeader';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { PHOTO_KINDS, type PhotoKind } from '../../../domain/enums';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { JobDetails } from '../../../storage/jobDetails';
import { RADIUS } from '../../../theme/metrics';
import { getColor } from '../../../theme/theme';
import { useSignatureGuard } from '../useSignatureGuard';
import { Photo } from './Photo';

const Thumbnail = styled(Touchable)`
  width: 72px;
  height: 72px;
  overflow: hidden;
  border-radius: ${RADIUS.input}px;
`;

const AddButton = styled(Thumbnail)`
  align-items: center;
  background-color: ${getColor('primaryContainer')};
`;

const Strip = styled(Column)`
  max-width: 100%;
`;

export function PhotoSection({ details: { job, photos } }: { details: JobDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirmSignedChange = useSignatureGuard(job.id);

  async function openCamera(kind: PhotoKind): Promise<void> {
    if (await confirmSignedChange()) navigation.navigate('Camera', { jobId: job.id, kind });
  }

  function renderStrip(kind: PhotoKind): ReactElement {
    const stripPhotos = photos.filter((photo) => photo.kind === kind);
    return (
      <Strip key={kind} gap="xs">
        <Text variant="caption" color="textMuted">
          {t(`photos.${kind}`)}
        </Text>
        <Row wrap>
          {stripPhotos.map((photo, index) => (
            <Thumbnail
              key={photo.id}
              aria-label={`${t(`photos.${kind}Photo`)} ${index + 1}`}
              onPress={() =>
                navigation.navigate('PhotoViewer', { jobId: job.id, photoId: photo.id })
              }
            >
              <Photo photo={photo} />
            </Thumbnail>
          ))}
          <AddButton aria-label={t(`photos.add.${kind}`)} onPress={() => openCamera(kind)}>
            <Icon name="camera-outline" size={26} color="primary" />
          </AddButton>
        </Row>
      </Strip>
    );
  }

  return (
    <Section title={t('photos.title')}>
      <Card>
        <Row wrap gap="lg" align="flex-start">
          {PHOTO_KINDS.map(renderStrip)}
        </Row>
      </Card>
    </Section>
  );
}
