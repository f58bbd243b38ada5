import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useIsLargeText, useThemeColors } from './appearance';
import { useCardStyles } from './Card';
import { Icon } from './Icon';
import { Check, ChevronRight, type LucideIcon } from './icons';
import { layout } from './layout';
import { SPACE } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  icon: LucideIcon;
  /** Colours the icon. */
  themeId?: string;
  /** When set, the row is one of a group of choices. */
  isSelected?: boolean;
  children: ReactNode;
}

export function ListRow({
  icon,
  themeId,
  isSelected,
  children,
  ...props
}: ListRowProps): ReactNode {
  const cardStyles = useCardStyles();
  const colors = useColors();
  const { tint, ink } = useThemeColors(themeId);
  // Large text needs the whole width, so the decorative icons are hidden.
  const showsIcons = !useIsLargeText();
  const isChoice = isSelected !== undefined;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      {...props}
      style={[cardStyles.card, layout.row, styles.row, isSelected && cardStyles.selected]}
    >
      {showsIcons && (
        <View style={[styles.badge, { backgroundColor: tint }]}>
          <Icon icon={icon} size={22} color={ink} />
        </View>
      )}
      <View style={layout.fill}>{children}</View>
      {isSelected && <Icon icon={Check} size={20} color={colors.mutedInk} />}
      {showsIcons && !isChoice && <Icon icon={ChevronRight} size={20} color={colors.mutedInk} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.md, paddingHorizontal: SPACE.md },
  badge: { padding: SPACE.sm, borderRadius: SPACE.md },
});
