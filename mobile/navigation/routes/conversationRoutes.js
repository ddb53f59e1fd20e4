import ConversationScreen from '../../screens/chat/ConversationScreen.js';
import InboxScreen from '../../screens/chat/InboxScreen.js';
import NotificationSettingsScreen from '../../screens/chat/NotificationSettingsScreen.js';
import ThreadListScreen from '../../screens/chat/ThreadListScreen.js';

export default [
  { name: 'Chats', component: ThreadListScreen, path: 'threads' },
  { name: 'Conversation', component: ConversationScreen, path: 'threads/:id' },
  { name: 'Inbox', component: InboxScreen, path: 'inbox' },
  { name: 'NotificationSettings', component: NotificationSettingsScreen, path: 'me/notifications' },
];
