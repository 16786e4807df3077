export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** The system share sheet. Both methods also resolve when the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
}
