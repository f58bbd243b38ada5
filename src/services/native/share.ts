import Share from 'react-native-share';
import type { ShareService } from '../ShareService';

export function createNativeShare(): ShareService {
  return {
    async shareText(message: string): Promise<boolean> {
      // Without `title`, the library heads Android's chooser with the English word "Share".
      const { success } = await Share.open({ message, title: '', failOnCancel: false });
      return success;
    },
  };
}
