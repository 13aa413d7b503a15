import { createContext, useContext } from 'react';
import type { Devices } from './Devices';

export const DevicesContext = createContext<Devices | null>(null);

export const useDevices = () => useContext(DevicesContext)!;
