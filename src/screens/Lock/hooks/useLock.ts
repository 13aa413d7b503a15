import type { Account } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectPeople } from '../../../redux/selectors/people';
import { unlockTill } from '../../../redux/thunks/people';

export function useLock() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const people = useAppSelector(selectPeople);
  const { message, lockedFor } = useAppSelector(state => state.session);
  const [chosenId, choose] = useState<string>();
  const signInAs = useCallback((email: string) => navigation.navigate('JoinTill', { email }), [navigation]);

  useEffect(() => {
    if (lockedFor === 'new_person') {
      signInAs('');
    }
  }, [lockedFor, signInAs]);

  return {
    people,
    chosen: people.length === 1 ? people[0] : people.find(({ id }) => id === chosenId),
    message,
    choose,
    unlock: (person: Account) => dispatch(unlockTill(person)),
    signInAs,
  };
}
