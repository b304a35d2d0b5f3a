export * from './entry';
export * from './fit';
export * from './format';
export * from './parse';
export * from './units';
