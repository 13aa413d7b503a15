import { PRINTER_MAKES } from '@baytill/domain';
import { View } from 'react-native';
import {
  Button,
  Card,
  ChipsField,
  Divider,
  FormScreen,
  Notice,
  SectionTitle,
  SelectField,
  SwitchField,
  TextField,
  Txt,
} from '../../components';
import { layout } from '../../styles/layout';
import { usePrinterForm } from './hooks/usePrinterForm';
import { styles } from './styles';

const WIDTHS = [
  { value: 32, label: '58 mm' },
  { value: 48, label: '80 mm' },
  { value: 42, label: '80 mm narrow' },
];
const MAKES = Object.entries(PRINTER_MAKES).map(([value, label]) => ({ value, label }));

export function PrinterScreen() {
  const { form, save, test, unanswered, mayBeMute, forget } = usePrinterForm();
  return (
    <FormScreen
      title="Printer"
      form={form}
      onSave={save}
      secondary={<Button kind="secondary" icon="print-outline" label="Test print" onPress={test} style={layout.fill} />}
    >
      <SectionTitle title="Connection" />
      <Card style={layout.stack}>
        <Txt size={14} tone="muted">
          Use a receipt printer on the same network as this device. Most print their address if you hold Feed while you
          switch them on.
        </Txt>
        <View style={layout.pair}>
          <TextField
            form={form}
            name="host"
            label="IP address"
            kind="signed"
            placeholder="192.168.1.50"
            style={layout.fill}
          />
          <TextField form={form} name="port" label="Port" kind="whole" style={styles.port} />
        </View>
      </Card>
      {mayBeMute && (
        <Card>
          {unanswered && (
            <Notice message="The printer took the test page but did not answer. If the page came out, turn this on." />
          )}
          <SwitchField
            form={form}
            name="mute"
            label="It prints without answering"
            hint="Baytill then cannot tell when it is out of paper."
          />
        </Card>
      )}
      <SectionTitle title="Paper" />
      <Card style={layout.stack}>
        <ChipsField
          form={form}
          name="columns"
          label="Paper width"
          choices={WIDTHS}
          hint="If lines spill over on 80 mm paper, choose narrow."
        />
        <SelectField
          form={form}
          name="make"
          label="Make"
          choices={MAKES}
          hint="If accents or currency signs print wrongly, try another."
        />
      </Card>
      <SectionTitle title="After a sale" />
      <Card>
        <SwitchField
          form={form}
          name="printAfterSale"
          label="Print the receipt"
          hint="Also for refunds, deposits and dues."
        />
        <Divider />
        <SwitchField
          form={form}
          name="opensDrawer"
          label="Open the drawer for cash"
          hint="For a drawer plugged into the printer."
        />
      </Card>
      {forget && <Button kind="danger" label="Forget this printer" onPress={forget} />}
    </FormScreen>
  );
}
