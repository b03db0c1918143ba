import { AvatarCropScreen } from '../../screens/media/AvatarCropScreen.js';
import { DocumentViewerScreen } from '../../screens/media/DocumentViewerScreen.js';
import { GalleryScreen } from '../../screens/media/GalleryScreen.js';
import { PhotoCropScreen } from '../../screens/media/PhotoCropScreen.js';

// The viewers use horizontal swipes themselves, so the swipe-back gesture is off.
const VIEWER_OPTIONS = { animation: 'fade', gestureEnabled: false };

export const mediaRoutes = [
  { name: 'Gallery', component: GalleryScreen, options: VIEWER_OPTIONS },
  { name: 'DocumentViewer', component: DocumentViewerScreen, options: VIEWER_OPTIONS },
  { name: 'PhotoCrop', component: PhotoCropScreen, options: VIEWER_OPTIONS },
  // Pushed, because iOS refuses to present a modal while the picker is still being dismissed.
  { name: 'AvatarCrop', component: AvatarCropScreen, options: VIEWER_OPTIONS },
];
