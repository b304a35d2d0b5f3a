export * from './entry';
export * from './format';
export * from './length';
export * from './parse';
export * from './units';
