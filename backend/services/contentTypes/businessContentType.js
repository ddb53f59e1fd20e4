import {
  buildVisibleBusinessSql,
  BUSINESS_PHOTO_SQL,
  findVisibleBusinessSummary,
} from '../../models/businessModel.js';

const THREAD_SUBJECT_SQL = `json_build_object(
  'title', businesses.name, 'link', '/stores/' || businesses.id, 'photo', ${BUSINESS_PHOTO_SQL},
  'category', businesses.category, 'address', businesses.address
)`;

export default {
  name: 'business',
  table: 'businesses',

  buildThreadSubjectSql: (idSql) => buildVisibleBusinessSql(THREAD_SUBJECT_SQL, idSql),

  async findVisibleContent(database, { id, viewerId }) {
    const business = await findVisibleBusinessSummary(database, { id, viewerId });
    if (!business) return undefined;
    return {
      authorId: business.ownerId,
      title: business.name,
      text: business.description ?? '',
      link: `/stores/${id}`,
    };
  },
};
