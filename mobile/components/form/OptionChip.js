import { useDisclosure } from '../../hooks/useDisclosure.js';
import OptionSheet from '../../modals/OptionSheet.js';
import Chip from '../ui/Chip.js';

/** A Chip whose `value` is chosen among `options`, in an OptionSheet with `title`. */
export default function OptionChip({ title, options, value, onChange, ...chipProps }) {
  const sheet = useDisclosure();

  return (
    <>
      <Chip hasMenu onPress={sheet.open} {...chipProps} />
      {sheet.isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
