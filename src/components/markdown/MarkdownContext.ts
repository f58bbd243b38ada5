import { createContext } from 'react';
import type { Language } from '../../../domain/languages';

export interface MarkdownAppearance {
  lang: Language;
  /** French shown beside another language is smaller and has its own colour. */
  isAside: boolean;
}

export interface MarkdownActions {
  onOpenUrl: (url: string) => void;
  onOpenTerm?: (termId: string) => void;
}

export const MarkdownAppearanceContext = createContext<MarkdownAppearance>({
  lang: 'fr',
  isAside: false,
});

export const MarkdownActionsContext = createContext<MarkdownActions | undefined>(undefined);
