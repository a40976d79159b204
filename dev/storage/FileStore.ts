const DATABASE_NAME = "oinkpot-preview";
const STORE_NAME = "files";

interface StoredFile {
  path: string;
  content: Uint8Array | string;
}

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.addEventListener("success", () => resolve(request.result));
    request.addEventListener("error", () => reject(request.error));
  });
}

/** The preview's file system: read synchronously from memory, and written through to IndexedDB. */
export class FileStore {
  private constructor(
    private readonly database: IDBDatabase,
    private readonly contentByPath: Map<string, StoredFile["content"]>,
  ) {}

  static async open(): Promise<FileStore> {
    const request = indexedDB.open(DATABASE_NAME);
    request.addEventListener("upgradeneeded", () => {
      request.result.createObjectStore(STORE_NAME, { keyPath: "path" });
    });
    const database = await awaitRequest(request);
    const store = database.transaction(STORE_NAME).objectStore(STORE_NAME);
    const files = await awaitRequest<StoredFile[]>(store.getAll());
    return new FileStore(database, new Map(files.map(({ path, content }) => [path, content])));
  }

  listPaths(): string[] {
    return [...this.contentByPath.keys()];
  }

  readFile(path: string): StoredFile["content"] | undefined {
    return this.contentByPath.get(path);
  }

  writeFile(path: string, content: StoredFile["content"]): Promise<void> {
    this.contentByPath.set(path, content);
    return this.commitChange((store) => store.put({ path, content }));
  }

  deleteFile(path: string): Promise<void> {
    this.contentByPath.delete(path);
    return this.commitChange((store) => store.delete(path));
  }

  deleteAllFiles(): Promise<void> {
    this.contentByPath.clear();
    return this.commitChange((store) => store.clear());
  }

  private async commitChange<Result>(change: (store: IDBObjectStore) => IDBRequest<Result>): Promise<void> {
    const transaction = this.database.transaction(STORE_NAME, "readwrite");
    const request = change(transaction.objectStore(STORE_NAME));
    // Without an explicit commit, the browser aborts the transaction when the page unloads.
    transaction.commit();
    await awaitRequest(request);
  }
}
