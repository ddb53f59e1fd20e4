import { clearSuspension } from '../models/suspensionModel.js';
import { findAccount, updateAccount } from '../models/userModel.js';
import { recordAdminAction } from './auditService.js';
import { sendToAuthId } from './mailAndSmsService.js';
import { endSessions } from './sessionService.js';

export const SUSPENSION_NOTICE_JOB = 'send-suspension-notice';

const NOTICES_BY_LANGUAGE = {
  en: {
    suspended: {
      subject: 'Your Majung account is suspended for breaking our terms',
      text: 'We reviewed a report about your account and found that it breaks our terms. While it is suspended, you can’t sign in and nobody can see your posts or listings.',
    },
    restored: {
      subject: 'You can use your Majung account again',
      text: 'We’ve lifted the suspension. Sign in to pick up where you left off.',
    },
    supportLabel: 'Questions or appeals',
  },
  ko: {
    suspended: {
      subject: '[마중] 이용약관 위반으로 계정 이용이 정지됐어요',
      text: '접수된 신고를 검토한 결과 이용약관에 맞지 않는 내용이 확인됐어요. 정지된 동안에는 로그인할 수 없고, 올린 게시물과 글도 보이지 않아요.',
    },
    restored: {
      subject: '[마중] 계정을 다시 이용할 수 있어요',
      text: '이용 정지가 풀렸어요. 다시 로그인하면 이어서 이용할 수 있어요.',
    },
    supportLabel: '문의·이의 신청',
  },
};

async function recordSuspensionChange(transaction, context, { adminId, userId, action }) {
  await context.jobQueue.enqueueJob(transaction, SUSPENSION_NOTICE_JOB, { userId });
  await recordAdminAction(transaction, context, {
    adminId,
    action,
    targetType: 'user',
    targetId: userId,
  });
}

/** Hides the user's content, and ends their tokens and sockets. */
export async function suspendUser(transaction, context, { adminId, userId, suspendedAt }) {
  await updateAccount(transaction, userId, { suspendedAt });
  await endSessions(transaction, { userId });
  await recordSuspensionChange(transaction, context, { adminId, userId, action: 'userSuspended' });
}

/** With `suspendedAt`, lifts only the suspension that began at that instant. */
export async function liftSuspension(transaction, context, { adminId, userId, suspendedAt }) {
  const conditions = suspendedAt ? { id: userId, suspendedAt } : { id: userId };
  if (!(await clearSuspension(transaction, conditions))) return;
  await recordSuspensionChange(transaction, context, {
    adminId,
    userId,
    action: 'suspensionLifted',
  });
}

/** Sends the account's current state by e-mail or SMS, because a suspended user has no inbox. */
export async function sendSuspensionNotice({ userId }, context) {
  const account = await findAccount(context.database, userId);
  if (!account?.authId) return;
  const { suspended, restored, supportLabel } = NOTICES_BY_LANGUAGE[account.language];
  const { subject, text } = account.suspendedAt ? suspended : restored;
  const { supportEmail } = context.config;
  const footer = supportEmail ? `\n\n${supportLabel}: ${supportEmail}` : '';
  await sendToAuthId(context, account.authId, { subject, text: text + footer });
}
