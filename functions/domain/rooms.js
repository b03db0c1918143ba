/** Room tags in walking order. Photos, screenshots and the host's current room share them. */
export const ROOM_LABELS = {
  livingRoom: 'Living room',
  kitchen: 'Kitchen',
  diningRoom: 'Dining room',
  mainBedroom: 'Main bedroom',
  secondBedroom: 'Second bedroom',
  thirdBedroom: 'Third bedroom',
  bathroom: 'Bathroom',
  secondBathroom: 'Second bathroom',
  study: 'Study',
  hallway: 'Hallway',
  balcony: 'Balcony',
  garden: 'Garden',
  outside: 'Outside',
  other: 'Other',
};

export const ROOM_TAGS = Object.keys(ROOM_LABELS);
