import { ROOM_LABELS, ROOM_TAGS } from '../../../../domain/rooms.js';
import { formatCount } from '../../../../domain/text.js';
import { colors } from '../theme.js';
import { createEmptyNotice, createHeading, createNotice } from './common.js';
import { createCaptureTile, createGallery } from './gallery.js';

function createGallerySection(typesetter, { title, aside, tiles }) {
  if (tiles.length === 0) return [];
  const continuationHeading = createHeading(typesetter, title, { detail: 'continued' });
  return [
    createHeading(typesetter, title, { aside }),
    ...createGallery(typesetter, tiles, continuationHeading),
  ];
}

function getListingImage({ listingPhotos, images }, roomTag) {
  if (roomTag === null) return undefined;
  return images.get(listingPhotos.find((photo) => photo.roomTag === roomTag)?.storageKey);
}

/** The tenant's captures of one room, after the listing's photo of it. */
function createRoomGallery(typesetter, content, roomTag) {
  const { screenshots, images } = content;
  const captures = screenshots.filter((screenshot) => screenshot.roomTag === roomTag);
  if (captures.length === 0) return [];

  const listingImage = getListingImage(content, roomTag);
  const total = formatCount(screenshots.length, 'capture');
  return createGallerySection(typesetter, {
    title: ROOM_LABELS[roomTag] ?? 'No room tag',
    aside: captures.length === screenshots.length ? total : `${captures.length} of ${total}`,
    tiles: [
      ...(listingImage ? [{ image: listingImage, caption: 'Listing photo' }] : []),
      ...captures.map((screenshot) => createCaptureTile(screenshot, images)),
    ],
  });
}

/** Sorts the listing's rooms that the tenant did not capture by whether anything shows them. */
function classifyUncapturedRooms({ listingPhotos, screenshots, hostScreenshots, shownRooms }) {
  const hasRoom = (items, roomTag) => items.some((item) => item.roomTag === roomTag);
  const roomTags = ROOM_TAGS.filter(
    (roomTag) =>
      roomTag !== 'other' && hasRoom(listingPhotos, roomTag) && !hasRoom(screenshots, roomTag),
  );
  const isShown = (roomTag) => shownRooms.includes(roomTag) || hasRoom(hostScreenshots, roomTag);
  return {
    shownRoomTags: roomTags.filter(isShown),
    unshownRoomTags: roomTags.filter((roomTag) => !isShown(roomTag)),
  };
}

function createUnshownRoomsNotice(typesetter, roomTags, hasRoomRecord) {
  const roomNames = roomTags.map((roomTag) => ROOM_LABELS[roomTag]).join(', ');
  const notice = createNotice(typesetter, {
    icon: 'hidden',
    // A host who never marks the current room may still have walked through all of them.
    title: hasRoomRecord
      ? 'In the listing, but not shown'
      : 'In the listing, but not marked as shown',
    text: hasRoomRecord ? roomNames : `${roomNames}. No room was marked during this viewing.`,
    fillColor: colors.warningTint,
    textColor: colors.onWarningTint,
  });
  return { ...notice, spaceBefore: 16 };
}

/** The listed rooms that were not shown, each captured room, then the other rooms shown. */
export function createRoomsSection(typesetter, content) {
  const { shownRoomTags, unshownRoomTags } = classifyUncapturedRooms(content);
  const blocks = [];
  if (unshownRoomTags.length > 0) {
    blocks.push(
      createUnshownRoomsNotice(typesetter, unshownRoomTags, content.shownRooms.length > 0),
    );
  }
  if (content.screenshots.length === 0) {
    blocks.push(
      createHeading(typesetter, 'Captures'),
      createEmptyNotice(typesetter, 'No screenshots were taken during this viewing.'),
    );
  }

  const tiles = shownRoomTags.map((roomTag) => ({
    image: getListingImage(content, roomTag),
    caption: ROOM_LABELS[roomTag],
    missingText: 'No photo',
  }));
  return [
    ...blocks,
    ...[...ROOM_TAGS, null].flatMap((roomTag) => createRoomGallery(typesetter, content, roomTag)),
    ...createGallerySection(typesetter, { title: 'Also shown', aside: 'Listing photos', tiles }),
  ];
}
