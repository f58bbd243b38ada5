import type { ReactNode, Ref } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { getDirection, type Language } from '../../domain/languages';

interface DirectionBoxProps extends ViewProps {
  lang: Language;
  ref?: Ref<View>;
}

/** Lays its children out in the direction of `lang`, whatever the system's or the parent's is. */
export function DirectionBox({ lang, style, ...viewProps }: DirectionBoxProps): ReactNode {
  const direction = getDirection(lang);
  const directionProps =
    Platform.OS === 'web' ? { dir: direction, style } : { style: [style, { direction }] };
  return <View {...viewProps} {...directionProps} />;
}
