import IconButton from './IconButton.js';

export default function HeaderButton(iconButtonProps) {
  return <IconButton color="onPrimary" size={26} {...iconButtonProps} />;
}
