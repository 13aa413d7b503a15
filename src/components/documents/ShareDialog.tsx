import {
  askForMail,
  DOCUMENT_NAMES,
  documentPath,
  type DocumentRequest,
  mailForm,
  pdfName,
  type Slip,
  slipAsText,
} from '@baytill/domain';
import { ActivityIndicator, View } from 'react-native';
import { FormDialog, Row, TextField, toast, useZodForm } from '..';
import { palette } from '../../constants/palette';
import { useDevices } from '../../devices/useDevices';
import { useAppDispatch, useAppSelector, useCommit, useRecord, useShop } from '../../redux/hooks';
import { shareServerFile } from '../../redux/thunks/share';
import { useRest } from '../basics/useRest';
import { usePrint } from '../receipts/usePrint';

export interface SharedDocument {
  request: DocumentRequest;
  /** Its number, or what else tells it from others of its kind. */
  reference: string;
  /** Whose address to offer. */
  customerId: string | null | undefined;
  /** Its short form, which needs no connection. */
  slip?: Slip;
}

/** Every way to hand a document over. */
export function ShareDialog({ request, reference, customerId, slip, onClose }: SharedDocument & { onClose(): void }) {
  const dispatch = useAppDispatch();
  const commit = useCommit();
  const print = usePrint();
  const { shareSheet } = useDevices();
  const paper = useShop().paperSize === 'LETTER' ? 'Letter' : 'A4';
  const offline = useAppSelector(state => state.sync.worker.offline);
  const form = useZodForm(mailForm, { to: useRecord('Customer', customerId)?.email ?? '' });
  const title = DOCUMENT_NAMES[request.document];
  const pdf = useRest(() =>
    dispatch(
      shareServerFile({ path: documentPath(request), name: pdfName({ title, reference }), type: 'application/pdf' }),
    ),
  );

  async function mail({ to }: { to: string }) {
    await commit(ctx => askForMail(ctx, { ...request, to }));
    toast.done(offline ? 'The e-mail goes when there is a connection' : 'The e-mail is on its way');
  }

  return (
    <FormDialog
      title={`Share ${title.toLowerCase()}`}
      saveLabel="Send e-mail"
      form={form}
      onSave={mail}
      onClose={onClose}
    >
      <View>
        <Row
          icon="document-text-outline"
          title="Share PDF"
          detail={offline ? 'Needs a connection' : `${paper}, to print or send from another app`}
          trailing={pdf.slow ? <ActivityIndicator aria-label="Working" color={palette.brand} /> : undefined}
          onPress={pdf.press}
        />
        {slip && (
          <>
            <Row
              icon="chatbubble-outline"
              title="Share as text"
              onPress={() => shareSheet.shareText(slipAsText(slip))}
            />
            <Row icon="print-outline" title="Print on the receipt printer" onPress={() => print(slip)} />
          </>
        )}
      </View>
      <TextField form={form} name="to" label="E-mail the PDF to" kind="email" />
    </FormDialog>
  );
}
