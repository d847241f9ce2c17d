import type { Screens } from '../../navigation/routes';
import { EarningsScreen } from './earnings-screen';
import { ReceiptScreen } from './receipt-screen';

declare module '../../navigation/routes' {
  interface RouteParams {
    Earnings: undefined;
    Receipt: { requestId: string };
  }
}

export const moneyScreens: Screens = {
  Earnings: { component: EarningsScreen },
  Receipt: { component: ReceiptScreen },
};
