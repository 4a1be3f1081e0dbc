export type { Builder } from './Builder';
export * from './dates';
export * from './feed';
export * from './home';
export * from './pacts';
export * from './recaps';
export * from './rounds';
export * from './users';
