import listingContentType from './contentTypes/listingContentType.js';
import postContentType from './contentTypes/postContentType.js';

const TARGET_CONTENT_TYPES = [postContentType, listingContentType];

/** Returns the content if the viewer may see it and its content type reports `allowsComments`. */
export async function findCommentTarget(database, { targetType, targetId }, viewerId) {
  const contentType = TARGET_CONTENT_TYPES.find(({ name }) => name === targetType);
  const target = await contentType?.findVisibleContent(database, { id: targetId, viewerId });
  return target?.allowsComments ? target : undefined;
}
