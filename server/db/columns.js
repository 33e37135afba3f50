export const required = column => column.notNull();

export const flag = column => column.notNull().defaultTo(0);

// A row that goes when its owner goes.
export const ownedBy = table => column =>
  column.notNull().references(`${table}.id`).onDelete('cascade');
