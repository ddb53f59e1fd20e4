import { createFailedJob, openReportCase } from '../../support/moderationFixtures.js';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein';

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

/** Reloads `link` with `json` as the server's answer to `apiPath`. */
async function reloadWithResponse(app, server, { link, apiPath = link, json }) {
  const response = { json, headers: { 'Access-Control-Allow-Origin': '*' } };
  await app.page.route(`${server.url}${apiPath}*`, (route) => route.fulfill(response));
  await app.openLink(link);
}

function buildAdminListScenarios(name, route) {
  const scenario = { route, link: `/admin/${name}`, user: 'admin' };
  const emptyPage = { link: scenario.link, json: { items: [], nextCursor: null } };
  return [
    { ...scenario, name: `admin-${name}` },
    {
      ...scenario,
      name: `admin-${name}-empty`,
      prepareScreen: (app, { server }) => reloadWithResponse(app, server, emptyPage),
    },
  ];
}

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
    },
    { name: 'blocked-users-empty', route: 'BlockedUsers', link: '/me/blocked', user: createUser },
    { name: 'blocked-users-guest', route: 'BlockedUsers', link: '/me/blocked' },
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
        const json = { items: [{ id: '1' }] };
        await reloadWithResponse(app, server, { link: '/me/blocked', apiPath: '/blocks', json });
        await app.pressControl(app.t('feedback.crashAction'));
        app.errors.length = 0;
      },
    },
    { name: 'admin-home', route: 'Admin', link: '/admin', user: 'admin' },
    { name: 'admin-forbidden', route: 'Admin', link: '/admin', user: 'traveler' },
    ...buildAdminListScenarios('reports', 'AdminReports'),
    ...['loading', 'error', 'offline'].map((state) => ({
      name: `admin-reports-${state}`,
      route: 'AdminReports',
      link: '/admin/reports',
      user: 'admin',
      state,
    })),
    { name: 'admin-case', route: 'AdminReport', link: buildCaseLink('open'), user: 'admin' },
    {
      name: 'admin-case-resolved',
      route: 'AdminReport',
      link: buildCaseLink('resolved'),
      user: 'admin',
    },
    {
      name: 'admin-case-suspend',
      route: 'AdminReport',
      user: 'admin',
      async link({ server }) {
        const { id } = await server.createUser({ displayName: LONG_NAME });
        const { caseId } = await openReportCase(server, { targetType: 'user', targetId: id });
        return `/admin/reports/${caseId}`;
      },
      prepareScreen: (app) => app.pressControl(app.t('admin.reports.suspended.action')),
    },
    ...buildAdminListScenarios('suspensions', 'AdminSuspensions'),
    ...buildAdminListScenarios('words', 'AdminWords'),
    {
      name: 'admin-words-new',
      route: 'AdminWords',
      link: '/admin/words',
      user: 'admin',
      prepareScreen: (app) => app.pressControl(app.t('admin.words.add')),
    },
    ...buildAdminListScenarios('audit-log', 'AdminAuditLog'),
    ...buildAdminListScenarios('feedback', 'AdminFeedback'),
    ...buildAdminListScenarios('ads', 'AdminAds'),
    {
      name: 'admin-failed-jobs',
      route: 'AdminFailedJobs',
      user: 'admin',
      async link({ server, users }) {
        await createFailedJob(server, users.spammer.id);
        return '/admin/failed-jobs';
      },
    },
    {
      name: 'admin-ad-invalid',
      route: 'AdminNewAd',
      link: '/admin/ads/new',
      user: 'admin',
      prepareScreen: (app) => app.pressControl(app.t('common.save')),
    },
    {
      name: 'admin-ad',
      route: 'AdminAd',
      user: 'admin',
      link: async ({ user }) => `/admin/ads/${(await user.api.get('/admin/ads')).items[0].id}`,
    },
  ],
};
