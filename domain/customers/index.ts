export * from './deleteCustomer';
export * from './details';
export * from './findCustomers';
export * from './phones';
