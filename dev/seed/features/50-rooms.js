import { sendTestMessage } from '../../testing/fixtures/messaging.js';
import { ROOMS } from '../data/rooms.js';

async function seedRoomPost(
  { callApi, members },
  { roomId, author, body, likerKeys, comments },
) {
  const post = await callApi(author, 'POST', '/posts', {
    type: 'post',
    body,
    roomId,
  });
  for (const key of likerKeys) {
    await callApi(members[key], 'PUT', `/posts/${post.id}/like`);
  }
  for (const [key, text] of Object.entries(comments)) {
    await callApi(members[key], 'POST', `/posts/${post.id}/comments`, {
      body: text,
    });
  }
}

async function seedRoom(seed, roomId, { readerKeys, messages }) {
  const { app, callApi, members, setHoursAgo } = seed;
  const authorKeys = messages.map(([, authorKey]) => authorKey);
  for (const key of new Set([...readerKeys, ...authorKeys])) {
    await callApi(members[key], 'PUT', `/rooms/${roomId}/membership`);
  }
  for (const [hoursAgo, authorKey, body, reactions] of messages) {
    const author = members[authorKey];
    setHoursAgo(hoursAgo);
    if (reactions) {
      await seedRoomPost(seed, { roomId, author, body, ...reactions });
    } else {
      await sendTestMessage(app, author, roomId, body);
    }
  }
}

export default async function seedRooms(seed) {
  const { items } = await seed.callApi(seed.members.staff, 'GET', '/rooms');
  for (const room of items) {
    await seedRoom(seed, room.id, ROOMS[room.name]);
  }
}
