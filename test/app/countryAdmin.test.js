import { LAOS } from '@majung/common/content/countries/laos.js';
import { THAILAND_DECLARATION } from '@majung/common/content/declarations/thailand.js';
import { omitBlankValues } from '@majung/common/rules/omitBlankValues.js';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { CAMBODIA } from '../support/countryFixtures.js';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { enterText, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

const fetchBody = async (path) => (await server.guest.get(path)).body;

async function launchAsAdmin(link) {
  return launchApp(server, { user: await server.createUser({ role: 'admin' }), link });
}

async function saveForm() {
  await pressControl('Save');
  await screen.findByText('Saved for everyone');
}

test('a new country appears in Country Info', async () => {
  const app = await launchAsAdmin('/admin/countries');
  await pressControl('Add a country');
  await pressControl('Japan', 'radio');
  await enterText('Visa overview, Korean', '대사관에 문의하세요.');
  await enterText('Visa overview, English', 'Ask the embassy.');
  await saveForm();

  await app.openLink('/countries/JP');
  expect(await screen.findByText('Ask the embassy.')).toBeVisible();
});

test('editing one help text changes nothing else in the form', async () => {
  const [firstField, ...otherFields] = THAILAND_DECLARATION.fields;
  await launchAsAdmin('/admin/countries/TH');
  await pressControl('Arrival form', 'tab');
  await pressControl('Questions and help text');
  await pressControl(firstField.label.en);
  await enterText('Help text, English', 'Copy it from your passport.');
  await saveForm();

  const editedField = {
    ...firstField,
    help: { ...firstField.help, en: 'Copy it from your passport.' },
  };
  const expectedTemplate = { ...THAILAND_DECLARATION, fields: [editedField, ...otherFields] };
  const { edits } = await fetchBody('/country-content');
  const { data: template } = edits.find(
    ({ collection, id }) => collection === 'declarationTemplates' && id === 'TH',
  );
  expect(omitBlankValues(template)).toEqual(omitBlankValues(expectedTemplate));
});

test('a new arrival form starts with passport questions', async () => {
  const admin = await server.createUser({ role: 'admin' });
  await admin.put('/admin/countries/KH').send(CAMBODIA);
  await launchAsAdmin('/admin/countries/KH');
  await pressControl('Arrival form', 'tab');
  await pressControl('Create the form');
  await enterText('Title, Korean', '캄보디아 입국신고서');
  await enterText('Title, English', 'Cambodia e-Arrival');
  await enterText('Official site', 'https://arrival.gov.kh');
  await saveForm();

  const { fields } = await fetchBody('/countries/KH/declaration-template');
  expect(fields.map(({ passportKey }) => passportKey)).toContain('number');
});

test("a tap on the map sets an attraction's position", async () => {
  await launchAsAdmin('/admin/countries/TH');
  await pressControl('Attractions');
  await pressControl('Add');
  await enterText('Name, Korean', '룸피니 공원');
  await enterText('Name, English', 'Lumphini Park');
  await fireEventAsync(screen.getByTestId('map'), 'mapPress', { lat: 13.7314, lng: 100.5414 });
  await saveForm();

  const { attractions } = await fetchBody('/countries/TH');
  expect(attractions.at(-1)).toMatchObject({
    name: 'Lumphini Park',
    lat: 13.7314,
    lng: 100.5414,
  });
});

test('a second visa rule for one nationality is refused with a message', async () => {
  await launchAsAdmin('/admin/countries/TH');
  await pressControl('Visa rules by passport');
  await pressControl('Korea');
  await pressControl('Passport, Korea');
  await pressControl('United States', 'radio');
  await pressControl('Save');
  expect(await screen.findByText('This one is already on the list.')).toBeVisible();
});

test('emptying the month count removes the passport rule', async () => {
  await launchAsAdmin('/admin/countries/VN');
  await pressControl('Passport validity');
  await enterText('Months left on arrival', '');
  await saveForm();
  expect((await fetchBody('/countries/VN')).passportRule).toBeUndefined();
});

test('an untouched form closes without a question', async () => {
  await launchAsAdmin('/admin/app-links');
  await pressControl('Add a link');
  await screen.findByLabelText('Name, English');
  await pressControl('Back');
  expect(await screen.findByText('Add a link')).toBeVisible();
});

test("saving after a conflict keeps another admin's edit of another part", async () => {
  await launchAsAdmin('/admin/countries/LA');
  await pressControl('Power and plugs');
  await enterText('Voltage (optional)', '240v');
  const otherAdmin = await server.createUser({ role: 'admin' });
  await otherAdmin.put('/admin/countries/LA').send({ ...LAOS, attractions: [] });
  await pressControl('Save');
  await screen.findByText(/Another admin has just changed this/);
  await saveForm();
  expect(await fetchBody('/countries/LA')).toMatchObject({ voltage: '240 V', attractions: [] });
});

test('an emergency number moves down the list', async () => {
  await launchAsAdmin('/admin/countries/TH');
  await pressControl('Emergency numbers');
  await pressControl('Options for Police');
  await pressControl('Move down');
  await waitFor(async () =>
    expect((await fetchBody('/countries/TH')).emergency[1].kind).toBe('police'),
  );
});

test('a deleted app link leaves the list that travelers see', async () => {
  const app = await launchAsAdmin('/admin/app-links');
  await pressControl('Options for Bolt');
  await pressControl('Delete');
  await screen.findByText('Delete “Bolt”?');
  await pressControl('Delete');
  await screen.findByText('Deleted');

  await app.openLink('/countries/TH/apps');
  await screen.findByRole('link', { name: 'Grab' });
  await waitFor(() => expect(screen.queryByText('Bolt')).not.toBeOnTheScreen());
});
