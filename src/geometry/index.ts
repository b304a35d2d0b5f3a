// Files that use clipper2 are imported by their own names, so that start-up does not load that library.
export * from './bounds';
export * from './outline';
export * from './placing';
export * from './tolerance';
