import MyUploadsScreen from '../../screens/uploads/MyUploadsScreen.js';
import NewPostScreen from '../../screens/uploads/NewPostScreen.js';
import PostPlaceScreen from '../../screens/uploads/PostPlaceScreen.js';

export default [
  { name: 'NewPost', component: NewPostScreen, path: 'posts/new' },
  { name: 'PostPlace', component: PostPlaceScreen },
  { name: 'MyUploads', component: MyUploadsScreen, path: 'me/uploads' },
];
