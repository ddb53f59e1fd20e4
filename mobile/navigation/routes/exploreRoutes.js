import MyPostsScreen from '../../screens/explore/MyPostsScreen.js';
import PostFormScreen from '../../screens/explore/PostFormScreen.js';
import PostScreen from '../../screens/explore/PostScreen.js';
import PublicProfileScreen from '../../screens/explore/PublicProfileScreen.js';
import SavedScreen from '../../screens/explore/SavedScreen.js';

export default [
  { name: 'Post', component: PostScreen, path: 'posts/:id' },
  { name: 'PostForm', component: PostFormScreen, path: 'posts/:id/edit' },
  { name: 'PublicProfile', component: PublicProfileScreen, path: 'users/:id' },
  { name: 'MyPosts', component: MyPostsScreen, path: 'me/posts' },
  { name: 'Saved', component: SavedScreen, path: 'me/saved' },
];
