import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles, useColors } from './appearance';
import { IconButton } from './IconButton';
import { Check, Plus } from './icons';

interface HandoutButtonProps {
  isAdded: boolean;
  onPress: () => void;
}

export function HandoutButton({ isAdded, onPress }: HandoutButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <IconButton
      icon={isAdded ? Check : Plus}
      label={t(isAdded ? 'handout.remove' : 'handout.add')}
      color={isAdded ? colors.onPrimary : colors.primary}
      onPress={onPress}
      style={[styles.button, isAdded && styles.added]}
    />
  );
}

const useStyles = createStyles(colors => ({
  button: { borderWidth: 1, borderColor: colors.primary },
  added: { backgroundColor: colors.primary },
}));
