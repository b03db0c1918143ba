// A comment is [second of the video, category, sentiment, text], a screenshot [second, room tag],
// and a message [minutes after the viewing's start, sender, body].

/** The viewings that have ended, with `notes` and `threads` keyed by the `name` of a demo login. */
export const PAST_VIEWINGS = [
  {
    home: 'loft',
    daysAgo: 6,
    hour: 18,
    durationMin: 24,
    shownRooms: ['livingRoom', 'kitchen', 'mainBedroom', 'bathroom'],
    notes: {
      landlord: {
        comments: [[610, 'amenities', 'neutral', 'Water and broadband are included in the rent.']],
      },
      tenant: {
        comments: [
          [75, 'light', 'positive', 'Huge windows and a great view'],
          [190, 'condition', 'positive', 'The brickwork has been well looked after'],
          [420, 'space', 'concern', 'Nowhere for a desk'],
          [655, 'space', 'concern', 'Only one wardrobe'],
          [790, 'noise', 'concern', 'I can hear the railway from the bedroom'],
          [1105, 'amenities', 'concern', 'No outdoor space'],
        ],
        screenshots: [
          [95, 'livingRoom'],
          [700, 'mainBedroom'],
        ],
        answers: {
          enoughStorage: 'no',
          enoughLight: 'yes',
          withinBudget: 'yes',
          overallCondition: '4',
          moveInTime: 'Within a month',
        },
        feedback: { rating: 3, note: 'Beautiful, but too small for working from home.' },
      },
      secondTenant: {
        comments: [
          [130, 'space', 'positive', 'Plenty of room for one'],
          [505, 'amenities', 'positive', 'The secure bike store is just what I need'],
          [930, 'condition', 'concern', 'The bathroom fan sounds worn'],
        ],
        screenshots: [[380, 'kitchen']],
        answers: {
          enoughStorage: 'yes',
          enoughLight: 'yes',
          withinBudget: 'yes',
          overallCondition: '5',
          moveInTime: 'Right away',
        },
        feedback: { rating: 5, note: 'My favourite so far.' },
      },
    },
    threads: {
      secondTenant: [
        [50, 'secondTenant', 'Thanks for showing us round. What do you need from me to apply?'],
        [
          85,
          'landlord',
          'Glad you liked it! A reference from your current landlord and three payslips.',
        ],
        [
          7200,
          'secondTenant',
          'I have the reference now. Could I also see the mews house before I decide?',
        ],
      ],
    },
  },
  {
    home: 'cottage',
    daysAgo: 4,
    hour: 11,
    durationMin: 31,
    shownRooms: ['outside', 'livingRoom', 'kitchen', 'mainBedroom', 'garden'],
    notes: {
      tenant: {
        comments: [
          [140, 'condition', 'positive', 'Lovely beams and a real fire'],
          [410, 'light', 'concern', 'The kitchen is dark in the morning'],
          [820, 'noise', 'positive', 'Nothing but birdsong'],
          [905, 'condition', 'concern', 'Single glazing upstairs'],
          [1320, 'space', 'positive', 'The garden is bigger than it looks in the photos'],
          [1490, 'amenities', 'positive', 'Pets are allowed'],
          [1680, 'other', 'concern', 'The last bus home is at 19:40'],
        ],
        screenshots: [
          [160, 'livingRoom'],
          [1340, 'garden'],
        ],
        answers: {
          enoughStorage: 'yes',
          enoughLight: 'no',
          withinBudget: 'yes',
          overallCondition: '3',
          moveInTime: 'Within a month',
          requestedChanges: 'Secondary glazing in the bedrooms.',
        },
        feedback: { rating: 4, note: 'Charming. The commute is the question.' },
      },
    },
    threads: {
      tenant: [
        [95, 'tenant', 'What is the heating bill like in winter?'],
        [160, 'landlord', 'The last tenants paid about £140 a month from November to March.'],
        [171, 'tenant', 'That’s helpful, thank you.'],
      ],
    },
  },
  {
    home: 'mews',
    daysAgo: 2,
    hour: 12,
    durationMin: 28,
    shownRooms: ['outside', 'livingRoom', 'kitchen', 'mainBedroom', 'secondBedroom', 'garden'],
    notes: {
      landlord: {
        comments: [[490, 'condition', 'neutral', 'The worktop is being replaced before move-in.']],
      },
      tenant: {
        comments: [
          [150, 'light', 'positive', 'Bright even with the lamps off'],
          [400, 'space', 'positive', 'Room for a six-seat table'],
          [472, 'condition', 'concern', 'Worktop is worn beside the sink'],
          [618, 'amenities', 'positive', 'Dishwasher and washer are included'],
          [965, 'noise', 'concern', 'Some traffic in the front bedroom'],
          [1130, 'space', 'positive', 'The second bedroom would be a perfect study'],
          [1470, 'other', 'positive', 'The courtyard gets the afternoon sun'],
        ],
        screenshots: [
          [170, 'livingRoom'],
          [465, 'kitchen'],
          [1110, 'secondBedroom'],
        ],
        answers: {
          enoughStorage: 'yes',
          enoughLight: 'yes',
          withinBudget: 'no',
          overallCondition: '4',
          moveInTime: 'Within a month',
          requestedChanges: 'A new worktop, and somewhere to lock a bike.',
        },
        feedback: { rating: 5, note: 'Top of the list, if I can stretch to the rent.' },
      },
    },
    threads: {
      tenant: [
        [35, 'tenant', 'Thank you for the tour!'],
        [36, 'landlord', 'A pleasure, Anya. Is there anything you’d like a second look at?'],
        [39, 'tenant', 'I loved the kitchen. When is the worktop being replaced?'],
        [42, 'landlord', 'The fitter comes next week, so it will be done before you move in.'],
        [1490, 'tenant', 'Great. Is there room for a bike?'],
        [
          1535,
          'landlord',
          'There’s a covered rack in the courtyard. I’ll show you at the next viewing.',
        ],
      ],
    },
  },
];
