import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { server, users, launchApp } = await setUpBrowserTests();

/** Runs in the page. expo-audio keeps its elements outside the document. */
function observePlayback() {
  const { play } = window.HTMLMediaElement.prototype;
  window.HTMLMediaElement.prototype.play = function playObserved() {
    this.addEventListener('timeupdate', () => {
      if (this.currentTime > 0.3) window.advancedAudioUrl = this.currentSrc;
    });
    return play.call(this);
  };
}

/** Presses the control, and returns the URL of the audio whose position then advances. */
async function waitForAudioAfterPress(app, controlName) {
  await app.page.evaluate(observePlayback);
  await app.pressControl(controlName);
  return (await app.page.waitForFunction(() => window.advancedAudioUrl)).jsonValue();
}

test('acceptance check 8: audio advances from the server, and offline once saved', async () => {
  const app = await launchApp({ user: users.daniel, link: '/language' });
  await app.enterText('Text to translate', 'Where is the station?');
  assert.ok((await waitForAudioAfterPress(app, 'Translate')).startsWith(server.url));
  await app.waitForText('Nhà ga ở đâu?');

  await app.pressControl('Save phrase');
  await app.page.waitForFunction(
    (key) => localStorage.getItem(key).includes('.wav'),
    `store/${users.daniel.id}/study`,
  );
  await app.setConditions({ connectionType: 'none' });
  await app.openLink('/language?section=saved');
  assert.match(await waitForAudioAfterPress(app, 'Where is the station?'), /^blob:/);
});
