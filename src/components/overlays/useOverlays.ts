import { createContext, useContext } from 'react';
import type { ButtonVariant } from '../controls/Button';

export interface DialogText {
  title: string;
  message: string;
}

export interface DialogChoice<Value> {
  value: Value;
  label: string;
  variant?: ButtonVariant;
}

export interface DialogOptions<Value> extends DialogText {
  choices: readonly DialogChoice<Value>[];
  /** Replaces "Cancel". */
  dismissLabel?: string;
}

export interface ConfirmOptions extends DialogText {
  confirmLabel: string;
  dismissLabel?: string;
  isDestructive?: boolean;
}

export interface Overlays {
  /** Resolves with the chosen value, or null if the dialog is dismissed. */
  askChoice: <const Value>(options: DialogOptions<Value>) => Promise<Value | null>;
  askConfirmation: (options: ConfirmOptions) => Promise<boolean>;
  askToDiscard: () => Promise<boolean>;
  askToDelete: (text: DialogText) => Promise<boolean>;
  showMessage: (text: DialogText) => Promise<void>;
  showSnackbar: (message: string) => void;
}

export const OverlayContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) throw new Error('useOverlays was called outside OverlayProvider');
  return overlays;
}
