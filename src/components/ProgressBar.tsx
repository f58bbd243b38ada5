import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './appearance';
import { AppText } from './AppText';
import { layout } from './layout';
import { RADIUS, SPACE } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={layout.stack}
    >
      <AppText variant="caption" color="mutedInk">
        {label}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.primaryTint },
  bar: {
    height: SPACE.sm,
    minWidth: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
