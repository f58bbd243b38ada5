import type { ShareService } from '../../src/services/ShareService';

/** Desktop browsers may have no share sheet; the message is then shown, ready to copy. */
function showMessageDialog(message: string): void {
  const dialog = document.createElement('dialog');
  const text = Object.assign(document.createElement('textarea'), {
    value: message,
    readOnly: true,
    rows: 10,
    ariaLabel: 'Shared message',
  });
  const closeButton = Object.assign(document.createElement('button'), { textContent: 'OK' });
  closeButton.addEventListener('click', () => dialog.close());
  dialog.addEventListener('close', () => dialog.remove());
  dialog.append(text, closeButton);
  document.body.append(dialog);
  dialog.showModal();
  text.select();
}

export const browserShare: ShareService = {
  async shareText(message: string): Promise<boolean> {
    if (!navigator.share) {
      showMessageDialog(message);
      return true;
    }
    try {
      await navigator.share({ text: message });
      return true;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return false;
      throw error;
    }
  },
};
