import { useState } from 'react';

/** The open state of a sheet: `{sheet.isOpen && <XxxSheet onClose={sheet.close} />}`. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
