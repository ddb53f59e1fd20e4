import { createPermissionMethods } from './permissionStatus.js';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NEVER_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

function createMethods(currentResponse, promptResponse) {
  return createPermissionMethods(
    async () => currentResponse,
    async () => promptResponse,
  );
}

test.each([
  [GRANTED, 'granted'],
  [NEVER_ASKED, 'undetermined'],
  [DENIED_ONCE, 'undetermined'],
  [BLOCKED, 'denied'],
])('at launch, %j is %s', async (response, expectedStatus) => {
  expect(await createMethods(response).getPermission()).toBe(expectedStatus);
});

test('a refused prompt resolves to denied', async () => {
  expect(await createMethods(NEVER_ASKED, DENIED_ONCE).requestPermission()).toBe('denied');
});

test('a refusal stays denied although Android would prompt again', async () => {
  const methods = createMethods(DENIED_ONCE, DENIED_ONCE);
  await methods.requestPermission();
  expect(await methods.getPermission()).toBe('denied');
});

test('a grant in Settings overrides a refusal', async () => {
  const methods = createMethods(GRANTED, BLOCKED);
  await methods.requestPermission();
  expect(await methods.getPermission()).toBe('granted');
});
