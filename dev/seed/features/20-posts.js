import { POSTS } from '../data/posts.js';

async function seedPost(
  seed,
  { authorKey, hoursAgo, likeCount, pictures = {}, comments = {}, ...values },
) {
  const { callApi, members, setHoursAgo, uploadPicture } = seed;
  const author = members[authorKey];
  setHoursAgo(hoursAgo);
  const images = [];
  for (const [emojiName, gradient] of Object.entries(pictures)) {
    images.push(
      await uploadPicture(author, emojiName, { gradient, height: 500 }),
    );
  }
  const { id } = await callApi(author, 'POST', '/posts', { ...values, images });

  const otherMembers = Object.values(members).filter(
    member => member !== author,
  );
  for (const member of otherMembers.slice(-likeCount)) {
    await callApi(member, 'PUT', `/posts/${id}/like`);
  }
  for (const [index, [memberKey, body]] of Object.entries(comments).entries()) {
    // Each comment follows the previous one by a tenth of the age of the post.
    setHoursAgo(hoursAgo * (1 - (index + 1) / 10));
    await callApi(members[memberKey], 'POST', `/posts/${id}/comments`, {
      body,
    });
  }
}

export default async function seedPosts(seed) {
  for (const post of POSTS) {
    await seedPost(seed, post);
  }
}
