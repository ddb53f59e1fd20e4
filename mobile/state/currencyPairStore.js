import { listSavedPairs } from '@majung/common/rules/currencyPairs.js';
import { useSettings } from './settingsStore.js';
import { useStoreState } from './storeHooks.js';

const currencyPairStore = {
  name: 'currencyPairs',
  scope: 'device',
  createState: (set) => ({
    choiceByPairCode: {},
    setChoice: (code, choice) =>
      set((state) => ({ choiceByPairCode: { ...state.choiceByPairCode, [code]: choice } })),
  }),
};

export function useSavedPairs() {
  const { choiceByPairCode, setChoice } = useStoreState(currencyPairStore);
  return {
    pairs: listSavedPairs(useSettings(), choiceByPairCode),
    savePair: (code, { isPinned }) => setChoice(code, isPinned ? 'pinned' : 'listed'),
    removePair: (code) => setChoice(code, 'removed'),
  };
}
