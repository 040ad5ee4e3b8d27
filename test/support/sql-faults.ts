import SqliteConnection from "better-sqlite3";
import { copyFileSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, dirname, join } from "node:path";

import type { SqlDriver } from "@/lib/services";

/** Calls `callback` before each statement. An error from it fails the statement. */
export function interceptStatements(
  driver: SqlDriver,
  callback: () => void,
): SqlDriver {
  return {
    ...driver,
    async execute(sql) {
      callback();
      return driver.execute(sql);
    },
    async query(sql, parameters) {
      callback();
      return driver.query(sql, parameters);
    },
  };
}

/** Databases in temporary directories. Call `deleteAll` after each test. */
export class DatabaseFiles {
  private connections: SqliteConnection.Database[] = [];

  openEmpty() {
    return this.open(join(this.createDirectory(), "test.db"));
  }

  /**
   * Opens a copy of the file at `path` and of its journal. For a database in
   * use, that is what a process killed at this moment would leave.
   */
  openCopy(path: string) {
    const directory = this.createDirectory();
    for (const name of readdirSync(dirname(path))) {
      if (name.startsWith(basename(path))) {
        copyFileSync(join(dirname(path), name), join(directory, name));
      }
    }
    return this.open(join(directory, basename(path)));
  }

  deleteAll() {
    for (const connection of this.connections.splice(0)) {
      connection.close();
      rmSync(dirname(connection.name), { recursive: true });
    }
  }

  private createDirectory() {
    return mkdtempSync(join(tmpdir(), "final-six-"));
  }

  private open(path: string) {
    const connection = new SqliteConnection(path);
    this.connections.push(connection);
    return connection;
  }
}
