import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextButton } from '../../../components/controls/Button';
import { IconButton } from '../../../components/controls/IconButton';
import { Screen, ScrollBody } from '../../../components/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import type { ScreenProps } from '../../../navigation/routes';
import { useDependencies } from '../../../providers/RuntimeProvider';
import { CaptureView } from './CaptureView';
import { DarkScope } from './DarkScope';
import { useCameraPermission } from './useCameraPermission';

export function CameraScreen({ navigation, route }: ScreenProps<'Camera'>): ReactElement {
  const { t } = useTranslation();
  const { linkOpener } = useDependencies();
  const { permission, requestAgain } = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isCapturing = permission === 'granted' && !hasFailed;

  return (
    <DarkScope>
      <Screen
        title={t('camera.title')}
        actions={
          isCapturing && (
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant={isTorchOn ? 'active' : 'filled'}
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          )
        }
      >
        {isCapturing && (
          <CaptureView
            jobId={route.params.jobId}
            initialKind={route.params.kind}
            isTorchOn={isTorchOn}
            onError={() => setHasFailed(true)}
            onDone={() => navigation.goBack()}
          />
        )}
        {hasFailed && (
          <ScrollBody>
            <EmptyState
              icon="camera-outline"
              tone="error"
              title={t('camera.failedTitle')}
              message={t('camera.failedMessage')}
            >
              <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
            </EmptyState>
          </ScrollBody>
        )}
        {(permission === 'denied' || permission === 'blocked') && (
          <ScrollBody>
            <EmptyState
              icon="camera-outline"
              title={t('camera.deniedTitle')}
              message={t('camera.deniedMessage')}
            >
              <Button
                label={t('camera.openSettings')}
                onPress={() => linkOpener.openSystemSettings()}
              />
              {permission === 'denied' && (
                <TextButton label={t('camera.askAgain')} onPress={requestAgain} />
              )}
            </EmptyState>
          </ScrollBody>
        )}
      </Screen>
    </DarkScope>
  );
}
