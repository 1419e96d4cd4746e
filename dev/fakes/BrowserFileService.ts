import type { FileService } from '../../src/services/files';

/** Downloads a file in place of the share sheet, and opens the browser's file chooser. */
export const browserFileService: FileService = {
  async shareTextFile(fileName, mimeType, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.item(0);
        resolve(
          file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null,
        );
      });
      input.click();
    });
  },
};
