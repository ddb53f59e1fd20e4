import AppText from './AppText.js';
import Column from './Column.js';

/** Puts `label` above a control, and its `error` or else its `hint` below. */
export default function LabeledField({ label, hint, error, flex, children }) {
  const message = error || hint;
  return (
    <Column gap="xs" flex={flex}>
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
