import { createContext, useContext } from 'react';

interface ReportLayout {
  columnCount: number;
  onPhotoSettled?: (photoId: string) => void;
}

/** The default suits the screen. The PDF capture provides its own. */
export const ReportLayoutContext = createContext<ReportLayout>({ columnCount: 2 });

export function useReportLayout(): ReportLayout {
  return useContext(ReportLayoutContext);
}
