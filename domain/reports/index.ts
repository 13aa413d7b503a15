export * from './chart';
export * from './periods';
export * from './report';
export * from './soldLines';
export * from './takings';
export * from './tallies';
