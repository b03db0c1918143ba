import { drawBathroom } from './bathroom.js';
import { drawMainBedroom, drawSecondBedroom } from './bedroom.js';
import { drawGarden } from './garden.js';
import { HOME_STYLES } from './homeStyles.js';
import { drawCottage, drawMews, drawTownhouse } from './houses.js';
import { drawKitchen } from './kitchen.js';
import { drawLivingRoom } from './livingRoom.js';
import { createSvg, drawRect, drawTransformed, SCENE_HEIGHT, SCENE_WIDTH } from './svg.js';
import { drawApartments, drawWarehouse } from './watersideBuildings.js';

const ROOM_SCENES = {
  livingRoom: drawLivingRoom,
  kitchen: drawKitchen,
  mainBedroom: drawMainBedroom,
  secondBedroom: drawSecondBedroom,
  bathroom: drawBathroom,
  garden: drawGarden,
};

const EXTERIORS = {
  mews: drawMews,
  loft: drawWarehouse,
  cottage: drawCottage,
  townhouse: drawTownhouse,
  riverside: drawApartments,
};

const ROOM_FRAMING = 'translate(-70 -36) scale(1.07)';

export const HOME_NAMES = Object.keys(HOME_STYLES);
export const SCENE_ROOM_TAGS = [...Object.keys(ROOM_SCENES), 'outside'];

function drawRoom(style, roomTag) {
  const room = drawTransformed(ROOM_FRAMING, ROOM_SCENES[roomTag](style));
  return style.isMirrored ? drawTransformed(`translate(${SCENE_WIDTH} 0) scale(-1 1)`, room) : room;
}

/**
 * Returns a picture as SVG text. This module and its imports also run in a browser.
 * @param {{home: string, roomTag: string}} scene One of HOME_NAMES and one of SCENE_ROOM_TAGS.
 */
export function createSceneSvg({ home, roomTag }) {
  return createSvg(
    [SCENE_WIDTH, SCENE_HEIGHT],
    roomTag === 'outside' ? EXTERIORS[home]() : drawRoom(HOME_STYLES[home], roomTag),
    drawRect([0, 0, SCENE_WIDTH, SCENE_HEIGHT], 'url(#vignette)'),
  );
}
