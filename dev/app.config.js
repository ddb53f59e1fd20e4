import appConfig from '@majung/mobile/app.config.js';

const { name, slug, scheme, version } = appConfig;

export default {
  name,
  slug,
  scheme,
  version,
  platforms: ['web'],
  web: { favicon: '../mobile/assets/icon.png' },
};
