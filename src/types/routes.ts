import type {
  Arrival,
  CatalogueEntity,
  DayRange,
  ImportKind,
  NewOrderLine,
  Payable,
  Receipt,
  ReceiptRow,
  StockEntry,
} from '@baytill/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'ServiceDesk' | 'Counter' | 'Reports' | 'Settings', undefined>;

/** What a new order takes over from the past one with this number. */
export type Repeat = Pick<Arrival, 'complaint' | 'customerId' | 'customerReference'> & {
  number: string;
  lines: NewOrderLine[];
};

export type InnerRoutes = {
  // Before the app
  SignIn: undefined;
  Lock: undefined;
  /** With an empty e-mail for a new person, or with that of someone who forgot their PIN. */
  JoinTill: { email: string };
  CustomerDisplay: undefined;

  // The service desk
  PlateScan: undefined;
  /** Without a vehicle it starts by finding or registering one. */
  CheckIn: { vehicleId?: string; plate?: string; repeat?: Repeat };
  WorkOrder: { orderId: string };
  Customers: undefined;
  /** `query` is a search that found nobody: a new customer's name or phone. */
  CustomerEdit: { customerId?: string; query?: string };
  CustomerDetail: { customerId: string };
  Statement: { customerId: string };
  VehicleEdit: { vehicleId?: string; customerId?: string; plate?: string };
  VehicleDetail: { vehicleId: string };
  ServiceDue: undefined;

  // The counter and its money
  Cart: undefined;
  OpenTickets: undefined;
  /** Prompts Open Shift first where none is open. */
  Payment: Payable;
  Receipts: undefined;
  /** `fresh` when it was made a moment ago. */
  Receipt: Pick<ReceiptRow, 'kind' | 'id'> & { fresh?: boolean; asOpened?: Receipt };
  Refund: { saleId: string };
  Shifts: undefined;
  ShiftSummary: { shiftId: string };
  /** The shifts that opened on these days. */
  ShiftHistory: DayRange;
  Dues: undefined;

  // The catalogue
  Catalogue: undefined;
  CatalogueList: { kind: CatalogueEntity };
  /** Without an id it adds an item, starting from the other params. */
  ItemEdit: { id?: string; name?: string; barcode?: string; categoryId?: string };
  ModifierGroupEdit: { id?: string };
  PackageEdit: { packageId?: string };
  Stock: undefined;
  ItemStock: { itemId: string };
  StockSheet: { kind: StockEntry['kind']; itemId?: string };

  // The shop
  ShopDetails: undefined;
  ReceiptText: undefined;
  Staff: undefined;
  Devices: undefined;
  NeedsAttention: undefined;
  Import: { kind: ImportKind } | undefined;
  Export: undefined;

  // This device
  Sync: undefined;
  Printer: undefined;
  DisplayPairing: undefined;
  SharedDevice: undefined;
  Passkeys: undefined;
};

export type StackRoutes = InnerRoutes & { Home: NavigatorScreenParams<TabRoutes> | undefined };

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
