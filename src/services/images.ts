import { listReferencedImages } from "../repositories/imageReferences";
import type { ServiceContext } from "./context";

/** Deletes the images of deleted records and abandoned forms. */
export function deleteUnreferencedImages(context: ServiceContext): void {
  const { imageStorage } = context.adapters;
  try {
    const referencedNames = new Set(listReferencedImages(context.database));
    const unreferencedNames = imageStorage
      .listFileNames()
      .filter((fileName) => !referencedNames.has(fileName));
    for (const fileName of unreferencedNames) imageStorage.deleteImage(fileName);
  } catch {
    // The calling command has already committed. The next start-up tries again.
  }
}
