import { findMessage } from '../../models/messageModel.js';
import { findMessageAudience, findReportableMessage } from '../../models/reportedMessageModel.js';
import { sendSocketEvent } from '../socketEventService.js';

function describeMessage({ senderId, text, threadId }) {
  return { authorId: senderId, title: '', text, link: `/threads/${threadId}` };
}

export default {
  name: 'message',
  table: 'messages',

  async findVisibleContent(database, { id, viewerId }) {
    const row = await findMessage(database, { id, viewerId });
    return row?.isVisible ? describeMessage(row.message) : undefined;
  },

  async findReportableContent(database, { id, viewerId }) {
    const message = await findReportableMessage(database, { id, reporterId: viewerId });
    return message && describeMessage(message);
  },

  async onModerationChange(transaction, _context, { id, state }) {
    const { threadId, userIds } = await findMessageAudience(transaction, id);
    const frame =
      state === 'removed'
        ? { type: 'message.removed', data: { id, threadId } }
        : { type: 'sync.required' };
    await sendSocketEvent(transaction, { userIds, ...frame });
  },
};
