export interface TextFile {
  name: string;
  text: string;
}

export type PickResult =
  | { status: 'cancelled' }
  | { status: 'fileTooLarge' | 'notUtf8'; name: string }
  | ({ status: 'read' } & TextFile);

/** Moves CSV files in and out of the app. Each method rejects on an I/O error. */
export interface Files {
  /** Opens the document dialog. A file over `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<PickResult>;
  /** Saves through the document dialog. Resolves to false if the user cancels. */
  saveFile(file: TextFile): Promise<boolean>;
  /** Sends through the share sheet. Resolves to false if the user cancels. */
  shareFile(file: TextFile): Promise<boolean>;
  /** Deletes every copy of a file that the other methods left in the app's cache. */
  clearCache(): Promise<void>;
}
