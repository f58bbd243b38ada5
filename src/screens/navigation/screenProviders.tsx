import { useIsFocused } from '@react-navigation/native';
import {
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  useDeferredValue,
} from 'react';
import { LanguageProvider } from '../../components/LanguageProvider';
import { layout } from '../../components/layout';
import { AudienceContext, useStoredAudience } from '../../store/audience';
import { useProfile } from '../../store/profile';

function useDeferredWhileHidden<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}

function ScreenProviders({ children }: PropsWithChildren): ReactNode {
  const language = useDeferredWhileHidden(useProfile().language);
  const audience = useDeferredWhileHidden(useStoredAudience());
  return (
    <AudienceContext value={audience}>
      <LanguageProvider language={language} style={layout.fill}>
        {children}
      </LanguageProvider>
    </AudienceContext>
  );
}

/**
 * Gives a screen its interface language and its audience. The screens of every opened tab stay
 * mounted, so each has its own providers: a change reaches the hidden screens only after the
 * visible one has been painted.
 */
export function withScreenProviders<Props extends object>(
  ScreenComponent: ComponentType<Props>,
): ComponentType<Props> {
  return function ScreenWithProviders(props: Props): ReactNode {
    return (
      <ScreenProviders>
        <ScreenComponent {...props} />
      </ScreenProviders>
    );
  };
}
