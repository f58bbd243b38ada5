import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';
import { getDirectionMark } from '../../domain/bidi';
import { LIMITS } from '../../domain/limits';
import {
  createStyles,
  useColors,
  useInterfaceLanguage,
  useIsLargeText,
  useIsRightToLeft,
} from './appearance';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Search, X } from './icons';
import { layout } from './layout';
import { getFontFamily, getMaxFontScale, RADIUS, SPACE, TEXT_VARIANTS } from './tokens';
import { Touchable } from './Touchable';

interface SearchFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder, ...inputProps }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const language = useInterfaceLanguage();
  // A placeholder cannot wrap, so large text would be cut off.
  const showsPlaceholder = !useIsLargeText() && placeholder !== undefined;
  // Unlike in Text, `left` and `right` are physical sides in TextInput.
  const textAlign = useIsRightToLeft() ? 'right' : 'left';
  return (
    <View style={[layout.row, styles.field]}>
      <Icon icon={Search} color={colors.mutedInk} />
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.maxQueryLength}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholder={showsPlaceholder ? placeholder + getDirectionMark(language) : undefined}
        placeholderTextColor={colors.mutedInk}
        {...inputProps}
        style={[styles.input, { fontFamily: getFontFamily(language), textAlign }]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          label={t('action.clearText')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

/** Looks like the search field, and opens the screen that has it. */
export function SearchFieldButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const text = t(useIsLargeText() ? 'tabs.search' : 'search.placeholder');
  return (
    <Touchable
      aria-label={`${t('search.fieldLabel')}, ${text}`}
      onPress={onPress}
      style={[layout.row, styles.field]}
    >
      <Icon icon={Search} color={colors.mutedInk} />
      <AppText variant="body" color="mutedInk" style={layout.fill}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  field: {
    minHeight: 56,
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
