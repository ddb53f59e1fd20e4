import { useStoreState } from './storeHooks.js';

const textDraftStore = {
  name: 'textDrafts',
  scope: 'account',
  createState: (set) => ({
    textByTargetId: {},

    setDraft(targetId, text) {
      // An undefined value is not persisted.
      set(({ textByTargetId }) => ({
        textByTargetId: { ...textByTargetId, [targetId]: text || undefined },
      }));
    },
  }),
};

/** Returns `[text, setText]` for an unsent message or comment. `targetId` is what it is sent to. */
export function useTextDraft(targetId) {
  const { textByTargetId, setDraft } = useStoreState(textDraftStore);
  return [textByTargetId[targetId] ?? '', (text) => setDraft(targetId, text)];
}
