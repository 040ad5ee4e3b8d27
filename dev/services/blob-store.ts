/** Blobs in IndexedDB, keyed by path, so that they survive a reload. */
export type BlobStore = {
  findBlob(path: string): Promise<Blob | undefined>;
  /** Rejects when there is no blob at `path`. */
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
  deleteBlob(path: string): Promise<void>;
  deleteByPrefix(pathPrefix: string): Promise<void>;
};

const DATABASE_NAME = "final-six-files";
const OBJECT_STORE_NAME = "blobs";

function openConnection(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

export async function openBlobStore(): Promise<BlobStore> {
  const connection = await openConnection();

  function runRequest<Result>(
    mode: IDBTransactionMode,
    createRequest: (objectStore: IDBObjectStore) => IDBRequest<Result>,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const transaction = connection.transaction(OBJECT_STORE_NAME, mode);
      const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  function findBlob(path: string): Promise<Blob | undefined> {
    return runRequest("readonly", (objectStore) => objectStore.get(path));
  }

  function deleteKeys(keys: string | IDBKeyRange): Promise<void> {
    return runRequest("readwrite", (objectStore) => objectStore.delete(keys));
  }

  return {
    findBlob,
    async readBlob(path) {
      const blob = await findBlob(path);
      if (!blob) {
        throw new Error(`No file at path "${path}".`);
      }
      return blob;
    },
    async writeBlob(path, blob) {
      await runRequest("readwrite", (objectStore) =>
        objectStore.put(blob, path),
      );
    },
    deleteBlob: deleteKeys,
    deleteByPrefix: (pathPrefix) =>
      deleteKeys(IDBKeyRange.bound(pathPrefix, `${pathPrefix}\uffff`)),
  };
}
