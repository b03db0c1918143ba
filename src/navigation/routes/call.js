import { LiveViewingScreen } from '../../screens/call/LiveViewingScreen.js';
import { LobbyScreen } from '../../screens/call/LobbyScreen.js';

export const callRoutes = [
  { name: 'Lobby', component: LobbyScreen },
  {
    name: 'LiveViewing',
    component: LiveViewingScreen,
    // A stray swipe while walking must not end the call.
    options: { gestureEnabled: false, animation: 'fade' },
  },
];
