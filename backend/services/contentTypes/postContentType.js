import { findVisiblePostSummary } from '../../models/postModel.js';

export default {
  name: 'post',
  table: 'posts',
  hidesAfterReports: true,

  async findVisibleContent(database, { id, viewerId }) {
    const post = await findVisiblePostSummary(database, { id, viewerId });
    if (!post) return undefined;
    // The place name is not used as the title, because it can be hidden.
    return {
      authorId: post.authorId,
      title: '',
      text: post.caption,
      link: `/posts/${id}`,
      allowsComments: true,
    };
  },
};
