export * from './describe';
export * from './details';
export * from './findVehicles';
export * from './makes';
export * from './plates';
export * from './reminders';
export * from './service';
export * from './withMergedVehicles';
