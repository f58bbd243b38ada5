import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './appearance';
import { AppText } from './AppText';
import { layout } from './layout';
import { RADIUS } from './tokens';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  /** Keeps a label that wraps next to the switch. */
  isLabelEndAligned?: boolean;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A labelled switch. It is drawn here because the system's mirrors only after a restart. */
export function Toggle({ label, isLabelEndAligned, isOn, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onChange(!isOn)}
      style={[layout.row, styles.toggle]}
    >
      <AppText isEndAligned={isLabelEndAligned} style={layout.shrink}>
        {label}
      </AppText>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  toggle: { justifyContent: 'space-between' },
  track: {
    width: 48,
    padding: 3,
    borderRadius: RADIUS.pill,
    alignItems: 'flex-start',
    backgroundColor: colors.fieldBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.onPrimary },
}));
