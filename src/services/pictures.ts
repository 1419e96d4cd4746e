/** Stores the user's exercise pictures as JPEG files, addressed by file name. */
export interface PictureStore {
  /** Opens the photo library and stores a downsized copy. Resolves to null when cancelled. */
  pickPicture(): Promise<string | null>;
  listFileNames(): string[];
  getUri(fileName: string): string;
  /** Resolves to null when the file does not exist. */
  readBase64(fileName: string): Promise<string | null>;
  writeBase64(fileName: string, base64: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deletePicture(fileName: string): Promise<void>;
}
