import { createStore, useStore } from 'zustand';
import { useAppRuntime } from '../contexts/AppContext.js';
import { createVaultStorage } from './vaultStorage.js';

const LOCKED_STATE = {
  /** `locked`, `unlocking` or `unlocked`; after a failed attempt, `rejected` or `unreadable`. */
  status: 'locked',
  passports: [],
  /** `{ [passportId]: { [countryCode]: declaration } }` */
  declarations: {},
};

const EMPTY_DECLARATION = {
  /** Autofilled values are not stored: they are read from the passport and the trip. */
  isAutofilled: false,
  /** The text as typed, by field key. */
  answers: {},
  /** The trip's arrival date at the time that the traveler reported the form as filed. */
  filedArrivalDate: null,
  imagePath: null,
};

export function getDeclaration(declarations, { passportId, countryCode }) {
  return declarations[passportId]?.[countryCode] ?? EMPTY_DECLARATION;
}

/** Returns the store that holds the vault's content in memory while it is unlocked. */
export async function loadVaultStore(device, { isFirstLaunch }) {
  const storage = createVaultStorage(device);
  // The iOS keychain outlives an uninstall.
  if (isFirstLaunch) await storage.eraseStorage();

  return createStore((set, get) => {
    /** A write based on the empty content of a locked vault would replace the stored content. */
    function getUnlockedState() {
      const { status } = get();
      if (status !== 'unlocked') throw new Error(`Vault status is ${status}, expected unlocked`);
      return get();
    }

    async function saveDeclarations(declarations) {
      set({ declarations });
      await storage.writeDeclarations(declarations);
    }

    async function reloadPassports() {
      const passports = await storage.readPassports();
      if (get().status === 'unlocked') set({ passports });
    }

    return {
      ...LOCKED_STATE,
      /** The number of mounted screens that can show the vault's content. */
      screenCount: 0,

      /** Resolves to whether the vault is unlocked. */
      async unlockVault(promptMessage) {
        const { status } = get();
        if (['unlocked', 'unlocking'].includes(status)) return status === 'unlocked';
        set({ status: 'unlocking' });
        try {
          if (await device.deviceLock.authenticateOwner({ promptMessage })) {
            const passports = await storage.readPassports();
            const declarations = await storage.readDeclarations();
            set({ status: 'unlocked', passports, declarations });
          } else {
            set({ status: 'rejected' });
          }
        } catch {
          set({ status: 'unreadable' });
        }
        return get().status === 'unlocked';
      },

      lockVault: () => set(LOCKED_STATE),

      async eraseVault() {
        set(LOCKED_STATE);
        await storage.eraseStorage();
      },

      async savePassport(passport) {
        await storage.writePassport(passport);
        await reloadPassports();
      },

      /** Also deletes the holder's answers and confirmation images. */
      async deletePassport(passportId) {
        const { [passportId]: deleted = {}, ...remaining } = getUnlockedState().declarations;
        await saveDeclarations(remaining);
        for (const { imagePath } of Object.values(deleted)) {
          if (imagePath) await storage.deleteFile(imagePath);
        }
        await storage.deletePassport(passportId);
        await reloadPassports();
      },

      /** `key` is `{ passportId, countryCode }`. An image that `changes` replaces is deleted. */
      async updateDeclaration(key, changes) {
        const { declarations } = getUnlockedState();
        const previous = getDeclaration(declarations, key);
        const updated = { ...previous, ...changes };
        await saveDeclarations({
          ...declarations,
          [key.passportId]: { ...declarations[key.passportId], [key.countryCode]: updated },
        });
        if (previous.imagePath && previous.imagePath !== updated.imagePath) {
          await storage.deleteFile(previous.imagePath);
        }
      },

      /** Resolves to the `imagePath` for a declaration. */
      saveImage: (jpegBytes) => storage.writeEncryptedFile(jpegBytes),

      /** Resolves to a data URI, so that the decrypted image is never written to a file. */
      async readImageUri(imagePath) {
        return `data:image/jpeg;base64,${await storage.readEncryptedFile(imagePath, 'base64')}`;
      },
    };
  });
}

export function useVault() {
  const vault = useStore(useAppRuntime().vaultStore);
  return { ...vault, isUnlocked: vault.status === 'unlocked' };
}
