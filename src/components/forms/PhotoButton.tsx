import type { ReactElement } from "react";
import { usePhotoImport } from "../../hooks/usePhotoImport";
import { Button } from "../common/Button";
import { Column } from "../common/Flex";
import { FieldError } from "./FieldError";

interface PhotoButtonProps {
  hasPhoto: boolean;
  onImported(fileName: string): void;
}

export function PhotoButton({ hasPhoto, onImported }: PhotoButtonProps): ReactElement {
  const { pickPhoto, isImporting, errorMessage } = usePhotoImport(onImported);
  return (
    <Column gap="xs">
      <Button
        label={hasPhoto ? "Change photo" : "Use a photo"}
        icon="image-outline"
        variant="tonal"
        size="small"
        isLoading={isImporting}
        onPress={pickPhoto}
      />
      <FieldError message={errorMessage} />
    </Column>
  );
}
