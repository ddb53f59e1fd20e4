import { listListingTexts } from '@majung/common/rules/listings.js';
import { buildListingSubjectSql, findVisibleListingSummary } from '../../models/listingModel.js';

export default {
  name: 'listing',
  table: 'listings',
  hidesAfterReports: true,
  buildThreadSubjectSql: buildListingSubjectSql,

  async findVisibleContent(database, { id, viewerId }) {
    const listing = await findVisibleListingSummary(database, { id, viewerId });
    if (!listing) return undefined;
    const [title, ...otherTexts] = listListingTexts({ ...listing, ...listing.details });
    return {
      authorId: listing.authorId,
      title,
      text: otherTexts.join('\n'),
      link: `/listings/${id}`,
      allowsComments: listing.type === 'travelInfo',
    };
  },
};
