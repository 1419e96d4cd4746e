import { launchImageLibraryAsync } from 'expo-image-picker';
import { phonePictureStore } from '../../../src/services/phone/phonePictureStore';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const JPEG_BASE64 = '/9j/4AAQSkZJRgABAQ==';

test('a written picture reads back until it is deleted', async () => {
  await phonePictureStore.writeBase64('first.jpg', JPEG_BASE64);
  expect(await phonePictureStore.readBase64('first.jpg')).toBe(JPEG_BASE64);
  await phonePictureStore.deletePicture('first.jpg');
  expect(await phonePictureStore.readBase64('first.jpg')).toBeNull();
});

test('writing an existing file name replaces the picture', async () => {
  await phonePictureStore.writeBase64('second.jpg', 'AAAA');
  await phonePictureStore.writeBase64('second.jpg', JPEG_BASE64);
  expect(await phonePictureStore.readBase64('second.jpg')).toBe(JPEG_BASE64);
});

test('deleting a missing picture does not reject', async () => {
  await expect(phonePictureStore.deletePicture('missing.jpg')).resolves.toBeUndefined();
});

test('a cancelled picker resolves to null', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await phonePictureStore.pickPicture()).toBeNull();
});
