import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles, useColors } from './appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { RADIUS, SPACE } from './tokens';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** Set when the screen has no other title. */
  isScreenTitle?: boolean;
  /** The next step, usually a button. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  hint,
  isScreenTitle,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon icon={icon} size={32} color={colors.primary} />
      </View>
      <AppText variant="body" isBold isCentred headingLevel={isScreenTitle ? 1 : undefined}>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="mutedInk" isCentred>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { paddingVertical: SPACE.xl, paddingHorizontal: SPACE.sm, gap: SPACE.md },
  badge: {
    alignSelf: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
}));
