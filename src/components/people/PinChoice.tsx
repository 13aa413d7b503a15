import { isObviousPin, PIN_LENGTH, RuleError } from '@baytill/domain';
import { useState } from 'react';
import { PinPad } from './PinPad';

/** Takes a new PIN, twice. */
export function PinChoice({ onChosen }: { onChosen(pin: string): unknown }) {
  const [first, setFirst] = useState<string>();

  function take(pin: string) {
    if (isObviousPin(pin)) {
      throw new RuleError('That PIN is too easy to guess. Choose another.');
    }
    setFirst(pin);
  }

  function confirm(pin: string) {
    if (pin !== first) {
      setFirst(undefined);
      throw new RuleError('The two PINs differ. Choose one again.');
    }
    return onChosen(pin);
  }

  return (
    <PinPad
      prompt={first ? 'Enter the same PIN again' : `Choose ${PIN_LENGTH} digits that only you know`}
      onPin={first ? confirm : take}
    />
  );
}
