import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { FontScalingContext } from '../../../components/Text';
import { useDependencies } from '../../../providers/RuntimeProvider';
import { ThemeProvider } from '../../../providers/ThemeProvider';
import { LIGHT_COLORS } from '../../../theme/colors';
import { ReportBlockView, type ReportBlock } from './reportBlocks';
import { ReportLayoutContext } from './reportLayoutContext';

/** At this width, the report's 15 dp text prints at about 10 pt. */
const LAYOUT_WIDTH = 720;
/** About 255 dpi across the printed area. */
const CAPTURE_WIDTH_PX = 1800;

interface CaptureStageProps {
  block: ReportBlock;
  onCapture: (image: Uint8Array) => Promise<void>;
  onError: (error: unknown) => void;
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', zIndex: -1, pointerEvents: 'none' },
  content: { position: 'absolute', width: LAYOUT_WIDTH, transformOrigin: 'top left' },
});

/** Draws one block behind the screen, at the width of a page, and captures it once it has loaded. */
export function CaptureStage({ block, onCapture, onError }: CaptureStageProps): ReactElement {
  const { viewCapture } = useDependencies();
  const viewRef = useRef<View>(null);
  const [contentHeight, setContentHeight] = useState(0);
  const [isSized, setIsSized] = useState(false);
  const [settledPhotoIds, setSettledPhotoIds] = useState<ReadonlySet<string>>(new Set());
  const onPhotoSettled = useCallback(
    (photoId: string) => setSettledPhotoIds((ids) => new Set(ids).add(photoId)),
    [],
  );
  const isReady = isSized && settledPhotoIds.size === (block.photoCount ?? 0);
  // A capture has the pixel density of the screen, so the view is scaled to compensate.
  const scale = CAPTURE_WIDTH_PX / (LAYOUT_WIDTH * PixelRatio.get());

  const captureBlock = useEffectEvent(async () => {
    if (!viewRef.current) return;
    try {
      const image = await viewCapture.captureView(viewRef.current);
      // The stage is unmounted if the user cancelled during the capture.
      if (viewRef.current) await onCapture(image);
    } catch (error) {
      onError(error);
    }
  });

  useEffect(() => {
    if (!isReady) return;
    // Layout is reported before the native views are drawn.
    const frameId = requestAnimationFrame(() => void captureBlock());
    return () => cancelAnimationFrame(frameId);
  }, [isReady]);

  return (
    <View aria-hidden style={styles.hidden}>
      <View
        ref={viewRef}
        collapsable={false}
        onLayout={(event) => setIsSized(event.nativeEvent.layout.height > 0)}
        style={{
          width: LAYOUT_WIDTH * scale,
          height: Math.ceil(contentHeight * scale),
          backgroundColor: LIGHT_COLORS.surface,
        }}
      >
        <View
          style={[styles.content, { transform: [{ scale }] }]}
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        >
          <ThemeProvider preference="light">
            <FontScalingContext value={false}>
              <ReportLayoutContext value={{ columnCount: 3, onPhotoSettled }}>
                <ReportBlockView block={block} />
              </ReportLayoutContext>
            </FontScalingContext>
          </ThemeProvider>
        </View>
      </View>
    </View>
  );
}
