import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useInterfaceLanguage } from './appearance';
import { TOUCH_TARGET } from './tokens';

export interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a full-size touch target that shows when it is pressed. */
export function Touchable({
  style,
  accessibilityLanguage,
  ...pressableProps
}: TouchableProps): ReactNode {
  const interfaceLanguage = useInterfaceLanguage();
  return (
    <Pressable
      role="button"
      // VoiceOver takes the language from the control, not from the text inside it.
      accessibilityLanguage={accessibilityLanguage ?? interfaceLanguage}
      {...pressableProps}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || pressableProps.disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%' },
  dimmed: { opacity: 0.55 },
});
