import { useCallback } from 'react';
import { Linking } from 'react-native';
import type { Language } from '../../domain/languages';
import { buildShareLink } from '../../domain/shareLinks';
import { useAppContext } from './appContext';
import { useSetToast } from './toast';

export interface Sharing {
  buildLink: (sheetIds: string[], lang: Language) => string;
  shareSheets: (message: string) => void;
  /** Shares `introduction` followed by the store links. */
  shareApp: (introduction: string) => void;
}

export function useSharing(): Sharing {
  const { services, usage } = useAppContext();
  const setToast = useSetToast();

  async function shareText(message: string): Promise<boolean> {
    try {
      return await services.share.shareText(message);
    } catch {
      setToast({ messageKey: 'status.shareFailed' });
      return false;
    }
  }

  return {
    buildLink: (sheetIds, lang) => buildShareLink(services.publicUrl, sheetIds, lang),
    shareSheets: async message => {
      if (await shareText(message)) usage.trackEvent({ name: 'sheet_shared' });
    },
    shareApp: introduction => shareText([introduction, ...services.storeUrls].join('\n')),
  };
}

/** Opens a URL in the phone's dialler, mail, browser or maps app, and says so when it has none. */
export function useOpenUrl(): (url: string) => void {
  const setToast = useSetToast();
  return useCallback(
    url => {
      Linking.openURL(url).catch(() => setToast({ messageKey: 'status.openFailed' }));
    },
    [setToast],
  );
}
