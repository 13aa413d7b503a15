import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsShared, selectPeople } from '../../redux/selectors/people';
import { selectAuthor } from '../../redux/selectors/session';
import { tillLocked } from '../../redux/slices/sessionSlice';
import { HeaderPill } from '../frame/HeaderPill';
import { Row, RowGroup } from '../list/Row';

/** Says who is at a shared counter, and locks it for the next person. */
export function SwitchPill() {
  const dispatch = useAppDispatch();
  const { name } = useAppSelector(selectAuthor);
  return (
    useAppSelector(selectIsShared) && (
      <HeaderPill
        icon="lock-open-outline"
        label={name.split(' ')[0]!}
        aria-label={`${name}: lock or switch person`}
        onPress={() => dispatch(tillLocked('counter'))}
      />
    )
  );
}

/** Shows once someone on this device has a PIN. */
export function LockRow() {
  const dispatch = useAppDispatch();
  const { length } = useAppSelector(selectPeople);
  const title = length > 1 ? 'Lock or switch person' : 'Lock the till';
  return (
    <RowGroup>
      {length > 0 && <Row icon="lock-closed-outline" title={title} onPress={() => dispatch(tillLocked())} />}
    </RowGroup>
  );
}
