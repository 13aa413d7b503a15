import { CartScreen } from '../../screens/Cart/CartScreen';
import { CounterScreen } from '../../screens/Counter/CounterScreen';
import { CustomerDisplayScreen } from '../../screens/CustomerDisplay/CustomerDisplayScreen';
import { DisplayPairingScreen } from '../../screens/DisplayPairing/DisplayPairingScreen';
import { OpenTicketsScreen } from '../../screens/OpenTickets/OpenTicketsScreen';
import { PaymentScreen } from '../../screens/Payment/PaymentScreen';
import type { Area } from '../../types/routes';

export const counter: Area = {
  tabs: { Counter: CounterScreen },
  screens: {
    Cart: { component: CartScreen, needs: 'counter' },
    CustomerDisplay: { component: CustomerDisplayScreen, needs: 'signed_out' },
    DisplayPairing: { component: DisplayPairingScreen, needs: 'till' },
    OpenTickets: { component: OpenTicketsScreen, needs: 'counter' },
    Payment: { component: PaymentScreen, needs: 'till' },
  },
};
