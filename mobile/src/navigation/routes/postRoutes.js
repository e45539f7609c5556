import { PostFormScreen } from '../../screens/posts/PostFormScreen';
import { PostScreen } from '../../screens/posts/PostScreen';

export const POST_ROUTES = [
  { name: 'Post', component: PostScreen },
  { name: 'PostForm', component: PostFormScreen },
];
