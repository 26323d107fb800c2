import { createBlankImage } from '@dandali/dev/testing/fixtures/media.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import { createTestUser } from '@dandali/dev/testing/fixtures/users.js';
import {
  fillField,
  getControl,
  getText,
  pickFiles,
  pressButton,
} from '../support/actions.js';
import { expect, test } from '../support/test.js';

test('acceptance 11: a photo post written offline reaches another member after reconnecting', async ({
  app,
  openApp,
}) => {
  const { post, author: reader } = await createTestPost(app);
  const readerPage = await openApp(reader);
  const page = await openApp(await createTestUser(app));
  await getText(readerPage, post.body).waitFor();
  await getText(page, post.body).waitFor();
  await page.context().setOffline(true);

  await pickFiles(page, 'Share photos', {
    name: 'stool.jpg',
    mimeType: 'image/jpeg',
    buffer: await createBlankImage().jpeg().toBuffer(),
  });
  await getText(page, '1 of 4 photos').waitFor();
  await fillField(page, 'Your post', 'A stool from dhow timber');
  await pressButton(page, 'Post');
  await expect(getText(page, 'Queued')).toBeVisible();
  await page.context().setOffline(false);
  await pressButton(readerPage, 'New posts');

  await expect(getText(readerPage, 'A stool from dhow timber')).toBeVisible();
  await expect(getControl(readerPage, 'button', 'Photo 1 of 1')).toBeVisible();
});
