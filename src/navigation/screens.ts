import type { Ability } from '@baytill/domain';
import type { ComponentType } from 'react';
import { CartScreen } from '../screens/Cart/CartScreen';
import { CatalogueScreen } from '../screens/Catalogue/CatalogueScreen';
import { CatalogueListScreen } from '../screens/CatalogueList/CatalogueListScreen';
import { CheckInScreen } from '../screens/CheckIn/CheckInScreen';
import { CustomerDetailScreen } from '../screens/CustomerDetail/CustomerDetailScreen';
import { CustomerDisplayScreen } from '../screens/CustomerDisplay/CustomerDisplayScreen';
import { CustomerEditScreen } from '../screens/CustomerEdit/CustomerEditScreen';
import { CustomersScreen } from '../screens/Customers/CustomersScreen';
import { DevicesScreen } from '../screens/Devices/DevicesScreen';
import { DisplayPairingScreen } from '../screens/DisplayPairing/DisplayPairingScreen';
import { DuesScreen } from '../screens/Dues/DuesScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { ImportScreen } from '../screens/Import/ImportScreen';
import { ItemEditScreen } from '../screens/ItemEdit/ItemEditScreen';
import { ItemStockScreen } from '../screens/ItemStock/ItemStockScreen';
import { LockScreen } from '../screens/Lock/LockScreen';
import { ModifierGroupEditScreen } from '../screens/ModifierGroupEdit/ModifierGroupEditScreen';
import { NeedsAttentionScreen } from '../screens/NeedsAttention/NeedsAttentionScreen';
import { OpenTicketsScreen } from '../screens/OpenTickets/OpenTicketsScreen';
import { PackageEditScreen } from '../screens/PackageEdit/PackageEditScreen';
import { PasskeysScreen } from '../screens/Passkeys/PasskeysScreen';
import { PaymentScreen } from '../screens/Payment/PaymentScreen';
import { PlateScanScreen } from '../screens/PlateScan/PlateScanScreen';
import { PrinterScreen } from '../screens/Printer/PrinterScreen';
import { ReceiptScreen } from '../screens/Receipt/ReceiptScreen';
import { ReceiptsScreen } from '../screens/Receipts/ReceiptsScreen';
import { ReceiptTextScreen } from '../screens/ReceiptText/ReceiptTextScreen';
import { RefundScreen } from '../screens/Refund/RefundScreen';
import { ServiceDueScreen } from '../screens/ServiceDue/ServiceDueScreen';
import { SharedDeviceScreen } from '../screens/SharedDevice/SharedDeviceScreen';
import { ShiftHistoryScreen } from '../screens/ShiftHistory/ShiftHistoryScreen';
import { ShiftsScreen } from '../screens/Shifts/ShiftsScreen';
import { ShiftSummaryScreen } from '../screens/ShiftSummary/ShiftSummaryScreen';
import { ShopDetailsScreen } from '../screens/ShopDetails/ShopDetailsScreen';
import { JoinTillScreen } from '../screens/SignIn/JoinTillScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StaffScreen } from '../screens/Staff/StaffScreen';
import { StatementScreen } from '../screens/Statement/StatementScreen';
import { StockScreen } from '../screens/Stock/StockScreen';
import { StockSheetScreen } from '../screens/StockSheet/StockSheetScreen';
import { SyncScreen } from '../screens/Sync/SyncScreen';
import { VehicleDetailScreen } from '../screens/VehicleDetail/VehicleDetailScreen';
import { VehicleEditScreen } from '../screens/VehicleEdit/VehicleEditScreen';
import { WorkOrderScreen } from '../screens/WorkOrder/WorkOrderScreen';
import type { InnerRoutes, RouteProps } from '../types/routes';

type Screens = {
  [Name in keyof InnerRoutes]: { component: ComponentType<RouteProps<Name>>; needs: Ability | 'signed_out' | 'locked' };
};

/** Every screen but the tabs, with what a person needs to open it. */
export const SCREENS: Screens = {
  // Before the app
  SignIn: { component: SignInScreen, needs: 'signed_out' },
  Lock: { component: LockScreen, needs: 'locked' },
  JoinTill: { component: JoinTillScreen, needs: 'locked' },
  CustomerDisplay: { component: CustomerDisplayScreen, needs: 'signed_out' },

  // The service desk
  PlateScan: { component: PlateScanScreen, needs: 'desk' },
  CheckIn: { component: CheckInScreen, needs: 'desk' },
  WorkOrder: { component: WorkOrderScreen, needs: 'desk' },
  Customers: { component: CustomersScreen, needs: 'till' },
  CustomerEdit: { component: CustomerEditScreen, needs: 'till' },
  CustomerDetail: { component: CustomerDetailScreen, needs: 'till' },
  Statement: { component: StatementScreen, needs: 'desk' },
  VehicleEdit: { component: VehicleEditScreen, needs: 'desk' },
  VehicleDetail: { component: VehicleDetailScreen, needs: 'desk' },
  ServiceDue: { component: ServiceDueScreen, needs: 'desk' },

  // The counter and its money
  Cart: { component: CartScreen, needs: 'counter' },
  OpenTickets: { component: OpenTicketsScreen, needs: 'counter' },
  Payment: { component: PaymentScreen, needs: 'till' },
  Receipts: { component: ReceiptsScreen, needs: 'till' },
  Receipt: { component: ReceiptScreen, needs: 'till' },
  Refund: { component: RefundScreen, needs: 'till' },
  Shifts: { component: ShiftsScreen, needs: 'till' },
  ShiftSummary: { component: ShiftSummaryScreen, needs: 'till' },
  ShiftHistory: { component: ShiftHistoryScreen, needs: 'manage' },
  Dues: { component: DuesScreen, needs: 'manage' },

  // The catalogue
  Catalogue: { component: CatalogueScreen, needs: 'manage' },
  CatalogueList: { component: CatalogueListScreen, needs: 'manage' },
  ItemEdit: { component: ItemEditScreen, needs: 'manage' },
  ModifierGroupEdit: { component: ModifierGroupEditScreen, needs: 'manage' },
  PackageEdit: { component: PackageEditScreen, needs: 'manage' },
  Stock: { component: StockScreen, needs: 'manage' },
  ItemStock: { component: ItemStockScreen, needs: 'manage' },
  StockSheet: { component: StockSheetScreen, needs: 'manage' },

  // The shop
  ShopDetails: { component: ShopDetailsScreen, needs: 'manage' },
  ReceiptText: { component: ReceiptTextScreen, needs: 'manage' },
  Staff: { component: StaffScreen, needs: 'manage' },
  Devices: { component: DevicesScreen, needs: 'manage' },
  NeedsAttention: { component: NeedsAttentionScreen, needs: 'manage' },
  Import: { component: ImportScreen, needs: 'manage' },
  Export: { component: ExportScreen, needs: 'manage' },

  // This device
  Sync: { component: SyncScreen, needs: 'till' },
  Printer: { component: PrinterScreen, needs: 'till' },
  DisplayPairing: { component: DisplayPairingScreen, needs: 'till' },
  SharedDevice: { component: SharedDeviceScreen, needs: 'till' },
  Passkeys: { component: PasskeysScreen, needs: 'till' },
};
