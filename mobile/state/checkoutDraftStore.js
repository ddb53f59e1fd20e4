/** What the account last entered at checkout. All but the note carries over to the next order. */
export const checkoutDraftStore = {
  name: 'checkoutDraft',
  scope: 'account',
  createState: () => ({
    mode: 'takeout',
    address: '',
    deliveryPosition: null,
    phone: '',
    requestPhraseIds: [],
    note: '',
    paymentMethod: 'cash',
  }),
};
