import { PaymentScreen } from '../../screens/Payment/PaymentScreen';
import type { Area } from '../../types/routes';

export const counter: Area = {
  screens: {
    Payment: { component: PaymentScreen, needs: 'till' },
  },
};
