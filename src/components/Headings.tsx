import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { layout } from './layout';

export function ScreenHeading({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="display" isBold headingLevel={1} style={layout.shrink}>
      {children}
    </AppText>
  );
}

export function GroupHeading({ children }: { children: string }): ReactNode {
  return (
    <AppText isBold color="mutedInk" headingLevel={2}>
      {children}
    </AppText>
  );
}
