import { askForMail, DOCUMENT_NAMES, dotted, formatDayRange, formatNearTime, type Mail } from '@baytill/domain';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Pill, SectionTitle, Txt } from '..';
import type { Mood } from '../../constants/palette';
import { useAppDispatch, useAppSelector, useCommit, useNow, useShop, useStored } from '../../redux/hooks';
import { selectQueue } from '../../redux/selectors/sync';
import { retrySync } from '../../redux/thunks/sync';
import { readMails } from '../../storage/queries/documents';
import { layout } from '../../styles/layout';
import { FirstFew } from '../list/FirstFew';

function useMailState(mail: Mail): { label: string; mood: Mood; reason?: string | null; retry?(): unknown } {
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const queued = useAppSelector(selectQueue).find(({ ops }) => ops[0]!.entityId === mail.id);
  const offline = useAppSelector(state => state.sync.worker.offline);
  const notSent = { label: 'Not sent', mood: 'bad' } as const;
  if (mail.delivery) {
    return mail.delivery.state === 'sent'
      ? { label: 'Sent', mood: 'good' }
      : { ...notSent, reason: mail.delivery.message, retry: () => commit(ctx => askForMail(ctx, mail)) };
  }
  if (queued?.failure) {
    return { ...notSent, reason: queued.failure.message, retry: () => dispatch(retrySync(queued.seq)) };
  }
  return queued && offline
    ? { label: 'Queued', mood: 'warn', reason: 'It goes when there is a connection.' }
    : { label: 'Sending', mood: 'info' };
}

function MailRow({ mail }: { mail: Mail }) {
  const shop = useShop();
  const { reason, retry, ...pill } = useMailState(mail);
  const facts = dotted(
    DOCUMENT_NAMES[mail.document],
    mail.period && formatDayRange(mail.period, shop),
    formatNearTime(mail.delivery?.at ?? mail.createdAt, useNow(), shop),
  );
  return (
    <View style={styles.row}>
      <View style={layout.row}>
        <Txt weight="semibold" numberOfLines={2} style={layout.fill}>
          {mail.to}
        </Txt>
        <Pill {...pill} />
      </View>
      <Txt size={14} tone="muted">
        {facts}
      </Txt>
      {reason ? (
        <View style={layout.row}>
          <Txt size={14} tone={pill.mood} style={layout.fill}>
            {reason}
          </Txt>
          {retry && <Button kind="link" label="Try again" onPress={retry} />}
        </View>
      ) : null}
    </View>
  );
}

/** The e-mails about a record, each with its state. An order adds those of its sale. */
export function SentMails({ subjectId, saleId }: { subjectId: string; saleId?: string }) {
  const mails = useStored(
    useCallback(read => readMails(read, saleId ? [subjectId, saleId] : [subjectId]), [subjectId, saleId]),
  ).data;
  return mails?.length ? (
    <>
      <SectionTitle title="E-mails" />
      <FirstFew entries={mails} renderRow={mail => <MailRow mail={mail} />} />
    </>
  ) : null;
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12, gap: 2 },
});
