import { useState } from 'react';

/** The open state of a sheet: `{sheet.isOpen && <XxxSheet onClose={sheet.close} />}`. */
export function useDisclosure(isInitiallyOpen = false) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
