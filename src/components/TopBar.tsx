import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ArrowLeft } from './icons';
import { layout } from './layout';
import { SPACE } from './tokens';

interface TopBarProps {
  title?: string;
  onBack: () => void;
  /** Actions, shown at the end of the bar. */
  children?: ReactNode;
}

export function TopBar({ title, onBack, children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon={ArrowLeft} label={t('action.back')} onPress={onBack} />
      <View style={layout.fill}>
        {title !== undefined && (
          <AppText variant="title" isBold headingLevel={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
});
