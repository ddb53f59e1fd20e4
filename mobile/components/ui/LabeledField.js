import { useScrollOnFocusRef } from '../../contexts/FieldFocusContext.js';
import AppText from './AppText.js';
import Column from './Column.js';

/** Puts `label` above a control, and its `error` or else its `hint` below. */
export default function LabeledField({ label, hint, error, flex, children }) {
  const viewRef = useScrollOnFocusRef();
  const message = error || hint;
  return (
    <Column ref={viewRef} gap="xs" flex={flex}>
      {Boolean(label) && (
        <AppText variant="captionStrong" color="textSecondary">
          {label}
        </AppText>
      )}
      {children}
      {Boolean(message) && (
        <AppText
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </AppText>
      )}
    </Column>
  );
}
