import { Directory, File, Paths } from 'expo-file-system';
import type { PictureStore } from '../pictures';
import { createPhoneId } from './createPhoneId';
import { pickJpegBase64 } from './pickJpegBase64';

/** The path is resolved on each use, because the iOS container path changes on an app update. */
function getPictureDirectory(): Directory {
  return new Directory(Paths.document, 'pictures');
}

function getPictureFile(fileName: string): File {
  return new File(getPictureDirectory(), fileName);
}

export const phonePictureStore: PictureStore = {
  async pickPicture() {
    const base64 = await pickJpegBase64();
    if (base64 === null) return null;
    const fileName = `${createPhoneId()}.jpg`;
    await phonePictureStore.writeBase64(fileName, base64);
    return fileName;
  },

  listFileNames() {
    const directory = getPictureDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },

  getUri: (fileName) => getPictureFile(fileName).uri,

  async readBase64(fileName) {
    const file = getPictureFile(fileName);
    return file.exists ? file.base64() : null;
  },

  async writeBase64(fileName, base64) {
    const file = getPictureFile(fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(base64, { encoding: 'base64' });
  },

  async deletePicture(fileName) {
    const file = getPictureFile(fileName);
    if (file.exists) file.delete();
  },
};
