/** What the app stores and who can read it. Keep it in step with firestore.rules. */
export const PRIVACY_SECTIONS = [
  {
    title: 'What we store and who sees it',
    items: [
      {
        icon: 'account-outline',
        title: 'Your name and photo',
        text: 'The people you invite, and landlords once you answer their invitation or message them. Other tenants see only your first name.',
      },
      {
        icon: 'email-outline',
        title: 'Your e-mail address',
        text: 'A landlord who typed it in to invite you, and our support team if you report someone.',
      },
      {
        icon: 'home-outline',
        title: 'Your properties',
        text: 'Invited people see the cover photo, address and rent. Once they accept, they see the whole listing. Nothing is public.',
      },
      {
        icon: 'comment-text-outline',
        title: 'Comments',
        text: 'Everyone in that viewing.',
      },
      {
        icon: 'file-document-outline',
        title: 'Screenshots, answers, ratings and reports',
        text: 'A tenant’s are seen by that tenant and the landlord, never by other tenants. A landlord’s screenshots go into each report.',
      },
      {
        icon: 'message-text-outline',
        title: 'Messages',
        text: 'You and the other person. If either of you reports the conversation, our support team can read it too.',
      },
    ],
  },
  {
    title: 'How it’s looked after',
    items: [
      {
        icon: 'lock-outline',
        title: 'Encrypted on the way',
        text: 'Everything between the app and Porchlight is encrypted, and photos are stored without the place they were taken.',
      },
      {
        icon: 'lan-connect',
        title: 'During a call',
        text: 'Phones connect to each other, so the others’ phones may learn your IP address. We delete it when the viewing ends.',
      },
      {
        icon: 'cellphone',
        title: 'On this phone',
        text: 'Recent lists, drafts and anything unsent are kept for use offline. Signing out clears them.',
      },
      {
        icon: 'trash-can-outline',
        title: 'Until you delete it',
        text: 'Delete my data, in Settings, usually takes minutes and never more than 30 days. It can’t recall e-mails or PDFs that people already have.',
      },
    ],
  },
];
