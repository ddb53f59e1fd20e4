import { renderProductPicture } from '../../artwork/productPictures.js';
import { uploadDemoMedia } from '../uploadDemoMedia.js';

// The other demo users keep their initials.
const PICTURE_BY_USER_KEY = {
  haneul: { illustrations: ['sunflower'], palette: 'sky' },
  somchai: { illustrations: ['elephant'], palette: 'lemon' },
  emma: { illustrations: ['koala'], palette: 'mint' },
  sujin: { illustrations: ['lotus'], palette: 'lavender' },
  doyun: { illustrations: ['palm-tree'], palette: 'peach' },
};

export default {
  name: 'avatars',

  async seedData({ context, users }) {
    for (const [userKey, picture] of Object.entries(PICTURE_BY_USER_KEY)) {
      const user = users[userKey];
      const media = await uploadDemoMedia(context, user, await renderProductPicture(picture));
      Object.assign(user, await user.api.put('/me/avatar', { body: { mediaId: media.id } }));
    }
  },
};
