import { CompareScreen } from '../../screens/reports/CompareScreen.js';
import { EditAnswersScreen } from '../../screens/reports/EditAnswersScreen.js';
import { ReportScreen } from '../../screens/reports/ReportScreen.js';

export const reportRoutes = [
  { name: 'Report', component: ReportScreen },
  { name: 'EditAnswers', component: EditAnswersScreen },
  { name: 'Compare', component: CompareScreen },
];
