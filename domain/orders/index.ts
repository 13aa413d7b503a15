export * from './approval';
export * from './checkIn';
export * from './followUps';
export * from './job';
export * from './lines';
export * from './promised';
export * from './status';
