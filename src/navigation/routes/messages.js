import { BlockedPeopleScreen } from '../../screens/messages/BlockedPeopleScreen.js';
import { ThreadScreen } from '../../screens/messages/ThreadScreen.js';

export const messageRoutes = [
  { name: 'Thread', component: ThreadScreen },
  { name: 'BlockedPeople', component: BlockedPeopleScreen },
];
