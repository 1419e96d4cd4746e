import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { createPhoto, GalleryPage } from './support/GalleryPage';

test('bad input gets a message at each field and keeps the draft', async ({ app }) => {
  const gallery = new GalleryPage(app);
  await gallery.openNewExerciseForm('Core');
  await app.getField('Steps (optional)').fill('Lean on the wall.');
  await app.getField('Speed').fill('0.2');
  await app.getField('Rest').fill('901');
  await app.pressButton('save');
  await expect(app.page.getByRole('alert')).toHaveText([
    'Enter a name.',
    'Enter 1 to 10 seconds, in half seconds.',
    'Enter a whole number from 30 to 900.',
  ]);

  await app.getField('Name').fill('x'.repeat(61));
  await expect(app.getText('Use 60 characters or fewer.')).toBeVisible();
  await app.getField('Name').fill('plank');
  await expect(app.getText('That name is already in use. Choose another.')).toBeVisible();
  await expect(app.getField('Steps (optional)')).toHaveValue('Lean on the wall.');
});

test('a failed save is shown, keeps the draft and can be repeated', async ({ app }) => {
  const gallery = new GalleryPage(app);
  await gallery.openNewExerciseForm('Core');
  await app.getField('Name').fill('Wall sit');
  await app.setDatabaseFaults({ failsWrites: true });
  await app.pressButton('save');
  await expect(app.getText(app.t('common.saveFailed'))).toBeVisible();
  await app.setDatabaseFaults({ failsWrites: false });
  await app.pressButton('save');
  await expect(gallery.getHandle('Wall sit')).toHaveCount(1);
});

test('leaving asks before the draft and its picture are discarded', async ({ app }) => {
  const gallery = new GalleryPage(app);
  await gallery.openNewExerciseForm('Core');
  await app.getField('Name').fill('Wall sit');
  await gallery.choosePicture(await createPhoto());
  await expect.poll(() => gallery.listPictureFiles()).toHaveLength(1);

  await app.pressButton('back');
  await app.getButton('Keep editing').click();
  await expect(app.getField('Name')).toHaveValue('Wall sit');
  await app.pressButton('back');
  await app.getButton('Discard').click();
  await expect(gallery.getHandle('Plank')).toBeVisible();
  await expect.poll(() => gallery.listPictureFiles()).toEqual([]);
});

test('a cancelled picker changes nothing', async ({ app }) => {
  const gallery = new GalleryPage(app);
  await gallery.openNewExerciseForm('Core');
  const chooser = app.page.waitForEvent('filechooser');
  await app.getButton('Choose picture').click();
  await (await chooser).element().dispatchEvent('cancel');
  await expect(app.getButton('Choose picture')).toBeEnabled();

  await app.pressButton('back');
  await expect(gallery.getHandle('Plank')).toBeVisible();
  expect(await gallery.listPictureFiles()).toEqual([]);
});

test('a file that is not an image gets a message', async ({ app }) => {
  const gallery = new GalleryPage(app);
  await gallery.openNewExerciseForm('Core');
  await gallery.choosePicture(Buffer.from('not an image'));
  await expect(app.getText(app.t('exercises.form.pictureFailed'))).toBeVisible();
  expect(await gallery.listPictureFiles()).toEqual([]);
});

test('only the saved picture is kept, downsized, until its exercise is deleted', async ({
  app,
}) => {
  const gallery = new GalleryPage(app);
  const photo = await createPhoto();
  await gallery.openNewExerciseForm('Core');
  await app.getField('Name').fill('Wall sit');
  await gallery.choosePicture(photo);
  await gallery.choosePicture(photo);
  await expect.poll(() => gallery.listPictureFiles()).toHaveLength(2);
  await app.pressButton('save');
  await expect.poll(() => gallery.listPictureFiles()).toHaveLength(1);

  const source = await app.page.getByTestId('user-picture').locator('img').getAttribute('src');
  const metadata = await sharp(Buffer.from(source!.split(',')[1], 'base64')).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1080, height: 810 });

  await gallery.deleteRow('Wall sit');
  await expect.poll(() => gallery.listPictureFiles()).toEqual([]);
});
