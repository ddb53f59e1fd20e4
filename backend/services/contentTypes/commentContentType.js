import { findVisibleComment } from '../../models/commentModel.js';
import { findCommentTarget } from '../commentService.js';

export default {
  name: 'comment',
  table: 'comments',

  /** A comment is visible only while its target is. */
  async findVisibleContent(database, { id, viewerId }) {
    const comment = await findVisibleComment(database, { id, viewerId });
    const target = comment && (await findCommentTarget(database, comment, viewerId));
    if (!target) return undefined;
    return { authorId: comment.author.id, title: '', text: comment.text, link: target.link };
  },
};
