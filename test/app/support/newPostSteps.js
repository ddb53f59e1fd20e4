import { screen } from '@testing-library/react-native';
import { pressControl } from './userActions.js';

const importMediaFixtures = () => global.nodeRealm.importModule('test/support/mediaFixtures.js');

/** Resolves to a gallery photo. Decoders ignore the zeros that pad it to `byteCount`. */
export async function createPhotoAsset(byteCount) {
  const { createPhotoBytes } = await importMediaFixtures();
  return {
    uri: 'file:///gallery/photo.jpg',
    kind: 'photo',
    bytes: Buffer.concat([await createPhotoBytes()], byteCount),
  };
}

export async function pickAssets(app, ...assets) {
  app.pickedAssets.splice(0, Infinity, ...assets);
  await pressControl('Add photos or a video');
  await screen.findByRole('button', { name: 'Add photos or a video', busy: false });
}

/** Fills the open New Post form with `asset` and the phone's position. */
export async function fillDraft(app, asset) {
  await pickAssets(app, asset);
  await pressControl(/Add a place/);
  await pressControl('My location');
  await pressControl('Use this place');
}
