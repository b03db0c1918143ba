import { FloorplanViewerScreen } from '../../screens/media/FloorplanViewerScreen.js';
import { GalleryScreen } from '../../screens/media/GalleryScreen.js';

// The viewers use horizontal swipes themselves, so the swipe-back gesture is off.
const VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false };

export const mediaRoutes = [
  { name: 'Gallery', component: GalleryScreen, options: VIEWER_OPTIONS },
  { name: 'FloorplanViewer', component: FloorplanViewerScreen, options: VIEWER_OPTIONS },
];
