import { renderPicture } from '@dandali/dev/seed/pictures.js';
import { uploadTestPhoto } from '@dandali/dev/testing/fixtures/media.js';
import { createTestPost } from '@dandali/dev/testing/fixtures/posts.js';
import { createTestReports } from '@dandali/dev/testing/fixtures/safety.js';
import {
  fillField,
  getControl,
  getText,
  openScreen,
  pickFiles,
  pressButton,
  selectTab,
} from '../support/actions.js';
import { captureScreen, captureThemes } from '../support/capture.js';
import { test } from '../support/test.js';

test.use({ seedNames: 'posts' });

async function getNewestPostId(user) {
  return (await user.client.get(`/posts?authorId=${user.id}`)).json().items[0]
    .id;
}

function pickPhoto(page, buffer) {
  return pickFiles(page, 'Choose from your photos', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
}

test('feed', async ({ app, members, openApp }) => {
  const page = await openApp(members.amara);
  await getControl(page, 'button', /^Options for Post/).waitFor();
  await captureScreen(page, 'square/feed');
  await selectTab(page, 'Posts');
  await getText(page, 'Cupped 46 lots').waitFor();
  await getText(page, 'See more').scrollIntoViewIfNeeded();
  await createTestPost(app, {
    author: members.halima,
    body: 'The second cold room is running.',
  });
  await getControl(page, 'button', 'New posts').waitFor();
  await captureScreen(page, 'square/new-posts');

  await page.route(
    url => url.pathname === '/posts',
    route => route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.reload();
  await getText(page, 'The Square is quiet').waitFor();
  await captureScreen(page, 'square/feed-empty');
});

test('comment edited after a lost reply', async ({ members, openApp }) => {
  const postId = await getNewestPostId(members.fuseina);
  const page = await openApp(members.amara);
  await openScreen(page, 'Post', { postId });
  await fillField(page, 'Add a comment', 'Do you ship to Lagso?');
  await getControl(page, 'button', /^Options for Comment/).waitFor();
  await page.route(
    `**/posts/${postId}/comments`,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await pressButton(page, 'Send');
  await getText(page, "We couldn't reach Dandali").waitFor();
  await fillField(page, 'Add a comment', 'Do you ship to Lagos?');
  await pressButton(page, 'Send');
  await getText(page, 'Your first try was posted').waitFor();
  // captureScreen would wait for the spinner behind the dialog.
  await captureThemes(page, 'square/comment-replacement');
});

test('post and comments', async ({ members, openApp }) => {
  const postId = await getNewestPostId(members.tunde);
  const page = await openApp(members.amara);
  await openScreen(page, 'Post', { postId });
  await captureScreen(page, 'square/post');
  await pressButton(page, 'Options for Comment by Amara Okafor');
  await captureScreen(page, 'square/own-menu');
  await pressButton(page, 'Edit comment');
  await getText(page, 'Your comment').waitFor();
  await captureScreen(page, 'square/comment-editor');
  await pressButton(page, 'Close');

  await openScreen(page, 'Post', {
    postId: await getNewestPostId(members.baraka),
  });
  await captureScreen(page, 'square/post-no-comments');
  await pressButton(page, 'Photo 2 of 3');
  await captureScreen(page, 'square/image-viewer');
  await page.mouse.dblclick(190, 400, { delay: 40 });
  await captureScreen(page, 'square/image-viewer-zoomed');
});

test('posts of a member', async ({ members, openApp }) => {
  const { amara, kwame } = members;
  const page = await openApp(kwame);
  await openScreen(page, 'Profile', { userId: amara.id });
  await getText(page, 'A client in Berlin').scrollIntoViewIfNeeded();
  await captureScreen(page, 'square/profile');
  await openScreen(page, 'MemberPosts');
  await captureScreen(page, 'square/member-posts');
  await selectTab(page, 'Questions');
  await captureScreen(page, 'square/member-posts-empty');
  await openScreen(page, 'PostEditor', {
    postId: await getNewestPostId(kwame),
  });
  await captureScreen(page, 'square/post-editor');
});

test('composer and queue', async ({ members, openApp }) => {
  const page = await openApp(members.olayemi);
  await pressButton(page, 'Share work or ask a question');
  await captureScreen(page, 'square/composer');
  await fillField(
    page,
    'Your post',
    'Six metres of adire, fresh from the indigo pit.',
  );
  await pickPhoto(page, await renderPicture('kimono', { gradient: 'sky' }));
  await getText(page, '1 of 4 photos').waitFor();
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await pressButton(page, 'Share work or ask a question');
  await captureScreen(page, 'square/composer-offline-draft');
  await pressButton(page, 'Post');
  await captureScreen(page, 'square/queued');

  await page.route('**/media?*', route => route.fulfill({ status: 503 }));
  await page.context().setOffline(false);
  await getControl(page, 'button', 'Retry now').waitFor();
  await captureScreen(page, 'square/queued-delayed');
  await page.route('**/media?*', route =>
    route.fulfill({ status: 422, json: { code: 'IMAGE_UNREADABLE' } }),
  );
  await getText(page, 'Not posted').waitFor();
  await captureScreen(page, 'square/queued-rejected');
});

test('report and block', async ({ members, openApp }) => {
  const page = await openApp(members.thabo);
  await pressButton(page, 'Options for Post by Fuseina Issah');
  await captureScreen(page, 'safety/menu');
  await pressButton(page, 'Report');
  await getText(page, 'Scam or fraud').waitFor();
  await captureScreen(page, 'safety/report');
  await pressButton(page, 'Close');
  await pressButton(page, 'Options for Post by Fuseina Issah');
  await pressButton(page, 'Block Fuseina Issah');
  await getText(page, 'Block Fuseina Issah?').waitFor();
  await captureScreen(page, 'safety/block');
  await members.thabo.client.put(`/me/blocks/${members.marie.id}`);
  await pressButton(page, 'Block');
  await getText(page, 'is blocked').waitFor();
  await openScreen(page, 'BlockedMembers');
  await captureScreen(page, 'safety/blocked-members');
});

test('hidden content', async ({ app, members, openApp }) => {
  const photo = await uploadTestPhoto(app, members.aminata);
  const { post } = await createTestPost(app, {
    author: members.aminata,
    body: 'Ten thousand followers in one week, guaranteed. Message me today.',
    images: [photo.url],
  });
  const target = { targetType: 'post', targetId: post.id };
  await createTestReports(app, target);
  const page = await openApp(members.aminata);
  await getText(page, 'Hidden from other members').waitFor();
  await page.locator('img[src^="blob:"]').waitFor({ state: 'attached' });
  await captureScreen(page, 'safety/hidden-post');
  await openScreen(page, 'ContentReview', target);
  await captureScreen(page, 'safety/content-review');
  await openScreen(page, 'BlockedMembers');
  await captureScreen(page, 'safety/blocked-members-empty');
});
