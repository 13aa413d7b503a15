import { type Change, describeAction, formatNearTime } from '@baytill/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Button, Money, Notice, Row } from '../../../components';
import { useAppDispatch, useNow, useRecord, useShop } from '../../../redux/hooks';
import { retrySync } from '../../../redux/thunks/sync';
import type { Failure, QueuedAction } from '../../../storage/queue';
import { styles } from '../styles';

const CONSEQUENCES: Record<Failure['kind'], string> = {
  rejected: '',
  refused: ' Later changes wait until you retry.',
  set_aside: ' It is set aside, so later changes go on.',
};

export const ChangeRow = memo(({ action: { seq, authorId, ops, failure } }: { action: QueuedAction }) => {
  const dispatch = useAppDispatch();
  const author = useRecord('User', authorId);
  const when = formatNearTime(ops[0]!.clientTime, useNow(), useShop());
  const { title, amount } = describeAction(ops.map(({ entity, payload }) => ({ entity, record: payload }) as Change));
  return (
    <>
      <Row
        title={title}
        detail={author ? `${when} · ${author.name}` : when}
        trailing={amount === undefined ? null : <Money amount={amount} />}
      />
      {failure && (
        <View style={styles.failure}>
          <Notice icon="alert-circle-outline" message={failure.message + CONSEQUENCES[failure.kind]}>
            <Button kind="link" label="Retry" aria-label={`Retry ${title}`} onPress={() => dispatch(retrySync(seq))} />
          </Notice>
        </View>
      )}
    </>
  );
});
