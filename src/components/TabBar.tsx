import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { createStyles, useColors } from './appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { LucideIcon } from './icons';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './Touchable';

/** Four labels must share the screen's width, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.2;

export interface Tab {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

interface TabBarProps {
  tabs: Tab[];
  bottomInset: number;
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}

export function TabBar({ tabs, bottomInset }: TabBarProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  if (useIsKeyboardVisible()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottomInset }]}>
      {tabs.map(({ label, icon, isSelected, onPress }, index) => {
        const color = isSelected ? 'primary' : 'mutedInk';
        return (
          <Touchable
            key={index}
            role="tab"
            aria-selected={isSelected}
            onPress={onPress}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon icon={icon} color={colors[color]} />
            </View>
            <AppText
              variant="caption"
              color={color}
              isBold={isSelected}
              isCentred
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  pill: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selectedPill: { backgroundColor: colors.primaryTint },
  // With a fixed line height, adjustsFontSizeToFit can shrink the label to 4 points on iOS.
  label: { fontSize: 13, lineHeight: undefined },
}));
