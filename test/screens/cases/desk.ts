import { sampleCustomer, sampleDebt, sampleVehicle, sampleVisit } from '../../support/deskSamples';
import { sampleFleet } from '../../support/sampleFleet';
import { sampleShift } from '../../support/samples';
import type { ScreenCases } from '../ScreenCase';

export const desk: ScreenCases = {
  ServiceDesk(script) {
    sampleVisit(script, sampleVehicle(script), 8000, { complaint: 'Brakes squeal' });
    return { shows: 'Brakes squeal' };
  },
  Customers: script => ({ shows: sampleCustomer(script).name }),
  CustomerEdit: script => ({ params: { customerId: sampleCustomer(script).id }, shows: 'Edit customer' }),
  CustomerDetail(script) {
    const { sale } = sampleDebt(script, sampleShift(script), sampleVehicle(script), 4000);
    return { params: { customerId: sale.customerId }, shows: 'Invoiced' };
  },
  Statement: script => ({ params: { customerId: sampleFleet(script).customer.id }, shows: '$1,105.50' }),
  VehicleEdit: script => ({ params: { plate: sampleVehicle(script).plate }, shows: /^Already registered/ }),
  VehicleDetail(script) {
    const { sale } = sampleDebt(script, sampleShift(script), sampleVehicle(script, { colour: '' }), 4000);
    return { params: { vehicleId: sale.vehicleId }, shows: 'Invoiced' };
  },
  ServiceDue(script) {
    sampleVehicle(script, { nextService: { day: '2026-01-01' } });
    return { shows: 'Overdue' };
  },
  PlateScan: () => ({ shows: 'Hold the plate inside the frame' }),
};
