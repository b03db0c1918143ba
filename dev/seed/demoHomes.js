import { SUGGESTED_QUESTIONS } from '../../functions/domain/questionnaires.js';

const SUGGESTION_KEYS = [
  'enoughStorage',
  'enoughLight',
  'withinBudget',
  'overallCondition',
  'moveInTime',
  'requestedChanges',
];

/** Every home asks the same suggested questions, so that Compare can line the answers up. */
export const DEMO_QUESTIONS = SUGGESTION_KEYS.map((key) => ({
  id: key,
  ...SUGGESTED_QUESTIONS.find((suggestion) => suggestion.key === key),
}));

export function getDemoPropertyId(home) {
  return `demo-${home}`;
}

/** Oldest first. `home` names the artwork, and the first of `roomTags` is the cover. */
export const DEMO_HOMES = [
  {
    home: 'riverside',
    status: 'draft',
    roomTags: ['livingRoom', 'kitchen', 'outside'],
    floorplan: { type: 'image', name: 'Heron Quay' },
    values: {
      title: 'Riverside apartment with balcony',
      addressText: 'Flat 12, Heron Quay, Eastwold',
      rentAmount: '1380',
      bedrooms: 1,
      bathrooms: 1,
      description: 'A third-floor apartment with full-height windows and a balcony over the river.',
    },
  },
  {
    home: 'townhouse',
    status: 'active',
    roomTags: ['outside', 'livingRoom', 'kitchen', 'mainBedroom', 'bathroom'],
    floorplan: { type: 'pdf', name: 'Albion Terrace' },
    values: {
      title: 'Georgian townhouse',
      addressText: '27 Albion Terrace, Eastwold',
      rentAmount: '2400',
      bedrooms: 2,
      bathrooms: 1,
      description:
        'High ceilings, sash windows and the original panelling, two minutes from Albion Park. The living room has a working fireplace, and the kitchen was refitted last spring. Furnished, and available from the first of next month.',
    },
  },
  {
    home: 'loft',
    status: 'active',
    roomTags: ['livingRoom', 'kitchen', 'mainBedroom', 'bathroom', 'outside'],
    floorplan: { type: 'image', name: 'Cooper’s Wharf' },
    values: {
      title: 'Brick loft by the canal',
      addressText: 'Flat 8, Cooper’s Wharf, Eastwold',
      rentAmount: '345',
      rentPeriod: 'week',
      bedrooms: 1,
      bathrooms: 1,
      description:
        'An open-plan loft in a converted warehouse, with exposed brick, steel windows and views across the city. There is a lift and a secure bike store, and the towpath takes you to the station in ten minutes.',
    },
  },
  {
    home: 'cottage',
    status: 'active',
    roomTags: ['outside', 'livingRoom', 'kitchen', 'mainBedroom', 'garden'],
    floorplan: { type: 'pdf', name: 'Orchard Lane' },
    values: {
      title: 'Garden cottage',
      addressText: '3 Orchard Lane, Little Harbury',
      rentAmount: '1720',
      bedrooms: 2,
      bathrooms: 1,
      description:
        'A beamed cottage on a quiet lane, with an open fire and a walled garden that faces south. The village shop is a short walk away and buses reach Eastwold in 25 minutes. Pets are welcome.',
    },
  },
  {
    home: 'mews',
    status: 'active',
    roomTags: [
      'livingRoom',
      'kitchen',
      'mainBedroom',
      'secondBedroom',
      'bathroom',
      'garden',
      'outside',
    ],
    floorplan: { type: 'pdf', name: 'Tallow Mews' },
    values: {
      title: 'Mews house with courtyard',
      addressText: '14 Tallow Mews, Eastwold',
      rentAmount: '1850',
      bedrooms: 2,
      bathrooms: 1,
      description:
        'A quiet two-storey house with a sunny living room that opens onto a private courtyard. The kitchen seats six, and the second bedroom makes a good study. Furnished, with a dishwasher and a washing machine, six minutes from the station.',
    },
  },
];
