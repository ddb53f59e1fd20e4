import { listLastReceivedTexts } from '../../models/reportedMessageModel.js';
import { findVisibleUser } from '../../models/userModel.js';

async function findVisibleContent(database, { id, viewerId }) {
  const user = await findVisibleUser(database, { id, viewerId });
  return user && { authorId: user.id, title: user.displayName, text: '', link: `/users/${id}` };
}

/** After a block the reporter cannot read the user's messages, so the report includes the last ones. */
async function findReportableContent(database, { id, viewerId }) {
  const visibleProfile = await findVisibleContent(database, { id, viewerId });
  if (visibleProfile) return visibleProfile;

  const publicProfile = await findVisibleContent(database, { id, viewerId: null });
  if (!publicProfile) return undefined;
  const texts = await listLastReceivedTexts(database, { senderId: id, reporterId: viewerId });
  return { ...publicProfile, text: texts.join('\n') };
}

export default { name: 'user', findVisibleContent, findReportableContent };
