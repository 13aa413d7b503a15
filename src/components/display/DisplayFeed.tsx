import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectDisplayView } from '../../redux/selectors/display';
import { thanksEnded } from '../../redux/slices/servingSlice';
import { feedDisplay } from '../../redux/thunks/display';

/** Long enough to count the change. */
const THANKS_MS = 20_000;

/** Keeps a paired display up to date. It belongs to Home: coming back there ends the last customer's turn. */
export function DisplayFeed() {
  const dispatch = useAppDispatch();
  const pairId = useAppSelector(state => state.pairings.asTill);
  const view = useAppSelector(state => pairId && selectDisplayView(state));
  const paid = useAppSelector(state => state.serving.paid);
  const update = useRef<() => void>(undefined);
  const endThanks = useCallback(() => {
    dispatch(thanksEnded());
  }, [dispatch]);

  useEffect(() => {
    const feed = pairId ? dispatch(feedDisplay(pairId)) : undefined;
    update.current = feed?.update;
    return feed?.stop;
  }, [dispatch, pairId]);

  useEffect(() => {
    update.current?.();
  }, [view]);

  useFocusEffect(endThanks);
  useEffect(() => {
    const timer = paid && setTimeout(endThanks, THANKS_MS);
    return () => clearTimeout(timer);
  }, [paid, endThanks]);

  return null;
}
