import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { toPermissionStatus } from './permissionStatus.js';

const IS_WRITE_ONLY = true;

export const photoLibrary = {
  requestPermission: async () =>
    toPermissionStatus(await requestPermissionsAsync(IS_WRITE_ONLY, [])),

  /** Adds the image file at `uri` to the phone's photos. */
  async saveImage(uri) {
    await Asset.create(uri);
  },
};
