import { createContext, useContext, useImperativeHandle, useRef } from 'react';

/** The `ref` through which react-hook-form focuses the enclosing FormField when it is invalid. */
export const FieldRefContext = createContext(null);

/** The enclosing ScreenScrollView's `scrollToView(view)`. */
export const ScrollToViewContext = createContext(null);

/** Returns the ref for a field's view. Only a text input can take focus, so this one scrolls instead. */
export function useScrollOnFocusRef() {
  const viewRef = useRef(null);
  const scrollToView = useContext(ScrollToViewContext);
  useImperativeHandle(useContext(FieldRefContext), () => ({
    focus: () => scrollToView?.(viewRef.current),
  }));
  return viewRef;
}
