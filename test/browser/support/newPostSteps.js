/** Picks `files`, each `{ name, mimeType, buffer }`, with the button that `labelKey` names. */
export async function pickFiles(app, files, labelKey = 'media.addPhotosOrVideo') {
  const fileChooserPromise = app.page.waitForEvent('filechooser');
  await app.pressControl(app.t(labelKey));
  await (await fileChooserPromise).setFiles(files);
  await app.page.locator('[aria-busy="true"]:visible').waitFor({ state: 'detached' });
}

export async function pinCurrentPosition(app) {
  await app.pressControl(new RegExp(app.t('postPlace.add')));
  await app.pressControl(app.t('map.useMyLocation'));
}

export async function choosePlace(app, placeName) {
  await pinCurrentPosition(app);
  await app.enterText(app.t('postPlace.name'), placeName);
  await app.pressControl(app.t('postPlace.confirm'));
}
