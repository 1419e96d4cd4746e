export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. Call it only after checking `sizeBytes`. */
  readText(): Promise<string>;
}

export interface FileService {
  /** Writes `text` to a temporary file and opens the system share sheet. */
  shareTextFile(fileName: string, mimeType: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
