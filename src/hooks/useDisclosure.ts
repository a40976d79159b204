import { useState } from "react";

interface Disclosure {
  isOpen: boolean;
  openSheet(): void;
  closeSheet(): void;
}

export function useDisclosure(): Disclosure {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, openSheet: () => setIsOpen(true), closeSheet: () => setIsOpen(false) };
}
