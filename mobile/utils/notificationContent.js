// The first matching pattern decides how a notification `kind` is presented.
const PRESENTATIONS = [
  { kindPattern: /^order/, illustration: 'takeout-box', channelId: 'orders' },
  { kindPattern: /^reservation/, illustration: 'calendar', channelId: 'orders' },
  { kindPattern: /^business/, illustration: 'convenience-store' },
  { kindPattern: /^meetup/, illustration: 'handshake' },
  { kindPattern: /^content/, illustration: 'shield' },
  { kindPattern: /like/i, illustration: 'red-heart' },
  { kindPattern: /comment/i, illustration: 'speech-balloon' },
];

/** Returns an inbox entry's `{ title, body, illustration, channelId }`. */
export function describeNotification({ t, formatDate }, { kind, data, actor, commentText }) {
  const { illustration = 'bell', channelId = 'activity' } =
    PRESENTATIONS.find(({ kindPattern }) => kindPattern.test(kind)) ?? {};
  const date = data.date && formatDate(data.date, 'monthDay');
  const excerpt = data.excerpt && `“${data.excerpt}”`;
  // A newer server can send a kind that this version of the app does not know.
  const translatePart = (part) =>
    t([`notificationKinds.${kind}.${part}`, `inbox.unknownKind.${part}`], {
      count: data.count,
      replace: {
        ...data,
        date,
        excerpt,
        actorName: actor?.displayName,
        commentText: commentText ?? t('comments.unavailable'),
      },
    });
  return { title: translatePart('title'), body: translatePart('body'), illustration, channelId };
}

/** A thread has one notification, which each new message replaces. */
export function getThreadNotificationId(threadId) {
  return `thread/${threadId}`;
}
