import { screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { sendText, waitForNextConnection } from './support/chatSteps.js';
import { launchApp, waitForPersistedCache } from './support/launchApp.js';
import { enterText, findHeading, pickDateTime, pressControl } from './support/userActions.js';

const { importModule } = global.nodeRealm;
const server = setUpAppTestServer();
const CAR = { type: 'usedCar', title: '2019 Honda HR-V', price: '485000' };

beforeEach(() => server.database('listings').delete());

async function seedListing(fields) {
  const { createListing } = await importModule('test/support/listingFixtures.js');
  const author = await server.createUser();
  const { id } = await createListing(author, fields);
  return { author, link: `/listings/${id}` };
}

async function launchAsNewUser(link) {
  return launchApp(server, { user: await server.createUser(), link });
}

/** Opens a new listing as its author. */
async function openOwnListing(fields) {
  const { author, link } = await seedListing(fields);
  const app = await launchApp(server, { user: author, link: '/me/listings' });
  await screen.findByText('Desk lamp');
  await app.openLink(link);
}

async function fetchListings() {
  return (await server.guest.get('/listings')).body.items;
}

const waitForRemoval = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

test("acceptance check 9: Chat on a used car delivers a message to the seller's socket", async () => {
  const { author } = await seedListing(CAR);
  const { connectSocket } = await importModule('test/support/socketClient.js');
  const sellerClient = await connectSocket(server, author);
  await launchAsNewUser('/community');
  await pressControl('Used Cars', 'tab');
  await pressControl(/2019 Honda HR-V/);
  await pressControl('Chat');
  await sendText('Is the car still available?');
  expect(await sellerClient.waitForFrame('message.new')).toMatchObject({
    text: 'Is the car still available?',
  });
});

test("an open conversation follows the listing's status", async () => {
  const { author, link } = await seedListing(CAR);
  const connectionPromise = waitForNextConnection();
  await launchAsNewUser(link);
  await connectionPromise;
  await pressControl('Chat');
  await screen.findByText('Say hello');
  await author.patch(link).send({ status: 'reserved' });
  expect(await screen.findByText('Reserved')).toBeVisible();
});

test('a price shows its equivalent in the home currency', async () => {
  const fetchedAt = new Date().toISOString();
  await server.database('rateObservations').insert([
    { currency: 'THB', date: fetchedAt, rate: 36.5, fetchedAt },
    { currency: 'KRW', date: fetchedAt, rate: 1460, fetchedAt },
  ]);
  await seedListing({ price: '4500' });
  await launchApp(server, { link: '/community?type=secondHand' });
  expect(await screen.findByText('≈ ₩180,000')).toBeVisible();
});

test('a search narrows the section to a Korean substring', async () => {
  await seedListing({ title: '삼성중고냉장고팝니다' });
  await seedListing();
  await launchApp(server, { link: '/community?type=secondHand' });
  await screen.findByText('Desk lamp');
  await enterText('Search Second-hand', '냉장고');
  await waitForRemoval('Desk lamp');
  expect(await screen.findByText('삼성중고냉장고팝니다')).toBeVisible();
});

test('a price range narrows the section', async () => {
  await seedListing({ title: 'Sofa', price: '4500' });
  await seedListing({ price: '300' });
  await launchApp(server, { link: '/community?type=secondHand' });
  await pressControl('Price');
  await enterText('Minimum', '1,000');
  await pressControl('Apply');
  await screen.findByText('฿1,000+');
  await screen.findByText('Sofa');
  expect(screen.queryByText('Desk lamp')).toBeNull();
});

test('an item is published with its photo and its price as typed', async () => {
  const app = await launchAsNewUser('/listings/new');
  const { createPhotoBytes } = await importModule('test/support/mediaFixtures.js');
  app.pickedAssets.push({
    uri: 'sofa.jpg',
    kind: 'photo',
    width: 64,
    height: 48,
    bytes: await createPhotoBytes(),
  });
  await pressControl('Second-hand');
  await pressControl(/Add photos/);
  await enterText('Title', 'Sofa');
  await enterText('Price', '฿ 4,500');
  await pressControl('Furniture');
  await enterText('Description', 'Three seats');
  await pressControl('Publish');
  await screen.findByText('Change status');
  expect(await fetchListings()).toMatchObject([
    { price: '4500', currency: 'THB', category: 'furniture', media: [{ kind: 'photo' }] },
  ]);
});

test('a meetup is published with its local time', async () => {
  await launchAsNewUser('/listings/new?type=meetup');
  await enterText('Title', 'Morning run');
  await pressControl(/^Date/);
  await pickDateTime('2099-05-01');
  await pressControl(/^Local time/);
  await pickDateTime('2099-05-01T07:00');
  await enterText('Venue', 'Lumphini Park');
  await enterText('Capacity', '8');
  await enterText('Description', 'Two easy laps');
  await pressControl('Publish');
  await screen.findByText('1 of 8 going');
  expect(await fetchListings()).toMatchObject([{ startsAt: '2099-05-01T00:00:00.000Z' }]);
});

test('a draft survives a restart', async () => {
  const app = await launchAsNewUser('/listings/new?type=usedCar');
  await enterText('Make', 'Honda');
  await app.restart();
  await app.openLink('/listings/new?type=usedCar');
  expect(await screen.findByLabelText('Make')).toHaveDisplayValue('Honda');
});

test('publishing deletes the draft', async () => {
  const app = await launchAsNewUser('/listings/new?type=travelInfo');
  await enterText('Title', 'Night bus?');
  await pressControl('Question');
  await enterText('Description', 'Is there one to the airport?');
  await pressControl('Publish');
  await screen.findByText('Change status');
  await app.openLink('/listings/new?type=travelInfo');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('an ambiguous price is refused with both readings', async () => {
  await openOwnListing({ price: '300', category: 'furniture' });
  await pressControl('More options');
  await pressControl('Edit');
  await enterText('Price', '1.500');
  await pressControl('Save');
  expect(await screen.findByText(/This could be 1.5 or 1500/)).toBeVisible();
});

test('an edit shows on the listing', async () => {
  await openOwnListing({ price: '300', category: 'furniture' });
  await pressControl('More options');
  await pressControl('Edit');
  await pressControl('Give away');
  await pressControl('Save');
  expect(await screen.findByText('Free')).toBeVisible();
});

test('a reserved listing moves to its tab in My listings', async () => {
  await openOwnListing();
  await pressControl('Change status');
  await pressControl('Reserved', 'radio');
  await screen.findByText('Status changed');
  await pressControl('Back');
  await screen.findByText('Nothing here yet');
  await pressControl('Reserved', 'tab');
  expect(await screen.findByText('Desk lamp')).toBeVisible();
});

test('a deleted listing leaves My listings', async () => {
  await openOwnListing();
  await pressControl('More options');
  await pressControl('Delete');
  await pressControl('Delete');
  expect(await screen.findByText('Nothing here yet')).toBeVisible();
});

test('a favorite appears in Saved', async () => {
  const app = await launchAsNewUser((await seedListing()).link);
  await pressControl('Add to favorites');
  await app.openLink('/me/saved');
  await pressControl('Listings', 'tab');
  expect(await screen.findByRole('button', { name: /Desk lamp/ })).toBeVisible();
});

test('a favorite added offline is sent after a restart', async () => {
  const { link } = await seedListing();
  const user = await server.createUser();
  const app = await launchApp(server, { user, link });
  await findHeading('Desk lamp');
  await app.setConditions({ connectionType: 'none' });
  await pressControl('Add to favorites');
  await screen.findByRole('button', { name: 'Remove from favorites' });

  await app.restart({ connectionType: 'wifi' });
  await waitFor(async () =>
    expect((await user.get('/me/favorite-listings')).body.items).toHaveLength(1),
  );
});

test('a job that mentions passport custody shows that warning and the consular number', async () => {
  const { link } = await seedListing({ type: 'job', body: '여권은 회사에서 보관합니다.' });
  await launchApp(server, { link });
  expect(await screen.findByText('It mentions holding your passport')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Call +82-2-3210-0404' })).toBeVisible();
});

test('a job can be reported as a job scam', async () => {
  await launchAsNewUser((await seedListing({ type: 'job' })).link);
  await pressControl('More options');
  await pressControl('Report');
  expect(await screen.findByText('Job scam')).toBeVisible();
});

test('an attendee can open the group chat after joining', async () => {
  await launchAsNewUser((await seedListing({ type: 'meetup', capacity: 2 })).link);
  await pressControl('Join');
  await screen.findByText('2 of 2 going');
  await pressControl('Group chat');
  expect(await screen.findByLabelText('Message')).toBeVisible();
});

test('leaving a meetup frees the seat', async () => {
  await launchAsNewUser((await seedListing({ type: 'meetup', capacity: 2 })).link);
  await pressControl('Join');
  await pressControl('Leave meetup');
  await pressControl('Leave meetup');
  expect(await screen.findByText('1 seat left')).toBeVisible();
});

test('a comment on Travel Info is stored', async () => {
  await launchAsNewUser((await seedListing({ type: 'travelInfo' })).link);
  await pressControl('Write a comment');
  await enterText('Add a comment', 'Take the ferry');
  await pressControl('Send comment');
  await waitFor(async () => expect(await fetchListings()).toMatchObject([{ commentCount: 1 }]));
});

test('a listing opens offline from the cached list', async () => {
  await seedListing({ type: 'travelInfo', title: 'Ferry times' });
  const app = await launchApp(server, { link: '/community' });
  await waitForPersistedCache('Ferry times');
  await app.restart({ connectionType: 'none' });
  await app.openLink('/community');
  await pressControl(/Ferry times/);
  expect(await findHeading('Ferry times')).toBeVisible();
});
