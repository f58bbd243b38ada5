import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from './appearance';
import { Card } from './Card';
import { RADIUS, SPACE } from './tokens';

const SKELETON_WIDTHS = ['85%', '65%', '75%'] as const;

/** Still outlines of the cards to come. */
export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('status.loading')} style={styles.list}>
      {SKELETON_WIDTHS.map(width => (
        <Card key={width}>
          <View style={[styles.line, { width }]} />
          <View style={[styles.line, styles.shortLine]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  list: { gap: SPACE.md },
  line: {
    height: SPACE.lg,
    marginVertical: SPACE.xs,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.tag,
  },
  shortLine: { width: '40%' },
}));
