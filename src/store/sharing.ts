import { useCallback } from 'react';
import { Linking } from 'react-native';
import type { Language } from '../../domain/languages';
import { buildPrintLink, buildShareLink } from '../../domain/shareLinks';
import { useAppContext } from './appContext';
import { useSetToast } from './toast';

export interface SheetSharing {
  link: string;
  shareMessage: (message: string) => void;
  openPrintPage: () => void;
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

/** The returned function resolves to whether the message was shared, and never rejects. */
function useShareText(): (message: string) => Promise<boolean> {
  const { share } = useAppContext().services;
  const setToast = useSetToast();
  return async message => {
    try {
      return await share.shareText(message);
    } catch {
      setToast({ messageKey: 'status.shareFailed' });
      return false;
    }
  };
}

export function useSheetSharing(sheetIds: string[], lang: Language): SheetSharing {
  const { services, usage } = useAppContext();
  const shareText = useShareText();
  const openUrl = useOpenUrl();
  return {
    link: buildShareLink(services.publicUrl, sheetIds, lang),
    shareMessage: async message => {
      if (await shareText(message)) usage.trackEvent({ name: 'sheet_shared' });
    },
    openPrintPage: () => openUrl(buildPrintLink(services.publicUrl, sheetIds, lang)),
  };
}

/** The returned function shares `introduction` followed by the store links. */
export function useShareApp(): (introduction: string) => void {
  const { storeUrls } = useAppContext().services;
  const shareText = useShareText();
  return introduction => shareText([introduction, ...storeUrls].join('\n'));
}
