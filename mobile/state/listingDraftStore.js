/** Holds the unpublished form values of each section. */
export const listingDraftStore = {
  name: 'listingDrafts',
  scope: 'account',
  createState: (set) => ({
    draftByType: {},
    /** An undefined `draft` deletes it. */
    setDraft(type, draft) {
      set(({ draftByType }) => ({ draftByType: { ...draftByType, [type]: draft } }));
    },
  }),
};
