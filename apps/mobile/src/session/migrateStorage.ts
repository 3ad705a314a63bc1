import type { KeyValueStorage } from "@/services/KeyValueStorage";

const FORMAT_VERSION_KEY = "format-version";
const FIRST_FORMAT_VERSION = 1;

type Migration = (storage: KeyValueStorage) => void;

/**
 * Append a migration whenever the shape of a stored value changes. The first one upgrades format
 * version 1 to 2. The snapshot may be removed and pulled again, but the queue must be converted.
 */
const MIGRATIONS: readonly Migration[] = [];

/** Upgrades the stored data to the format that this version of the app reads. */
export function migrateStorage(storage: KeyValueStorage, migrations = MIGRATIONS): void {
  const latestVersion = FIRST_FORMAT_VERSION + migrations.length;
  let version = Number(storage.getString(FORMAT_VERSION_KEY) ?? latestVersion);
  storage.set(FORMAT_VERSION_KEY, String(version));

  for (const migrate of migrations.slice(version - FIRST_FORMAT_VERSION)) {
    migrate(storage);
    version += 1;
    storage.set(FORMAT_VERSION_KEY, String(version));
  }
}
