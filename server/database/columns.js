// Column builders for migrations.
export const required = (column) => column.notNull();
export const primary = (column) => column.primaryKey().notNull();

/** Marks a row as an account's, so that it goes when the account does. Lead an index with this column. */
export const owner = (column) => column.notNull().references('users.id').onDelete('cascade');
