import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../utils/useAnnouncement';
import { createStyles, useColors, useIsLargeText } from './appearance';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { X } from './icons';
import { layout } from './layout';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './Touchable';

interface ToastBarProps {
  message: string;
  onUndo?: () => void;
  onDismiss: () => void;
}

export function ToastBar({ message, onUndo, onDismiss }: ToastBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  useAnnouncement(message);

  function undoAndDismiss(): void {
    onDismiss();
    onUndo?.();
  }

  return (
    <View role="alert" style={[layout.row, styles.bar]}>
      <View style={[layout.fill, layout.spread]}>
        <AppText color="paper" style={[isLargeText ? layout.shrink : layout.fill, styles.message]}>
          {message}
        </AppText>
        {onUndo && (
          <Touchable onPress={undoAndDismiss} style={styles.undo}>
            <AppText color="primaryTint" isBold style={styles.undoLabel}>
              {t('action.undo')}
            </AppText>
          </Touchable>
        )}
      </View>
      <IconButton icon={X} label={t('action.close')} color={colors.paper} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    margin: SPACE.sm,
    paddingStart: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.ink,
  },
  message: { paddingVertical: SPACE.sm },
  undo: { justifyContent: 'center', marginStart: 'auto' },
  undoLabel: { textDecorationLine: 'underline' },
}));
