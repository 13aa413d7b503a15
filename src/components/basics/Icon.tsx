import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { type Tone, TONES } from './Txt';

export type IconName = IoniconsIconName;

/** Decoration: whatever holds it carries the accessible name. */
export const Icon = memo(({ name, size = 20, tone = 'slate' }: { name: IconName; size?: number; tone?: Tone }) => (
  <Ionicons name={name} size={size} color={TONES[tone]} aria-hidden />
));
