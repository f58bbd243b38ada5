import type { ReactNode } from 'react';
import { useAudience } from '../store/audience';
import type { ScreenProps } from './navigation/routes';
import { SheetView } from './sheet/SheetView';

export function SheetScreen({ route }: ScreenProps<'Sheet'>): ReactNode {
  const { sheetId, themeId } = route.params;
  const { language } = useAudience();
  return <SheetView key={sheetId} sheetId={sheetId} themeId={themeId} defaultLanguage={language} />;
}
