import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from './appearance';
import { RADIUS, SPACE } from './tokens';

export const useCardStyles = createStyles(colors => ({
  card: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <View {...viewProps} style={[useCardStyles().card, style]} />;
}
