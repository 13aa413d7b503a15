import { isFullyRefunded, type Receipt, receiptSlip, receiptTitle, slipAsText } from '@baytill/domain';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Screen } from '../../components';
import { SentMails } from '../../components/documents/SentMails';
import { ShareInvoice } from '../../components/documents/ShareInvoice';
import { SlipView } from '../../components/receipts/SlipView';
import { WaitingScreen } from '../../components/states/WaitingScreen';
import { useDevices } from '../../devices/useDevices';
import { useAppSelector, useShop, useStored } from '../../redux/hooks';
import { selectOwnerAtHand } from '../../redux/selectors/people';
import { selectHistoryLoaded } from '../../redux/selectors/sync';
import { readReceipt } from '../../storage/queries/receipts';
import { layout } from '../../styles/layout';
import type { RouteProps } from '../../types/routes';
import { Outcome } from './components/Outcome';
import { ReceiptMenu } from './components/ReceiptMenu';
import { Standing } from './components/Standing';
import { useReceiptPrinting } from './hooks/useReceiptPrinting';
import { useWayOn } from './hooks/useWayOn';
import { styles } from './styles';

const hasMoreToRefund = (receipt: Receipt) =>
  receipt.kind === 'sale' &&
  receipt.record.lines.length > 0 &&
  !isFullyRefunded({ sale: receipt.record, refunds: receipt.refunds });

function ReceiptView({ receipt, fresh }: { receipt: Receipt; fresh: boolean }) {
  const navigation = useNavigation();
  const shop = useShop();
  const { shareSheet } = useDevices();
  const slip = useMemo(() => receiptSlip(shop, receipt), [shop, receipt]);
  const printing = useReceiptPrinting(receipt, slip, fresh);
  const wayOn = useWayOn(receipt);
  const refund = useAppSelector(selectOwnerAtHand) && hasMoreToRefund(receipt) && (
    <Button
      kind="danger"
      icon="arrow-undo-outline"
      label="Refund"
      onPress={() => navigation.navigate('Refund', { saleId: receipt.record.id })}
      style={!fresh && layout.fill}
    />
  );
  return (
    <Screen
      title={receiptTitle(receipt)}
      actions={
        <>
          {receipt.kind === 'sale' ? (
            <ShareInvoice saleId={receipt.record.id} />
          ) : (
            <IconButton
              icon="share-outline"
              label="Share as text"
              tone="onBrand"
              onPress={() => shareSheet.shareText(slipAsText(slip))}
            />
          )}
          <ReceiptMenu receipt={receipt} />
        </>
      }
      footer={
        <>
          {!fresh && refund}
          <Button {...printing} kind={fresh ? 'secondary' : 'primary'} icon="print-outline" style={layout.fill} />
          {fresh && <Button {...wayOn} style={layout.fill} />}
        </>
      }
    >
      <View style={styles.paper}>
        {fresh && <Outcome receipt={receipt} />}
        <Standing receipt={receipt} />
        <SentMails subjectId={receipt.record.id} />
        <SlipView slip={slip} />
        {fresh && refund}
      </View>
    </Screen>
  );
}

export function ReceiptScreen({ route }: RouteProps<'Receipt'>) {
  const { kind, id, fresh = false, asOpened } = route.params;
  const loading = useStored(useCallback(read => readReceipt(read, kind, id), [kind, id]));
  // Until all history is here, an old sale may lack its payments and refunds.
  const whole = useAppSelector(selectHistoryLoaded) || fresh;
  const receipt = loading.error ? undefined : (loading.data ?? asOpened);
  return receipt && whole ? (
    <ReceiptView key={id} receipt={receipt} fresh={fresh} />
  ) : (
    <WaitingScreen title="Receipt" from={loading} />
  );
}
