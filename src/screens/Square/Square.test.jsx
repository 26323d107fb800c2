import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
} from '../../test/actions';
import { createFakeDevice } from '../../test/fakeDevice';
import {
  dropNextResponse,
  failNextRequest,
  failNextRequestWithServerError,
  pauseNextRequest,
  pauseNextResponse,
} from '../../test/network';
import { renderApp, renderAppForNewUser } from '../../test/renderApp';
import { setUpTestServer } from '../../test/testServer';
import { SAFETY_ROUTES } from '../../utils/routes/safety';
import { SQUARE_ROUTES } from '../../utils/routes/square';

const server = setUpTestServer();
const MENU_LABEL = 'Options for Post by Fuseina Issah';

beforeEach(() => server.callFixture('deleteAllPosts'));

async function openFeedAsReader() {
  const { post } = await server.callFixture('createTestPost');
  await renderAppForNewUser(server);
  await screen.findByText(post.body);
  return post;
}

async function openMenuAsAuthor() {
  const { author } = await server.callFixture('createTestPost');
  await renderApp(server, { user: author });
  await pressButton(MENU_LABEL);
}

async function sendComment(body) {
  await pressButton('Comment');
  await fillField('Add a comment', body);
  await pressButton('Send');
}

async function blockAuthor() {
  await pressButton(MENU_LABEL);
  await pressButton('Block Fuseina Issah');
  await pressButton('Block');
  await screen.findByText('The Square is quiet');
}

test('the empty state leads to a first post, which appears in the feed', async () => {
  await renderAppForNewUser(server);

  await pressButton('Write the first post');
  await fillField('Your post', 'Hello from Kano');
  await pressButton('Post');

  await screen.findByRole('button', { name: 'Like' });
  await waitFor(() =>
    expect(screen.getAllByText('Hello from Kano')).toHaveLength(1),
  );
});

test("an empty feed loads another member's first post without a prompt", async () => {
  await renderAppForNewUser(server);
  await screen.findByText('The Square is quiet');

  await server.callFixture('createTestPost', { body: 'Fresh from the loom' });

  expect(await screen.findByText('Fresh from the loom')).toBeOnTheScreen();
});

test("the prompt loads another member's new post", async () => {
  await openFeedAsReader();
  await server.callFixture('createTestPost', { body: 'Fresh from the loom' });

  await pressButton('New posts');

  expect(await screen.findByText('Fresh from the loom')).toBeOnTheScreen();
});

test('a like re-renders only its own row', async () => {
  const author = await server.callFixture('createTestUser');
  const { url } = await server.callFixture('uploadTestImage', author);
  await server.callFixture('createTestPost');
  await server.callFixture('createTestPost', { author, images: [url] });
  const device = { ...createFakeDevice(), CachedImage: jest.fn(() => null) };
  await renderApp(server, { user: author, device });
  await waitFor(() =>
    expect(screen.getAllByRole('button', { name: 'Like' })).toHaveLength(2),
  );
  device.CachedImage.mockClear();

  await pressButton('Like');

  await screen.findByRole('button', { name: 'Like, 1 like', selected: true });
  expect(device.CachedImage).not.toHaveBeenCalled();
});

