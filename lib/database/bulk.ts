/**
 * Statements over many rows. The rows cross to SQLite as one JSON parameter,
 * which avoids both the limit on bound parameters and drizzle's cost per value.
 */
import { getTableColumns, inArray, sql, type SQL } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Orm } from "@/lib/database/database";

const ROWS_PER_STATEMENT = 500;

type Rows<Table extends SQLiteTable> = readonly Table["$inferSelect"][];

export function insertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Rows<Table>,
): Promise<void> {
  return runInsert(orm, table, rows, "");
}

/** Inserts `rows`, and updates in place those whose `id` is already stored. */
export function upsertRows<Table extends SQLiteTable>(
  orm: Orm,
  table: Table,
  rows: Rows<Table>,
): Promise<void> {
  const assignments = getColumnNames(table)
    .filter((name) => name !== "id")
    .map((name) => `"${name}" = excluded."${name}"`);
  return runInsert(
    orm,
    table,
    rows,
    `on conflict (id) do update set ${assignments.join()}`,
  );
}

/**
 * Decodes the result of `select().from(table).values()`, several times faster
 * than drizzle, which inspects the type of each column again for each value.
 */
export function decodeRows<Table extends SQLiteTable>(
  table: Table,
  rawRows: readonly unknown[][],
): Rows<Table> {
  const columns = Object.values(getTableColumns<SQLiteTable>(table));
  // Copies of one object share its layout, which keeps their fields fast to read.
  const emptyRow = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return rawRows.map((values) => {
    const row: Record<string, unknown> = { ...emptyRow };
    columns.forEach((column, index) => {
      if (values[index] !== null) {
        row[column.name] = column.mapFromDriverValue(values[index]);
      }
    });
    return row;
  });
}

/** Returns the condition that `column` is one of `values`, however many. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return inArray(
    column,
    sql`(select value from json_each(${JSON.stringify(values)}))`,
  );
}

/** The schema gives every column the name of its property. */
function getColumnNames(table: SQLiteTable): string[] {
  return Object.keys(getTableColumns(table));
}

async function runInsert(
  orm: Orm,
  table: SQLiteTable,
  rows: readonly unknown[],
  conflictClause: string,
): Promise<void> {
  const names = getColumnNames(table);
  const columns = sql.raw(names.map((name) => `"${name}"`).join());
  const values = sql.raw(names.map((name) => `value ->> '${name}'`).join());
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT));
    // SQLite needs "where true" to parse an upsert that follows a select.
    await orm.run(sql`
      insert into ${table} (${columns})
      select ${values} from json_each(${json}) where true
      ${sql.raw(conflictClause)}`);
  }
}
