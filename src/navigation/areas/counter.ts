import { CartScreen } from '../../screens/Cart/CartScreen';
import { CounterScreen } from '../../screens/Counter/CounterScreen';
import { OpenTicketsScreen } from '../../screens/OpenTickets/OpenTicketsScreen';
import { PaymentScreen } from '../../screens/Payment/PaymentScreen';
import type { Area } from '../../types/routes';

export const counter: Area = {
  tabs: { Counter: CounterScreen },
  screens: {
    Cart: { component: CartScreen, needs: 'counter' },
    OpenTickets: { component: OpenTicketsScreen, needs: 'counter' },
    Payment: { component: PaymentScreen, needs: 'till' },
  },
};
