import type { ReactNode } from 'react';
import { createStyles } from './appearance';
import { DirectionBox } from './DirectionBox';
import { SPACE } from './tokens';

/** Holds French shown under another language: left to right, with a rule at its start. */
export function FrenchAside({ children }: { children: ReactNode }): ReactNode {
  return (
    <DirectionBox lang="fr" style={useStyles().aside}>
      {children}
    </DirectionBox>
  );
}

const useStyles = createStyles(colors => ({
  aside: {
    marginTop: SPACE.xs,
    paddingStart: SPACE.sm,
    gap: SPACE.sm,
    borderStartWidth: 3,
    borderColor: colors.frenchRule,
  },
}));
