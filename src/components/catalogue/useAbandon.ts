import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Leaves a form screen whose record is gone. It waits one render, so that the screen has no changes left to ask about. */
export function useAbandon(form: { reset(): void }): () => void {
  const navigation = useNavigation();
  const [abandoned, setAbandoned] = useState(false);
  useEffect(() => {
    if (abandoned) {
      navigation.goBack();
    }
  }, [abandoned, navigation]);
  return () => {
    form.reset();
    setAbandoned(true);
  };
}
