export * from './checkIn';
export * from './job';
export * from './lines';
export * from './promised';
export * from './status';
