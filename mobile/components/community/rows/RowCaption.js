import AppText from '../../ui/AppText.js';

export default function RowCaption({ text }) {
  if (!text) return null;
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
      {text}
    </AppText>
  );
}
