import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { createStyles, useInterfaceLanguage, useIsLargeText } from './appearance';
import { AppText } from './AppText';
import { DirectionBox } from './DirectionBox';
import { IconButton } from './IconButton';
import { X } from './icons';
import { layout } from './layout';
import { MAX_DIALOG_WIDTH, SPACE } from './tokens';

interface DialogProps {
  title: string;
  /** Takes the whole height, so that the panel does not jump as its content changes. */
  isTall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A panel at the bottom of the screen, shown for as long as it is mounted. */
export function Dialog({ title, isTall = false, onClose, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useInterfaceLanguage();
  const titleVariant = useIsLargeText() ? 'label' : 'heading';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* A modal is a separate native window: it inherits neither insets nor direction. */}
      <SafeAreaProvider>
        <DirectionBox lang={language} style={styles.scrim}>
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
          <KeyboardAvoidingView behavior="padding" style={styles.frame}>
            <SafeAreaView edges={['top']} style={styles.topGap} />
            <SafeAreaView edges={['bottom']} style={[styles.panel, isTall && layout.grow]}>
              <View style={[layout.row, styles.header]}>
                <AppText variant={titleVariant} isBold headingLevel={2} style={layout.fill}>
                  {title}
                </AppText>
                <IconButton icon={X} label={t('action.close')} onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={layout.content}
              >
                {children}
              </ScrollView>
            </SafeAreaView>
          </KeyboardAvoidingView>
        </DirectionBox>
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  topGap: { paddingTop: SPACE.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    borderTopStartRadius: SPACE.xl,
    borderTopEndRadius: SPACE.xl,
    backgroundColor: colors.paper,
  },
  header: { paddingStart: SPACE.lg, paddingEnd: SPACE.xs, paddingTop: SPACE.sm },
}));
