import { useApiQuery } from './apiHooks.js';

const NO_CAPABILITIES = { hasPhoneSignIn: false, hasTranslationModel: false, supportEmail: null };

/** Returns which optional features the server has. None is offered until the server has said so. */
export function useCapabilities() {
  const query = useApiQuery({ queryKey: ['capabilities'], path: '/capabilities', isPublic: true });
  return query.data ?? NO_CAPABILITIES;
}
