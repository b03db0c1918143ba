import { InviteScreen } from '../../screens/invites/InviteScreen.js';
import { PastViewingsScreen } from '../../screens/viewings/PastViewingsScreen.js';
import { ScheduleViewingScreen } from '../../screens/viewings/ScheduleViewingScreen.js';
import { ViewingDetailScreen } from '../../screens/viewings/ViewingDetailScreen.js';

export const publicViewingRoutes = [{ name: 'Invite', component: InviteScreen }];

export const viewingRoutes = [
  ...publicViewingRoutes,
  { name: 'ScheduleViewing', component: ScheduleViewingScreen },
  { name: 'ViewingDetail', component: ViewingDetailScreen },
  { name: 'PastViewings', component: PastViewingsScreen },
];
