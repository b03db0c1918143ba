import { EditProfileScreen } from '../../screens/settings/EditProfileScreen.js';
import { PrivacyScreen } from '../../screens/settings/PrivacyScreen.js';

export const settingsRoutes = [
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'Privacy', component: PrivacyScreen },
];
