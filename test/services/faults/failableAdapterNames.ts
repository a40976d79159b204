export const FAILABLE_ADAPTER_NAMES = [
  "secureStorage",
  "keyValueStorage",
  "imageStorage",
  "fileTransfer",
  "notifier",
] as const;
