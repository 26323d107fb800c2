import { runAfterCommit } from '../../lib/database.js';
import { getThreadChannel } from './channels.js';

export const MESSAGE_REPORT_TARGET = {
  table: 'messages',
  authorColumn: 'authorId',
  textColumn: 'body',

  async canView(db, { viewerId, row }) {
    const membership = await db('threadMembers')
      .where({ threadId: row.threadId, userId: viewerId })
      .first('userId');
    return membership !== undefined;
  },

  onStatusChange({ io }, trx, row) {
    runAfterCommit(trx, () =>
      io
        .to(getThreadChannel(row.threadId))
        .emit('message:moderated', { messageId: row.id }),
    );
  },
};
