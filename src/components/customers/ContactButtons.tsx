import { type Customer, dialString } from '@baytill/domain';
import { Platform, View } from 'react-native';
import { useDevices } from '../../devices/useDevices';
import { layout } from '../../styles/layout';
import { Button } from '../basics/Button';
import { toast } from '../basics/toast';

// Messages on iOS reads the text only after an ampersand.
const BODY = Platform.OS === 'ios' ? '&body=' : '?body=';

interface ContactButtonsProps {
  customer: Pick<Customer, 'name' | 'phone' | 'email'>;
  /** The text that the message starts out with. */
  message?: string;
  /** Called once the phone's own app has opened. */
  onContact?(): unknown;
}

/** Opens the phone's dialler or messages, or its mail where the customer has no number. Nothing if they have neither. */
export function ContactButtons({ customer, message = '', onContact }: ContactButtonsProps) {
  const { links } = useDevices();
  const number = dialString(customer.phone ?? '');
  const text = encodeURIComponent(message);
  const address = encodeURIComponent(customer.email ?? '').replace('%40', '@');
  const ways = number
    ? ([
        { label: 'Call', icon: 'call-outline', url: `tel:${number}` },
        { label: 'Message', icon: 'chatbubble-outline', url: `sms:${number}${text && BODY}${text}` },
      ] as const)
    : ([{ label: 'E-mail', icon: 'mail-outline', url: `mailto:${address}?body=${text}` }] as const);
  const open = (url: string) =>
    links.open(url).then(onContact, () => toast.problem('This device has no app for that. Use a phone.'));

  return number || address ? (
    <View style={layout.row}>
      {ways.map(({ url, ...look }) => (
        <Button
          key={look.label}
          {...look}
          kind="secondary"
          aria-label={`${look.label} ${customer.name}`}
          onPress={() => open(url)}
          style={layout.fill}
        />
      ))}
    </View>
  ) : null;
}
