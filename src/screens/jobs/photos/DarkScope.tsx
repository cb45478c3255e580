import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { ThemeProvider } from '../../../providers/ThemeProvider';

/** Shows a photo screen on black in both themes. */
export function DarkScope({ children }: PropsWithChildren): ReactElement {
  return (
    <ThemeProvider preference="dark">
      <StatusBar style="light" />
      {children}
    </ThemeProvider>
  );
}
