export default {
  me: {
    guestTitle: 'You’re looking around',
    guestMessage: 'Sign in to post, chat and order.',
    wifiOnly: 'Upload on Wi-Fi only',
    languages: 'Languages',
    counts: { posts: 'Posts', listings: 'Listings', orders: 'Orders', phrases: 'Phrases' },
    reservations: 'Reservations',
    saved: 'Saved',
    savedPhrases: 'Saved phrases',
    notifications: 'Notifications',
    newBusiness: {
      title: 'Own a business?',
      description: 'List and promote it free during the beta',
    },
    ownBusiness: { title: 'My business', description: 'Orders, reservations, menu and promotions' },
    admin: { title: 'Admin', description: 'Reports, approvals, content and feedback' },
  },
};
