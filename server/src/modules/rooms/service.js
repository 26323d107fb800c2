import { compileQuery } from '../../lib/compiledQueries.js';
import { NotFoundError, ValidationError } from '../../lib/errors.js';
import { listMessages } from '../messaging/history.js';
import { joinThreadSummary } from '../messaging/queries.js';
import { serializeThreadSummary } from '../messaging/serializers.js';
import {
  addThreadMember,
  createThread,
  removeThreadMember,
} from '../messaging/threads.js';
import { logStaffAction } from '../users/staff.js';

function selectRooms(db, viewerId) {
  return db('rooms')
    .modify(joinThreadSummary, { threadColumn: 'rooms.id', viewerId })
    .select('rooms.*', {
      isMember: db.raw('thread_members.user_id IS NOT NULL'),
    });
}

export function serializeRoom(row, language) {
  return {
    ...row,
    ...row.translations[language],
    ...serializeThreadSummary(row),
  };
}

function throwNameConflict(error) {
  throw error.constraint === 'rooms_name_key'
    ? new ValidationError([{ path: 'name', code: 'ROOM_NAME_TAKEN' }])
    : error;
}

function logRoomChange(context, trx, { action, staffId, roomId, values }) {
  return logStaffAction(context, trx, {
    actorId: staffId,
    action,
    targetId: roomId,
    reason: `${values.name}: ${values.topic}`,
  });
}

/** Selects joined rooms by activity, then the others by size. */
export function selectListedRooms(db, { viewerId }) {
  return selectRooms(db, viewerId)
    .orderByRaw(
      'CASE WHEN thread_members.user_id IS NOT NULL THEN threads.last_activity_at END DESC NULLS LAST',
    )
    .orderBy('rooms.memberCount', 'desc')
    .orderBy('rooms.id');
}

const fetchListedRooms = compileQuery(selectListedRooms);

/** Only staff add rooms, so one page holds them all. */
export async function listRooms({ db }, { viewerId, language }) {
  const rows = await fetchListedRooms(db, { viewerId });
  return {
    items: rows.map(row => serializeRoom(row, language)),
    nextCursor: null,
  };
}

export async function getRoom(
  context,
  { viewerId, roomId, language, includeMessages },
) {
  const { db } = context;
  const row = await selectRooms(db, viewerId).where('rooms.id', roomId).first();
  if (!row) {
    throw new NotFoundError(`Room ${roomId} not found`);
  }
  const room = serializeRoom(row, language);
  if (!includeMessages || !room.isMember) {
    return room;
  }
  const messagePage = await listMessages(context, {
    threadId: roomId,
    viewerId,
  });
  return { ...room, messagePage };
}

export async function joinRoom(context, { userId, roomId, language }) {
  await getRoom(context, { viewerId: userId, roomId });
  await context.db.transaction(async trx => {
    if (await addThreadMember(trx, { threadId: roomId, userId })) {
      await trx('rooms').where({ id: roomId }).increment('memberCount');
    }
  });
  return getRoom(context, { viewerId: userId, roomId, language });
}

export async function leaveRoom(context, { userId, roomId, language }) {
  await getRoom(context, { viewerId: userId, roomId });
  await context.db.transaction(async trx => {
    if (await removeThreadMember(context, trx, { threadId: roomId, userId })) {
      await trx('rooms').where({ id: roomId }).decrement('memberCount');
    }
  });
  return getRoom(context, { viewerId: userId, roomId, language });
}

export async function createRoom(context, { staffId, values }) {
  const roomId = await context.db
    .transaction(async trx => {
      const id = await createThread(context, trx, { kind: 'room' });
      await trx('rooms').insert({ id, ...values });
      await logRoomChange(context, trx, {
        action: 'room_created',
        staffId,
        roomId: id,
        values,
      });
      return id;
    })
    .catch(throwNameConflict);
  return getRoom(context, { viewerId: staffId, roomId });
}

/** A changed name or topic replaces the text of every language, so that no translation is left stale. */
export async function updateRoom(
  context,
  { staffId, roomId, values, language },
) {
  const room = await getRoom(context, { viewerId: staffId, roomId, language });
  const isTextChanged =
    values.name !== room.name || values.topic !== room.topic;
  const changes = isTextChanged
    ? { ...values, translations: {} }
    : { icon: values.icon };
  await context.db
    .transaction(async trx => {
      await trx('rooms').where({ id: roomId }).update(changes);
      await logRoomChange(context, trx, {
        action: 'room_updated',
        staffId,
        roomId,
        values,
      });
    })
    .catch(throwNameConflict);
  return getRoom(context, { viewerId: staffId, roomId, language });
}
