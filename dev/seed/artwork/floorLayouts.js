// Lengths are centimetres. A room is [name, kind, bounds, label position], a window
// [x, y, rotation, length], a door [hinge x, hinge y, rotation] and a symbol [name, x, y, rotation].

const GROUND_FLOOR = {
  title: 'Ground floor',
  size: [600, 780],
  rooms: [
    ['Garden', 'outdoor', [0, -130, 600, 130], [300, -78]],
    ['Living room', 'living', [0, 0, 600, 370], [380, 170]],
    ['Kitchen', 'kitchen', [0, 370, 400, 410], [220, 490]],
    ['Hall', 'hall', [400, 370, 200, 410], [458, 540]],
  ],
  windows: [
    [50, 0, 0, 130],
    [420, 0, 0, 130],
    [100, 780, 0, 200],
  ],
  doors: [
    [260, 0, 0],
    [425, 370, 0],
    [400, 684, 90],
    [545, 780, 180],
    [290, 370, 0],
  ],
  symbols: [
    ['sofa', 16, 310, 270],
    ['kitchenUnits', 8, 700, 270],
    ['diningTable', 130, 620],
    ['stairs', 516, 378],
    ['shrub', 70, -66],
    ['shrub', 530, -66],
  ],
};

const FIRST_FLOOR = {
  title: 'First floor',
  size: [600, 780],
  rooms: [
    ['Main bedroom', 'bedroom', [0, 0, 600, 370], [380, 160]],
    ['Bathroom', 'bathroom', [0, 370, 400, 180], [245, 470]],
    ['Bedroom 2', 'bedroom', [0, 550, 400, 230], [290, 696]],
    ['Landing', 'hall', [400, 370, 200, 410], [500, 700]],
  ],
  windows: [
    [90, 0, 0, 140],
    [370, 0, 0, 140],
    [100, 780, 0, 200],
    [450, 780, 0, 100],
  ],
  doors: [
    [500, 370, 180],
    [400, 390, 90],
    [400, 570, 90],
  ],
  symbols: [
    ['doubleBed', 10, 260, 270],
    ['wardrobe', 592, 110, 90],
    ['bath', 8, 544, 270],
    ['toilet', 104, 378],
    ['basin', 170, 378],
    ['singleBed', 10, 768, 270],
    ['stairs', 516, 378],
  ],
};

const SINGLE_STOREY = {
  title: 'Third floor',
  size: [640, 880],
  rooms: [
    ['Living room and kitchen', 'living', [0, 0, 640, 440], [370, 250]],
    ['Bedroom', 'bedroom', [0, 440, 380, 440], [270, 760]],
    ['Hall', 'hall', [380, 440, 260, 210], [490, 590]],
    ['Bathroom', 'bathroom', [380, 650, 260, 230], [548, 750]],
  ],
  windows: [
    [50, 0, 0, 150],
    [245, 0, 0, 150],
    [440, 0, 0, 150],
    [90, 880, 0, 200],
    [0, 120, 90, 190],
  ],
  doors: [
    [490, 440, 180],
    [380, 470, 90],
    [640, 480, 90],
    [400, 650, 0],
  ],
  symbols: [
    ['sofa', 18, 320, 270],
    ['diningTable', 330, 70],
    ['kitchenUnits', 632, 90, 90],
    ['doubleBed', 10, 700, 270],
    ['wardrobe', 20, 448],
    ['bath', 464, 800],
    ['toilet', 388, 850, 270],
    ['basin', 570, 658],
  ],
};

/** The floors of each kind of demo home. */
export const FLOOR_LAYOUTS = { house: [GROUND_FLOOR, FIRST_FLOOR], flat: [SINGLE_STOREY] };
