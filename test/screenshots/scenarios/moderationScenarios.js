import { createFailedJob, openReportCase } from '../../support/moderationFixtures.js';
import { LIST_STATES, QUERY_STATES } from '../states.js';
import { PHOTOS_DENIED } from './photosDenied.js';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein';
const GATED_QUERY_STATES = [...QUERY_STATES, 'guest'];
const GATED_LIST_STATES = [...LIST_STATES, 'guest'];

const createUser = ({ server }) => server.createUser();

function buildCaseLink(state) {
  return async ({ user }) => {
    const { items } = await user.api.get('/admin/reports', { query: { state } });
    return `/admin/reports/${items[0].id}`;
  };
}

async function openReportSheet(app) {
  await app.pressControl(app.t('ads.options'));
  await app.pressControl(app.t('ads.report'));
}

function buildAdminListScenario(name, route) {
  return {
    name: `admin-${name}`,
    route,
    link: `/admin/${name}`,
    user: 'admin',
    otherStates: GATED_LIST_STATES,
  };
}

const failedJobs = buildAdminListScenario('failed-jobs', 'AdminFailedJobs');
const reportCase = { route: 'AdminReport', user: 'admin', link: buildCaseLink('open') };
const newAd = { route: 'AdminNewAd', user: 'admin', link: '/admin/ads/new' };
const storedAd = {
  route: 'AdminAd',
  user: 'admin',
  link: async ({ user }) => `/admin/ads/${(await user.api.get('/admin/ads')).items[0].id}`,
};

export default {
  name: 'moderation',
  seeds: ['feeds', 'ads', 'moderation'],
  scenarios: [
    { name: 'report-reasons', route: 'Home', user: 'traveler', prepareScreen: openReportSheet },
    { name: 'report-guest', route: 'Home', prepareScreen: openReportSheet },
    {
      name: 'report-note',
      route: 'Home',
      user: 'traveler',
      async prepareScreen(app) {
        await openReportSheet(app);
        await app.pressControl(app.t('reports.reasons.misleading'));
      },
    },
    {
      name: 'blocked-users',
      route: 'BlockedUsers',
      user: createUser,
      async link({ server, users, user }) {
        const longNamedUser = await server.createUser({ displayName: LONG_NAME });
        for (const { id } of [longNamedUser, users.recruiter, users.moneyChanger])
          await user.put(`/blocks/${id}`);
        return '/me/blocked';
      },
      otherStates: GATED_LIST_STATES,
    },
    { name: 'feedback', route: 'Feedback', link: '/feedback', user: 'traveler' },
    {
      name: 'feedback-queued',
      route: 'Feedback',
      link: '/feedback',
      conditions: { connectionType: 'none' },
      async prepareScreen(app) {
        await app.enterText(app.t('feedback.text'), '캄보디아도 추가해 주세요!');
        await app.pressControl(app.t('feedback.send'));
      },
    },
    {
      name: 'crash-feedback',
      route: 'BlockedUsers',
      user: 'traveler',
      async prepareScreen(app, { server }) {
        // A user without a name makes the list throw, and React logs that error.
        const response = {
          json: { items: [{ id: '1' }] },
          headers: { 'Access-Control-Allow-Origin': '*' },
        };
        await app.page.route(`${server.url}/blocks*`, (route) => route.fulfill(response));
        await app.openLink('/me/blocked');
        await app.pressControl(app.t('feedback.crashAction'));
        app.errors.length = 0;
      },
    },
    {
      name: 'admin-home',
      route: 'Admin',
      link: '/admin',
      user: 'admin',
      otherStates: GATED_QUERY_STATES,
    },
    { name: 'admin-forbidden', route: 'Admin', link: '/admin', user: 'traveler' },
    buildAdminListScenario('reports', 'AdminReports'),
    { ...reportCase, name: 'admin-case', otherStates: GATED_QUERY_STATES },
    { ...reportCase, name: 'admin-case-resolved', link: buildCaseLink('resolved') },
    {
      ...reportCase,
      name: 'admin-case-suspend',
      async link({ server }) {
        const { id } = await server.createUser({ displayName: LONG_NAME });
        const { caseId } = await openReportCase(server, { targetType: 'user', targetId: id });
        return `/admin/reports/${caseId}`;
      },
      prepareScreen: (app) => app.pressControl(app.t('admin.reports.suspended.action')),
    },
    buildAdminListScenario('suspensions', 'AdminSuspensions'),
    buildAdminListScenario('words', 'AdminWords'),
    {
      name: 'admin-words-invalid',
      route: 'AdminWords',
      link: '/admin/words',
      user: 'admin',
      prepareScreen: (app) => app.pressControl(app.t('common.add')),
    },
    buildAdminListScenario('audit-log', 'AdminAuditLog'),
    buildAdminListScenario('feedback', 'AdminFeedback'),
    buildAdminListScenario('ads', 'AdminAds'),
    {
      ...failedJobs,
      async link({ server, users }) {
        await createFailedJob(server, users.spammer.id);
        return failedJobs.link;
      },
    },
    { ...newAd, name: 'admin-new-ad', otherStates: ['guest'] },
    { ...newAd, ...PHOTOS_DENIED, name: 'admin-new-ad-denied' },
    {
      ...newAd,
      name: 'admin-new-ad-invalid',
      prepareScreen: (app) => app.pressControl(app.t('common.save')),
    },
    { ...storedAd, name: 'admin-ad', otherStates: GATED_QUERY_STATES },
    { ...storedAd, ...PHOTOS_DENIED, name: 'admin-ad-denied' },
  ],
};
