import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useIsSignedIn } from '../state/storeHooks.js';

/**
 * Wraps an `action` that needs an account. A guest first signs in, on a screen that shows `reason`,
 * and the action runs on return. Call it in a component of the screen that stays mounted meanwhile.
 */
export function useSignedInAction(reason, action) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  const pendingArgumentsRef = useRef(null);

  // Not `useEffectEvent`: React 19.2 does not update it in a memoized component.
  const permittedActionRef = useRef(null);
  useEffect(() => {
    permittedActionRef.current = isSignedIn ? action : null;
  });

  useEffect(() => {
    if (!isFocused) return;
    const pendingArguments = pendingArgumentsRef.current;
    pendingArgumentsRef.current = null;
    if (pendingArguments) permittedActionRef.current?.(...pendingArguments);
  }, [isFocused]);

  return (...actionArguments) => {
    if (isSignedIn) return action(...actionArguments);
    pendingArgumentsRef.current = actionArguments;
    return navigation.navigate('SignIn', { reason });
  };
}
