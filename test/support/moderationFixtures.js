import { randomUUID } from 'node:crypto';
import { SUSPENSION_NOTICE_JOB } from '@majung/backend/services/suspensionService.js';
import { publishPost } from './postFixtures.js';

export function buildAd(fields) {
  return {
    placement: 'home',
    title: { ko: '집밥이 그리울 때', en: 'Miss home cooking?' },
    targetUrl: 'https://example.com/kimchi',
    ...fields,
  };
}

export async function createAd(admin, fields) {
  return (await admin.post('/admin/ads').send(buildAd(fields)).expect(201)).body;
}

export async function createFlaggedWord(admin, word = randomUUID()) {
  return (await admin.post('/admin/words').send({ word }).expect(201)).body;
}

export function sendReport(reporter, report) {
  return reporter.post('/reports').send({ targetType: 'post', reason: 'spam', ...report });
}

/** Sends `report` in parallel as `reporterCount` new users. Returns them with the open case's id. */
export async function openReportCase(server, report, reporterCount = 1) {
  const reporters = await server.createUsers(reporterCount);
  await Promise.all(reporters.map((reporter) => sendReport(reporter, report).expect(201)));
  const conditions = { targetId: report.targetId, state: 'open' };
  const { id } = await server.database('reportCases').where(conditions).first('id');
  return { caseId: id, reporters };
}

export function resolveReportCase(admin, caseId, resolution) {
  return admin.patch(`/admin/reports/${caseId}`).send({ resolution });
}

/** Returns the id of a suspension notice for `userId` that has used up its attempts. */
export async function createFailedJob(server, userId) {
  const { boss } = server.context.jobQueue;
  const id = await boss.send(SUSPENSION_NOTICE_JOB, { userId }, { retryLimit: 0 });
  await boss.fail(SUSPENSION_NOTICE_JOB, id, new Error('SMTP server refused the connection'));
  return id;
}

/** Returns a new author's post with the case that `reporterCount` new users have opened about it. */
export async function createReportedPost(server, reporterCount, postFields) {
  const author = await server.createUser();
  const post = await publishPost(server, author, postFields);
  return { author, post, ...(await openReportCase(server, { targetId: post.id }, reporterCount)) };
}
