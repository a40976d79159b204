import type { Database } from "../adapters/Database";

export function listReferencedImages(database: Database): string[] {
  const rows = database.getAllSync<{ fileName: string }>(
    `SELECT avatarUri AS fileName FROM children WHERE avatarUri IS NOT NULL
     UNION SELECT imageUri FROM wishItems WHERE imageUri IS NOT NULL`,
    [],
  );
  return rows.map((row) => row.fileName);
}
