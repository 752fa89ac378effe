import type { ColumnDefinitionBuilder } from "kysely";

/** A column that names a user. Its row goes when that account is deleted. */
export const userColumn = (column: ColumnDefinitionBuilder) =>
  column.notNull().references("users.id").onDelete("cascade");
