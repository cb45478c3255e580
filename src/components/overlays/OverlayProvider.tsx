import { useMemo, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MD3DarkTheme,
  MD3LightTheme,
  Portal,
  ThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { AppError } from '../../domain/errors';
import { ActionFeedbackContext, type ActionFeedback } from '../controls/useGuardedAction';
import { Column } from '../Stack';
import { useAnnouncement } from '../useAnnouncement';
import { Dialog } from './Dialog';
import { ModalStackContext } from './modalStack';
import { Snackbar } from './Snackbar';
import { TouchBlocker, type TouchBlockerHandle } from './TouchBlocker';
import {
  OverlayContext,
  type ConfirmOptions,
  type DialogOptions,
  type Overlays,
} from './useOverlays';

function usePaperTheme(): MD3Theme {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return useMemo(() => {
    const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
    return {
      ...baseTheme,
      animation: { scale: isMotionReduced ? 0 : 1 },
      colors: { ...baseTheme.colors, primary: colors.primary, backdrop: colors.scrim },
    };
  }, [scheme, colors, isMotionReduced]);
}

/** Hosts the snackbar, sheets and dialogs, in that order, above the screens. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const paperTheme = usePaperTheme();
  const modalStack = useState<string[]>([]);
  const [modalIds] = modalStack;
  const [dialogQueue, setDialogQueue] = useState<ReactElement[]>([]);
  const [snackbarMessage, setSnackbarMessage] = useState<string | null>(null);
  const touchBlockerRef = useRef<TouchBlockerHandle>(null);
  useAnnouncement(snackbarMessage);

  const overlays = useMemo((): Overlays => {
    function askChoice<Value>(options: DialogOptions<Value>): Promise<Value | null> {
      return new Promise((resolve) => {
        const closeDialog = (value: Value | null): void => {
          setDialogQueue((queue) => queue.filter((queuedDialog) => queuedDialog !== dialog));
          resolve(value);
        };
        const dialog = <Dialog {...options} onClose={closeDialog} />;
        setDialogQueue((queue) => [...queue, dialog]);
      });
    }

    async function askConfirmation({
      confirmLabel,
      isDestructive,
      ...options
    }: ConfirmOptions): Promise<boolean> {
      const variant = isDestructive ? 'destructive' : 'primary';
      return (
        (await askChoice({
          ...options,
          choices: [{ value: true, label: confirmLabel, variant }],
        })) ?? false
      );
    }

    return {
      askChoice,
      askConfirmation,
      askToDelete: (text) =>
        askConfirmation({ ...text, confirmLabel: t('common.delete'), isDestructive: true }),
      askToDiscard: () =>
        askConfirmation({
          title: t('discard.title'),
          message: t('discard.message'),
          confirmLabel: t('discard.confirm'),
          dismissLabel: t('discard.keepEditing'),
          isDestructive: true,
        }),
      async showMessage(text) {
        await askChoice({ ...text, choices: [], dismissLabel: t('common.ok') });
      },
      showSnackbar: setSnackbarMessage,
    };
  }, [t]);

  const actionFeedback = useMemo(
    (): ActionFeedback => ({
      blockTouches: () => touchBlockerRef.current?.blockTouches(),
      reportError(error) {
        if (!(error instanceof AppError)) console.error(error);
        const code = error instanceof AppError ? error.code : 'unexpected';
        void overlays.showMessage({ title: t('errors.title'), message: t(`errors.${code}`) });
      },
    }),
    [overlays, t],
  );

  return (
    <ThemeProvider theme={paperTheme}>
      <OverlayContext value={overlays}>
        <ActionFeedbackContext value={actionFeedback}>
          <ModalStackContext value={modalStack}>
            <Portal.Host>
              <Column grow collapsable={false} aria-hidden={modalIds.length > 0}>
                {children}
                {snackbarMessage !== null && (
                  <Snackbar
                    key={snackbarMessage}
                    message={snackbarMessage}
                    onDismiss={() => setSnackbarMessage(null)}
                  />
                )}
              </Column>
            </Portal.Host>
            {dialogQueue[0]}
            <TouchBlocker ref={touchBlockerRef} />
          </ModalStackContext>
        </ActionFeedbackContext>
      </OverlayContext>
    </ThemeProvider>
  );
}
