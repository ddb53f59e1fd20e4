import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const deviceLock = {
  /** Resolves to whether the phone has biometrics or a passcode. */
  async isEnrolled() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  /** Prompts for biometrics, with the passcode as fallback. Resolves to whether it succeeded. */
  async authenticateOwner({ promptMessage }) {
    return (await authenticateAsync({ promptMessage })).success;
  },
};
