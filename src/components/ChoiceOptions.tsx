import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AGE_BRACKETS,
  type AgeBracket,
  FRENCH_LEVELS,
  type FrenchLevel,
} from '../../domain/content';
import { useIsLargeText } from './appearance';
import { AppText } from './AppText';
import { Chip } from './Chip';
import {
  Backpack,
  type LucideIcon,
  PersonStanding,
  Signal,
  SignalHigh,
  SignalLow,
  SignalMedium,
  UserRound,
} from './icons';
import { layout } from './layout';
import { ListRow } from './ListRow';

interface Choice<Value> {
  value: Value;
  icon: LucideIcon;
  label: string;
  hint?: string;
}

interface SelectionProps<Value> {
  value: Value | undefined;
  onSelect: (value: Value) => void;
  /** Chips in place of rows. */
  isCompact?: boolean;
}

interface ChoiceOptionsProps<Value> extends SelectionProps<Value> {
  groupLabel: string;
  choices: Choice<Value>[];
}

const AGE_ICONS: Record<AgeBracket, LucideIcon> = {
  under18: Backpack,
  '18to25': PersonStanding,
  over25: UserRound,
};

const LEVEL_ICONS: Record<FrenchLevel, LucideIcon> = {
  none: SignalLow,
  beginner: SignalMedium,
  intermediate: SignalHigh,
  advanced: Signal,
};

function ChoiceOptions<Value extends string>({
  groupLabel,
  choices,
  value: selectedValue,
  onSelect,
  isCompact,
}: ChoiceOptionsProps<Value>): ReactNode {
  const labelVariant = useIsLargeText() ? 'label' : 'body';
  return (
    <View role="radiogroup" aria-label={groupLabel} style={isCompact ? layout.wrap : layout.stack}>
      {choices.map(({ value, icon, label, hint }) => {
        const props = { icon, isSelected: value === selectedValue, onPress: () => onSelect(value) };
        if (isCompact) return <Chip key={value} label={label} {...props} />;
        return (
          <ListRow key={value} {...props}>
            <AppText variant={labelVariant} isBold>
              {label}
            </AppText>
            {hint !== undefined && <AppText color="mutedInk">{hint}</AppText>}
          </ListRow>
        );
      })}
    </View>
  );
}

export function AgeOptions(props: SelectionProps<AgeBracket>): ReactNode {
  const { t } = useTranslation();
  const choices = AGE_BRACKETS.map(value => ({
    value,
    icon: AGE_ICONS[value],
    label: t(`age.${value}`),
  }));
  return <ChoiceOptions groupLabel={t('field.age')} choices={choices} {...props} />;
}

export function LevelOptions(props: SelectionProps<FrenchLevel>): ReactNode {
  const { t } = useTranslation();
  const choices = FRENCH_LEVELS.map(value => ({
    value,
    icon: LEVEL_ICONS[value],
    label: t(`level.${value}`),
    hint: t(`levelHint.${value}`),
  }));
  return <ChoiceOptions groupLabel={t('field.level')} choices={choices} {...props} />;
}
