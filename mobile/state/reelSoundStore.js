import { useStoreState } from './storeHooks.js';

const reelSoundStore = {
  name: 'reelSound',
  scope: 'device',
  createState: (set) => ({
    isMuted: true,
    setIsMuted: (isMuted) => set({ isMuted }),
  }),
};

export function useReelSound() {
  return useStoreState(reelSoundStore);
}
