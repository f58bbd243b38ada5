export interface ShareService {
  /** Opens the system share sheet. Resolves to false when the user cancels; rejects on failure. */
  shareText(message: string): Promise<boolean>;
}
