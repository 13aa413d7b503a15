export * from './describe';
export * from './details';
export * from './findVehicles';
export * from './plates';
export * from './service';
export * from '../customers';