test('a failed like is rolled back', async () => {
  await openFeedAsReader();
  failNextRequest('PUT', /like$/);

  await pressButton('Like');

  await screen.findByText(/We couldn't reach Dandali/);
  expect(
    await screen.findByRole('button', { name: 'Like' }),
  ).not.toBeSelected();
});

describe('after the reply to a comment is lost', () => {
  async function sendCommentWithLostReply(body) {
    const post = await openFeedAsReader();
    dropNextResponse('POST', /comments$/);
    await sendComment(body);
    await screen.findByText(/We couldn't reach Dandali/);
    return post;
  }

  async function listStoredBodies(post) {
    const viewer = await server.callFixture('createTestUser');
    const path = `/posts/${post.id}/comments`;
    const { items } = await server.callFixture('callApi', viewer, 'GET', path);
    return items.map(comment => comment.body);
  }

  test('resending stores it once', async () => {
    const post = await sendCommentWithLostReply('Well done');

    await pressButton('Send');

    await screen.findByText('Well done');
    expect(await listStoredBodies(post)).toEqual(['Well done']);
  });

  test('a corrected text replaces it on confirmation', async () => {
    const post = await sendCommentWithLostReply('Wel done');
    await fillField('Add a comment', 'Well done');
    await pressButton('Send');

    await pressButton('Replace it');

    await screen.findByText('Well done');
    expect(await listStoredBodies(post)).toEqual(['Well done']);
  });

  test('the member can keep it and send the new text separately', async () => {
    const post = await sendCommentWithLostReply('Well done');
    await fillField('Add a comment', 'Do you ship?');
    await pressButton('Send');

    await pressButton('Keep it');
    await pressButton('Send');

    await screen.findByText('Do you ship?');
    expect(await listStoredBodies(post)).toEqual(['Do you ship?', 'Well done']);
  });
});

test("a post's menu stays open when its comments load", async () => {
  const post = await openFeedAsReader();
  await server.callFixture('createTestComment', post, { body: 'Well done' });
  const resumeRequest = pauseNextRequest('GET', /comments$/);
  await openScreen(SQUARE_ROUTES.post, { postId: post.id });
  await screen.findByLabelText('Add a comment');
  await pressButton(MENU_LABEL);

  resumeRequest();

  await screen.findByText('Well done');
  expect(
    await screen.findByRole('button', { name: 'Block Fuseina Issah' }),
  ).toBeOnTheScreen();
});

test('a commenter edits their comment', async () => {
  await openFeedAsReader();
  await sendComment('Wel done');

  await pressButton('Options for Comment by Amina Bello');
  await pressButton('Edit comment');
  await fillField('Your comment', 'Well done');
  await pressButton('Save');

  expect(await screen.findByText('Well done')).toBeOnTheScreen();
});

test('a commenter deletes their comment', async () => {
  await openFeedAsReader();
  await sendComment('Well done');

  await pressButton('Options for Comment by Amina Bello');
  await pressButton('Delete comment');
  await pressButton('Delete');

  expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
});

test('an edit shows in the feed', async () => {
  await openMenuAsAuthor();

  await pressButton('Edit post');
  await fillField('Your post', 'Fifty baskets');
  await pressButton('Save');

  expect(await screen.findByText('Fifty baskets')).toBeOnTheScreen();
});

test('a deleted post leaves the feed', async () => {
  await openMenuAsAuthor();

  await pressButton('Delete post');
  await pressButton('Delete');

  expect(await screen.findByText('The Square is quiet')).toBeOnTheScreen();
});

test('a sent report shows a confirmation', async () => {
  await openFeedAsReader();

  await pressButton(MENU_LABEL);
  await pressButton('Report');
  await pressControl('radio', 'Scam or fraud');
  await pressButton('Send report');

  expect(await screen.findByText(/Our team will review it/)).toBeOnTheScreen();
});

test('a blocked member returns to the feed after unblocking', async () => {
  const post = await openFeedAsReader();
  await blockAuthor();

  await openScreen(SAFETY_ROUTES.blockedMembers);
  await pressButton('Unblock Fuseina Issah');
  await pressButton('Unblock');
  await screen.findByText("You haven't blocked anyone");
  await pressButton('Back');

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('pulling down loads a new post', async () => {
  await openFeedAsReader();
  await server.callFixture('createTestPost', { body: 'Market day in Tamale' });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('Market day in Tamale')).toBeOnTheScreen();
});

test('a next page that failed loads on retry', async () => {
  const author = await server.callFixture('createTestUser');
  for (let postNumber = 1; postNumber <= 21; postNumber += 1) {
    await server.callFixture('createTestPost', {
      author,
      body: `Post ${postNumber}`,
    });
  }
  const pausedFirstPage = pauseNextResponse('GET', /^\/posts$/);
  await renderAppForNewUser(server);
  const resumeFirstPage = await pausedFirstPage;
  failNextRequestWithServerError('GET', /^\/posts$/);
  resumeFirstPage();
  await screen.findByText('Post 21');
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  await pressButton("Couldn't load more. Retry");

  await waitFor(() =>
    expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(21),
  );
});
