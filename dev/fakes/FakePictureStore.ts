import type { PictureStore } from '../../src/services/pictures';

const FILE_EXTENSION = '.jpg';

/** Keeps pictures as base64 text, in place of files. */
export class FakePictureStore implements PictureStore {
  /**
   * `pickBase64` stands for the photo picker; by default the user cancels it. `base64ByFileName`
   * may be the browser's `localStorage`, so that pictures survive a reload.
   */
  constructor(
    public pickBase64: () => Promise<string | null> = async () => null,
    private readonly base64ByFileName: Record<string, string> = {},
  ) {}

  async pickPicture(): Promise<string | null> {
    const base64 = await this.pickBase64();
    if (base64 === null) return null;
    const fileName = globalThis.crypto.randomUUID() + FILE_EXTENSION;
    await this.writeBase64(fileName, base64);
    return fileName;
  }

  getUri(fileName: string): string {
    return `data:image/jpeg;base64,${this.base64ByFileName[fileName] ?? ''}`;
  }

  async readBase64(fileName: string): Promise<string | null> {
    return this.base64ByFileName[fileName] ?? null;
  }

  async writeBase64(fileName: string, base64: string): Promise<void> {
    this.base64ByFileName[fileName] = base64;
  }

  async deletePicture(fileName: string): Promise<void> {
    delete this.base64ByFileName[fileName];
  }

  listFileNames(): string[] {
    return Object.keys(this.base64ByFileName).filter((key) => key.endsWith(FILE_EXTENSION));
  }
}
