import type { Area } from '../../types/routes';
import { access } from './access';
import { catalogue } from './catalogue';
import { counter } from './counter';
import { desk } from './desk';
import { orders } from './orders';
import { receipts } from './receipts';
import { reports } from './reports';
import { scan } from './scan';
import { settings } from './settings';
import { staff } from './staff';
import { sync } from './sync';

const AREAS = [access, catalogue, counter, desk, orders, receipts, reports, scan, settings, staff, sync];

export const SCREENS: Area['screens'] = Object.assign({}, ...AREAS.map(area => area.screens));
export const TABS: NonNullable<Area['tabs']> = Object.assign({}, ...AREAS.map(area => area.tabs));
