import { DocumentViewerScreen } from '../../screens/media/DocumentViewerScreen.js';
import { GalleryScreen } from '../../screens/media/GalleryScreen.js';

// The viewers use horizontal swipes themselves, so the swipe-back gesture is off.
const VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false };

export const mediaRoutes = [
  { name: 'Gallery', component: GalleryScreen, options: VIEWER_OPTIONS },
  { name: 'DocumentViewer', component: DocumentViewerScreen, options: VIEWER_OPTIONS },
];
