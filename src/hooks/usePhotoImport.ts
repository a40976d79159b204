import { useEffect, useEffectEvent, useState } from "react";
import { useAdapters } from "./useAdapters";

interface PhotoImport {
  pickPhoto(): void;
  isImporting: boolean;
  errorMessage: string | null;
}

/** `onImported` receives the stored file name. An unreferenced file is deleted at the next start-up. */
export function usePhotoImport(onImported: (fileName: string) => void): PhotoImport {
  const { imageStorage, photoPicker } = useAdapters();
  const [status, setStatus] = useState<"idle" | "importing" | "failed">("idle");

  async function importPhoto(temporaryUri: string | null): Promise<void> {
    if (temporaryUri === null) return;
    setStatus("importing");
    onImported(await imageStorage.importImage(temporaryUri));
    setStatus("idle");
  }

  function handleSelection(selection: Promise<string | null>): void {
    selection.then(importPhoto).catch(() => setStatus("failed"));
  }

  const importPendingPhoto = useEffectEvent(() => handleSelection(photoPicker.getPendingPhoto()));
  useEffect(() => importPendingPhoto(), []);

  return {
    pickPhoto: () => handleSelection(photoPicker.pickPhoto()),
    isImporting: status === "importing",
    errorMessage:
      status === "failed" ? "We couldn't open that photo. Pick one of these pictures instead." : null,
  };
}
