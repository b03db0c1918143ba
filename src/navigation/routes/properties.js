import { PropertyDetailScreen } from '../../screens/properties/PropertyDetailScreen.js';
import { PropertyEditorScreen } from '../../screens/properties/PropertyEditorScreen.js';

const getPropertyId = ({ params }) => params?.propertyId;

export const propertyRoutes = [
  { name: 'PropertyDetail', component: PropertyDetailScreen, getId: getPropertyId },
  { name: 'PropertyEditor', component: PropertyEditorScreen },
];
