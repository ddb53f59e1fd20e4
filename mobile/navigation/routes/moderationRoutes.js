import FeedbackScreen from '../../screens/feedback/FeedbackScreen.js';
import BlockedUsersScreen from '../../screens/moderation/BlockedUsersScreen.js';

export default [
  { name: 'BlockedUsers', component: BlockedUsersScreen, path: 'me/blocked' },
  { name: 'Feedback', component: FeedbackScreen, path: 'feedback' },
];
