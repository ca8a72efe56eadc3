export * from './categories';
export * from './cities';
export * from './geo';
