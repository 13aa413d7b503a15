import type { Ability } from '@baytill/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccessRoutes } from './access';
import type { CatalogueRoutes } from './catalogue';
import type { CounterRoutes } from './counter';
import type { DeskRoutes } from './desk';
import type { OrderRoutes } from './orders';
import type { ReceiptRoutes } from './receipts';
import type { ReportRoutes } from './reports';
import type { ScanRoutes } from './scan';
import type { SettingsRoutes } from './settings';
import type { StaffRoutes } from './staff';
import type { SyncRoutes } from './sync';

export type TabRoutes = Record<'ServiceDesk' | 'Counter' | 'Reports' | 'Settings', undefined>;

export type InnerRoutes = AccessRoutes &
  CatalogueRoutes &
  CounterRoutes &
  DeskRoutes &
  OrderRoutes &
  ReceiptRoutes &
  ReportRoutes &
  ScanRoutes &
  SettingsRoutes &
  StaffRoutes &
  SyncRoutes;

export type StackRoutes = InnerRoutes & { SignIn: undefined; Home: NavigatorScreenParams<TabRoutes> | undefined };

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

/** The screens of one area of the app, each with what a role needs to open it. */
export interface Area {
  screens: {
    [Name in keyof StackRoutes]?: {
      component: ComponentType<RouteProps<Name>>;
      needs: Ability | 'signed_out' | 'locked';
    };
  };
  tabs?: Partial<Record<keyof TabRoutes, ComponentType>>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
