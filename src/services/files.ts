/** A file on the device. */
export interface LocalFile {
  uri: string;
  name: string;
  /** Size in bytes. */
  size: number;
  mimeType: string;
}

/** A file that the API serves only with a session token. */
export interface RemoteFile {
  url: string;
  token: string;
  name: string;
  mimeType: string;
}

/** File access. Every `uri` parameter accepts the URI of a picked file or of a stored file. */
export interface Files {
  /** Opens the system document picker. Resolves to null when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  /**
   * Copies `file` into the user's permanent storage. The copy's URI is safe to persist, but is
   * not displayable: pass it to `getDisplayUri`.
   */
  storeFile(userId: string, file: LocalFile): Promise<LocalFile>;
  /** Deletes a stored file. Succeeds when the file is already missing. */
  deleteStoredFile(uri: string): Promise<void>;
  deleteUserFiles(userId: string): Promise<void>;
  /** Returns a URI that an image component can load until the app restarts. */
  getDisplayUri(uri: string): Promise<string>;
  /** Builds a multipart body for axios, with `file` as the part named `fieldName`. */
  createFormData(fieldName: string, file: LocalFile): Promise<FormData>;
  /** Downloads `file` and offers it in the share sheet. Rejects when the download fails. */
  openRemoteFile(file: RemoteFile): Promise<void>;
}
