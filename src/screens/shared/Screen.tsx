import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useThemeColors } from '../../components/appearance';
import { layout } from '../../components/layout';
import { ToastBar } from '../../components/ToastBar';
import { SPACE } from '../../components/tokens';
import { TopBar } from '../../components/TopBar';
import { useSetToast, useToast } from '../../store/toast';

interface ScreenProps {
  /** False on the first screen of a stack, which has no top bar. */
  hasBackButton?: boolean;
  /** Shown in the top bar, for a screen that has no room for a heading of its own. */
  title?: string;
  /** Tints the top bar. */
  themeId?: string;
  actions?: ReactNode;
  /** The screen's main action, kept in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

function ScreenToast(): ReactNode {
  const { t } = useTranslation();
  const toast = useToast();
  const setToast = useSetToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;
  return (
    <ToastBar
      message={t(toast.messageKey)}
      onUndo={toast.undo}
      onDismiss={() => setToast(undefined)}
    />
  );
}

/** The frame of every screen. The toast and the footer take room, so they never cover content. */
export function Screen({
  hasBackButton = true,
  title,
  themeId,
  actions,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { tint } = useThemeColors(themeId);
  const padding = {
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <View style={[layout.fill, padding]}>
      <View style={{ paddingTop: insets.top, backgroundColor: themeId && tint }}>
        {hasBackButton && (
          <TopBar title={title} onBack={navigation.goBack}>
            {actions}
          </TopBar>
        )}
      </View>
      <View style={layout.fill}>{children}</View>
      <ScreenToast />
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  footer: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));
