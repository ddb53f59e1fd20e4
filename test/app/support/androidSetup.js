// Under the Android preset, a feature's whole-app test file declares only its acceptance checks.
// Jest's own `testNamePattern` would apply to every file of both presets.
const FEATURE_TEST_PATH_PATTERN = /\/test\/app\/(?!platformEvents)/;

function restrictToAcceptanceChecks(declareTest) {
  return (name, ...testArguments) => {
    if (name.startsWith('acceptance check')) declareTest(name, ...testArguments);
  };
}

if (FEATURE_TEST_PATH_PATTERN.test(expect.getState().testPath)) {
  const jestTest = global.test;
  global.test = Object.assign(restrictToAcceptanceChecks(jestTest), jestTest, {
    each: (table) => restrictToAcceptanceChecks(jestTest.each(table)),
  });
}
