import { findAd } from '../../models/adModel.js';

export default {
  name: 'ad',
  table: 'ads',

  async findVisibleContent(database, { id }) {
    const ad = await findAd(database, id);
    if (!ad?.active) return undefined;
    return {
      authorId: null,
      title: `${ad.title.ko} / ${ad.title.en}`,
      text: [ad.subtitle.ko, ad.subtitle.en, ad.targetUrl].filter(Boolean).join('\n'),
      link: `/admin/ads/${id}`,
    };
  },
};
