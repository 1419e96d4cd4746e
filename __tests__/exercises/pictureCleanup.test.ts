import { createAppStores } from '../../src/store/appStores';
import { createTestApp } from '../support/createTestApp';
import { WALL_SIT } from './createCatalogFixture';

test('a launch deletes only the pictures that no exercise uses', async () => {
  const { services, catalogStore, clock } = await createTestApp();
  await services.pictures.writeBase64('saved.jpg', 'AAAA');
  const draft = { ...WALL_SIT, pictureFileName: 'saved.jpg' };
  await catalogStore.getState().saveExercise(null, draft, 'en');
  await services.pictures.writeBase64('unsaved.jpg', 'BBBB');

  await createAppStores(services);
  await clock.advanceTime(0);
  expect(services.pictures.listFileNames()).toEqual(['saved.jpg']);
});

test('the app launches when the pictures cannot be listed', async () => {
  const { services } = await createTestApp();
  services.pictures.listFileNames = () => {
    throw new Error('EIO');
  };
  await expect(createAppStores(services)).resolves.toHaveProperty('workoutStore');
});
