import { LISTING_TYPES } from '@majung/common/content/listingSections.js';
import { createListing } from '../../support/listingFixtures.js';
import { LIST_STATES, QUERY_STATES } from '../states.js';
import { PHOTOS_DENIED } from './photosDenied.js';

const LONG_TEXT = '비엔티안에서 십 년째 살고 있는 세 아이의 아빠가 내놓는 메콩강변 정원 딸린 집';
const MISSING_LISTING_LINK = '/listings/00000000-0000-4000-8000-000000000000';
const DEMO_TITLE_BY_TYPE = {
  travelInfo: '새벽 비행기',
  job: '홀 매니저',
  meetup: 'language exchange',
  realEstate: 'Bright one-bedroom',
  usedCar: 'Honda HR-V',
  secondHand: '3인용 소파',
};

const createUser = ({ server }) => server.createUser();

function pressControls(...messageKeys) {
  return async (app) => {
    for (const key of messageKeys) await app.pressControl(app.t(key));
  };
}

async function findDemoListing({ server }, title) {
  return server.database('listings').whereLike('title', `%${title}%`).first('id');
}

function linkToDemoListing(title, suffix = '') {
  return async (scenarioContext) =>
    `/listings/${(await findDemoListing(scenarioContext, title)).id}${suffix}`;
}

/** Returns the listings, the property last. They are in Korea, apart from the demo's. */
async function seedLongListings({ user }) {
  const listings = [];
  for (const type of ['meetup', 'job', 'realEstate']) {
    listings.push(
      await createListing(user, {
        type,
        countryCode: 'KR',
        title: LONG_TEXT.repeat(2),
        neighborhood: LONG_TEXT,
        employer: LONG_TEXT,
        venue: LONG_TEXT,
        dealType: 'rent',
        price: '999999999999',
        deposit: '999999999999',
        currency: 'VND',
      }),
    );
  }
  return listings;
}

const board = { route: 'Community', user: 'traveler', link: '/community?type=secondHand' };
const detail = { route: 'Listing', user: 'traveler', link: linkToDemoListing('3인용 소파') };
const ownDetail = { ...detail, link: linkToDemoListing('캐리어') };
const form = { route: 'ListingForm', user: 'traveler', link: '/listings/new?type=usedCar' };
const editForm = { ...form, route: 'ListingEdit', link: linkToDemoListing('캐리어', '/edit') };
const myListings = { route: 'MyListings', user: 'traveler', link: '/me/listings' };
const favorites = {
  route: 'Saved',
  link: '/me/saved',
  prepareScreen: (app) => app.pressControl(app.t('profile.listings'), 'tab'),
};

export default {
  name: 'community',
  seeds: ['feeds', 'avatars', 'listings'],
  scenarios: [
    ...LISTING_TYPES.flatMap((type) => [
      { ...board, name: `board-${type}`, link: `/community?type=${type}` },
      { ...detail, name: `detail-${type}`, link: linkToDemoListing(DEMO_TITLE_BY_TYPE[type]) },
      { ...form, name: `form-${type}`, link: `/listings/new?type=${type}` },
    ]),
    { ...board, name: 'board-laos', user: 'resident', otherStates: LIST_STATES },
    {
      ...board,
      name: 'board-no-results',
      async prepareScreen(app) {
        await app.page.getByRole('searchbox').fill('김치냉장고');
        await app.waitForText(app.t('states.noResultsTitle'));
      },
    },
    {
      ...board,
      name: 'board-price-filter',
      prepareScreen: pressControls('listingSections.default.price'),
    },
    { ...ownDetail, name: 'detail-own', otherStates: QUERY_STATES },
    { ...detail, name: 'detail-missing', link: MISSING_LISTING_LINK },
    { ...detail, name: 'detail-scam-warning', link: linkToDemoListing('고객상담') },
    { ...detail, name: 'detail-hosted-meetup', link: linkToDemoListing('사진 산책') },
    { ...ownDetail, name: 'detail-status', prepareScreen: pressControls('listings.changeStatus') },
    {
      ...ownDetail,
      name: 'detail-deletion',
      prepareScreen: pressControls('common.more', 'common.delete'),
    },
    {
      ...detail,
      name: 'detail-long-hidden',
      user: createUser,
      async link(scenarioContext) {
        const { id } = (await seedLongListings(scenarioContext)).at(-1);
        await scenarioContext.server
          .database('listings')
          .where({ id })
          .update({ moderationState: 'hidden' });
        return `/listings/${id}`;
      },
    },
    { ...form, name: 'form-sections', link: '/listings/new', otherStates: ['guest'] },
    { ...form, name: 'form-offline', state: 'offline' },
    { ...form, name: 'form-invalid', prepareScreen: pressControls('listingForm.publish') },
    { ...form, ...PHOTOS_DENIED, name: 'form-denied' },
    { ...editForm, name: 'form-edit', otherStates: [...QUERY_STATES, 'guest'] },
    { ...editForm, ...PHOTOS_DENIED, name: 'form-edit-denied' },
    { ...myListings, name: 'mine', otherStates: [...LIST_STATES, 'guest'] },
    {
      ...myListings,
      name: 'mine-long',
      user: createUser,
      async link(scenarioContext) {
        await seedLongListings(scenarioContext);
        return myListings.link;
      },
    },
    { ...favorites, name: 'favorites', user: 'traveler' },
    { ...favorites, name: 'favorites-empty', user: createUser, state: 'empty' },
    {
      name: 'profile-listings',
      route: 'PublicProfile',
      link: ({ users }) => `/users/${users.haneul.id}?tab=listings`,
    },
    {
      name: 'conversation',
      route: 'Conversation',
      user: 'traveler',
      async link(scenarioContext) {
        const { id: listingId } = await findDemoListing(scenarioContext, 'Honda HR-V');
        const thread = await scenarioContext.user.api.post('/threads', { body: { listingId } });
        return `/threads/${thread.id}`;
      },
    },
  ],
};
