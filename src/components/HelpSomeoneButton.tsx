import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, useColors } from './appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ChevronRight, HeartHandshake } from './icons';
import { layout } from './layout';
import { RADIUS, SPACE } from './tokens';
import { Touchable } from './Touchable';

export function HelpSomeoneButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onPrimary } = useColors();
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.button]}>
      <Icon icon={HeartHandshake} color={onPrimary} />
      <AppText isBold color="onPrimary" style={layout.fill}>
        {t('meeting.title')}
      </AppText>
      <Icon icon={ChevronRight} color={onPrimary} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: { padding: SPACE.lg, borderRadius: RADIUS.card, backgroundColor: colors.primary },
}));
