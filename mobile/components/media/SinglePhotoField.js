import PhotoField from './PhotoField.js';

/** A PhotoField whose `value` is one media id or null. */
export default function SinglePhotoField({ value, onChange, ...photoFieldProps }) {
  return (
    <PhotoField
      maxCount={1}
      value={value ? [value] : []}
      onChange={([mediaId = null]) => onChange(mediaId)}
      {...photoFieldProps}
    />
  );
}
