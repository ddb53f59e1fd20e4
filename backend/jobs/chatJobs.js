import { DAY_MS, MINUTE_MS } from '@majung/common/rules/dates.js';
import { isEmailAuthId } from '@majung/common/schemas/accountSchemas.js';
import { deleteNotificationsBefore } from '../models/notificationModel.js';
import { deleteAbandonedConnections } from '../models/socketConnectionModel.js';
import { claimReminders } from '../models/threadMemberModel.js';
import { deleteOrphanedThreads } from '../models/threadModel.js';
import { findAccount } from '../models/userModel.js';
import { loadThread } from '../services/threadService.js';

const REMINDER_DELAY_MS = 15 * MINUTE_MS;
const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;
const SEND_REMINDER_JOB = 'send-chat-reminder';

// The e-mail omits the messages, which stay on this server.
const REMINDER_BUILDERS = {
  en: (title) => ({
    subject: 'You have an unread message on Majung',
    text: `A message is waiting in your chat “${title}”. Open Majung to read it and reply.\n\nYou can turn these e-mails off in Me > Notifications.`,
  }),
  ko: (title) => ({
    subject: '[마중] 읽지 않은 메시지가 있어요',
    text: `‘${title}’ 채팅에 새 메시지가 와 있어요. 마중을 열어 확인하고 답장해 보세요.\n\n이 메일은 나 > 알림 설정에서 끌 수 있어요.`,
  }),
};

function queueReminders(_data, { database, jobQueue, clock }) {
  return database.transaction(async (transaction) => {
    const memberships = await claimReminders(transaction, {
      sentAfter: new Date(clock.now() - DAY_MS),
      sentBefore: new Date(clock.now() - REMINDER_DELAY_MS),
    });
    for (const membership of memberships)
      await jobQueue.enqueueJob(transaction, SEND_REMINDER_JOB, membership);
  });
}

function acceptsReminders({ authId, chatEmailEnabled, suspendedAt, deletionRequestedAt }) {
  return chatEmailEnabled && !suspendedAt && !deletionRequestedAt && isEmailAuthId(authId);
}

async function sendReminder({ threadId, userId }, context) {
  const thread = await loadThread(context, { id: threadId, viewerId: userId });
  if (!thread?.unreadCount || !thread.title) return;
  const account = await findAccount(context.database, userId);
  if (!acceptsReminders(account)) return;
  const reminder = REMINDER_BUILDERS[account.language](thread.title);
  await context.adapters.mailer.sendMail({ to: account.authId, ...reminder });
}

async function deleteExpiredChatRecords(_data, { database, clock }) {
  await deleteNotificationsBefore(database, new Date(clock.now() - NOTIFICATION_LIFETIME_MS));
  await deleteAbandonedConnections(database);
  await deleteOrphanedThreads(database);
}

export default [
  { name: 'queue-chat-reminders', cron: '* * * * *', handler: queueReminders },
  { name: SEND_REMINDER_JOB, handler: sendReminder, queueOptions: { retryLimit: 8 } },
  { name: 'delete-expired-chat-records', cron: '41 20 * * *', handler: deleteExpiredChatRecords },
];
