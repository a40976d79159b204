export interface TextFile {
  fileName: string;
  mimeType: "application/json" | "text/csv";
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Files that enter or leave the app through the system's document picker and share sheet. */
export interface FileTransfer {
  /** Resolves when the share sheet closes. Neither platform reports whether the user saved the file. */
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to null when cancelled. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing, picking, downloading and displaying leave in the cache. */
  clearCache(): Promise<void>;
}
