import {
  Card,
  ChipsField,
  FormScreen,
  SectionTitle,
  SelectField,
  SwitchField,
  TextField,
  toast,
} from '../../components';
import type { RouteProps } from '../../types/routes';
import { CURRENCY_CHOICES, localeChoices, PAPER_CHOICES, UNIT_CHOICES, ZONE_CHOICES } from './choices';
import { useShopDetails } from './hooks/useShopDetails';
import { styles } from './styles';

export function ShopDetailsScreen({ navigation }: RouteProps<'ShopDetails'>) {
  const { shop, form, otherCurrency, taxChoices, save } = useShopDetails();
  return (
    <FormScreen
      title="Shop details"
      form={form}
      onSave={async edits => {
        await save(edits);
        toast.done('Shop details saved');
        navigation.goBack();
      }}
    >
      <SectionTitle title="On receipts and invoices" />
      <Card style={styles.card}>
        <TextField form={form} name="name" label="Shop name" kind="name" />
        <TextField form={form} name="address" label="Address" kind="notes" />
        <TextField form={form} name="phone" label="Phone" kind="phone" />
        <TextField form={form} name="email" label="E-mail" kind="email" />
        <TextField form={form} name="taxNumber" label="Tax number" kind="code" />
        <ChipsField form={form} name="paperSize" label="Invoice paper" choices={PAPER_CHOICES} />
      </Card>
      <SectionTitle title="Money" />
      <Card style={styles.card}>
        <SelectField
          form={form}
          name="currency"
          label="Currency"
          choices={CURRENCY_CHOICES}
          hint="It cannot change after the first sale."
          warning={otherCurrency}
        />
        <SelectField
          form={form}
          name="defaultTaxId"
          label="Default tax"
          choices={taxChoices}
          hint="For new items and one-off lines."
        />
        <SwitchField
          form={form}
          name="taxInclusive"
          label="Prices include tax"
          hint="Changing this changes the totals of open orders and tickets. Past sales stay as they were."
        />
      </Card>
      <SectionTitle title="Region" />
      <Card style={styles.card}>
        <SelectField
          form={form}
          name="timeZone"
          label="Time zone"
          choices={ZONE_CHOICES}
          hint="A day's report runs from midnight here."
        />
        <SelectField form={form} name="locale" label="Numbers and dates" choices={localeChoices(shop.locale)} />
        <ChipsField form={form} name="odometerUnit" label="Odometer" choices={UNIT_CHOICES} />
      </Card>
      <SectionTitle title="Roles" />
      <Card>
        <SwitchField
          form={form}
          name="staffCover"
          label="Staff cover for each other"
          hint="Advisors can use the Counter, and cashiers the Service Desk."
        />
      </Card>
    </FormScreen>
  );
}
