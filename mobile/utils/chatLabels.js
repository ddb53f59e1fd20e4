/** `user` is null once the account is deleted. */
export function getUserName(t, user) {
  return user?.displayName ?? t('chat.deletedUser');
}

export function getThreadName(t, { isGroup, title, counterpart }) {
  return isGroup ? (title ?? t('chat.groupChat')) : getUserName(t, counterpart);
}

export function getMessagePreview(t, { text }) {
  return text.replace(/\s+/g, ' ') || t('chat.photo');
}
