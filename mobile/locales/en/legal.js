export default {
  legal: {
    effectiveDate: 'In effect from {{date}}',
    support: 'Contact support',
    supportByFeedback: 'Write to us in the feedback form',
  },
  credits: {
    title: 'Credits and licenses',
    headline: 'Made with open source',
    description: 'Thank you to everyone who shared their work. Tap a name to read its license.',
  },
  accountDeletion: {
    title: 'Delete account',
    guestReason: 'Sign in to the account that you want to delete.',
    refundsTitle: 'Settle these refunds first',
    refundsMessage:
      'A refund due stays on the order’s record, but afterwards the store and the customer can’t reach each other in Majung.',
    refundParties: {
      customer: 'Order {{number}} · owed to you',
      owner: 'Order {{number}} · your store owes it',
    },
    eraseVault: 'Also erase passports and trip',
    eraseVaultHint: 'They’re only on this phone and work without an account.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This can’t be undone. Drafts and unsent items on this phone go too.',
    confirm: 'Delete for good',
    doneTitle: 'Your account is closed',
    doneMessage: 'We’re erasing your data now. Thank you for traveling with Majung.',
  },
  notificationKinds: {
    meetupHostDeleted: {
      title: 'Meetup cancelled',
      body: 'The host of your meetup on {{date}} has left Majung.',
    },
  },
  jobNames: {
    'purge-account': 'Erasing a deleted account',
    'requeue-account-purges': 'Resuming account erasures',
  },
};
