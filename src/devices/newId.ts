import uuid from 'react-native-uuid';
import type { Devices } from './Devices';

/** The library's own source of randomness is Math.random, so it is given the phone's. */
export const newId = ({ randomBytes }: Pick<Devices, 'randomBytes'>): string =>
  uuid.v4({ random: Array.from(randomBytes(16)) });
