import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen.js';
import { RolePickScreen } from '../../screens/auth/RolePickScreen.js';
import { SignInScreen } from '../../screens/auth/SignInScreen.js';
import { SignUpScreen } from '../../screens/auth/SignUpScreen.js';
import { VerifyEmailScreen } from '../../screens/auth/VerifyEmailScreen.js';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen.js';
import { QuestionnaireBuilderScreen } from '../../screens/questionnaires/QuestionnaireBuilderScreen.js';
import { HomeTabs } from '../HomeTabs.js';
import { callRoutes } from './call.js';
import { mediaRoutes } from './media.js';
import { messageRoutes } from './messages.js';
import { propertyRoutes } from './properties.js';
import { reportRoutes } from './reports.js';
import { settingsRoutes } from './settings.js';
import { publicViewingRoutes, viewingRoutes } from './viewings.js';

/** The root stack's screens in each stage of a session. The first of each is its initial route. */
export const ROUTES_BY_STAGE = {
  signedOut: [
    { name: 'Welcome', component: WelcomeScreen },
    { name: 'SignIn', component: SignInScreen },
    { name: 'SignUp', component: SignUpScreen },
    { name: 'ResetPassword', component: ResetPasswordScreen },
    ...publicViewingRoutes,
  ],
  pickingRole: [{ name: 'RolePick', component: RolePickScreen }],
  home: [
    { name: 'Home', component: HomeTabs },
    { name: 'VerifyEmail', component: VerifyEmailScreen },
    { name: 'QuestionnaireBuilder', component: QuestionnaireBuilderScreen },
    ...propertyRoutes,
    ...mediaRoutes,
    ...viewingRoutes,
    ...callRoutes,
    ...reportRoutes,
    ...messageRoutes,
    ...settingsRoutes,
  ],
};
