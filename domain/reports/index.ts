export * from './chart';
export * from './form';
export * from './report';
export * from './soldLines';
export * from './takings';
export * from './tallies';
