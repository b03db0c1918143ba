import { ROOM_LABELS } from '../../../../domain/rooms.js';
import { TILE_GAP } from '../theme.js';
import { createCommentRows } from './comments.js';
import { createEmptyNotice, createHeading } from './common.js';
import { createCaptureTile, createGallery } from './gallery.js';

const TITLE = 'From the landlord';

function getEmptyText({ isHostDeleted, isTenantRemoved }) {
  if (isHostDeleted)
    return 'The landlord has deleted their account, along with their photos and comments.';
  if (isTenantRemoved)
    return 'The landlord’s notes are left out, because the invitation ended before the viewing did.';
  return 'The landlord added no comments or screenshots.';
}

export function createLandlordSection(typesetter, content) {
  const { hostComments, hostScreenshots, images } = content;
  const aside = hostComments.length > 0 ? 'Video time' : '';
  const heading = createHeading(typesetter, TITLE, { aside });
  if (hostComments.length === 0 && hostScreenshots.length === 0) {
    return [heading, createEmptyNotice(typesetter, getEmptyText(content))];
  }

  const tiles = hostScreenshots.map((screenshot) =>
    createCaptureTile(screenshot, images, ROOM_LABELS[screenshot.roomTag]),
  );
  const continuationHeading = createHeading(typesetter, TITLE, { detail: 'continued' });
  const galleryRows = createGallery(typesetter, tiles, continuationHeading);
  return [
    heading,
    ...createCommentRows(typesetter, hostComments, TITLE),
    ...galleryRows.map((row) =>
      hostComments.length > 0 ? { ...row, spaceBefore: TILE_GAP } : row,
    ),
  ];
}
