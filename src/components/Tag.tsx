import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from './appearance';
import { AppText } from './AppText';
import { RADIUS, SPACE } from './tokens';

interface TagProps {
  label: string;
  isWarning?: boolean;
}

export function Tag({ label, isWarning = false }: TagProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tag, isWarning && styles.warning]}>
      <AppText variant="caption" color={isWarning ? 'warning' : 'ink'}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tag: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.tag,
  },
  warning: { backgroundColor: colors.warningTint },
}));
