import type { ReactNode } from 'react';
import { LanguageProvider, type LanguageProviderProps } from '../../components/LanguageProvider';
import { useProfile } from '../../store/profile';

/** For controls outside any screen. They are in the profile's language, during a meeting too. */
export function ProfileLanguageProvider(props: Omit<LanguageProviderProps, 'language'>): ReactNode {
  return <LanguageProvider language={useProfile().language} {...props} />;
}
