import { addOrderLines } from '@baytill/domain';
import type { ShopScript } from '../../../dev/seed/ShopScript';
import { sampleVehicle } from '../../support/deskSamples';
import { sampleInvoice, sampleJob } from '../../support/sampleJobs';
import { sampleLine, sampleShift } from '../../support/samples';
import type { ScreenCases } from '../ScreenCase';

function returningCar(script: ShopScript) {
  const vehicle = sampleVehicle(script, { odometer: 0 });
  const job = sampleJob(script, { vehicle, lines: [sampleLine(6450, { warranty: { months: 12 } })] });
  script.run(ctx => addOrderLines(ctx, job, [sampleLine(9000, { name: 'Rear shocks' })], 'declined'));
  sampleInvoice(script, sampleShift(script), job.order.id);
  return vehicle;
}

export const orders: ScreenCases = {
  CheckIn: script => ({ params: { vehicleId: returningCar(script).id }, shows: 'Under warranty' }),
  WorkOrder: script => {
    const job = sampleJob(script, { vehicle: returningCar(script), odometer: 0, lines: [sampleLine(1120)] });
    script.run(ctx => addOrderLines(ctx, job, [sampleLine(1700)], 'proposed'));
    return { params: { orderId: job.order.id }, shows: 'Rear shocks' };
  },
  PackageEdit: script => ({
    params: { packageId: script.add('ServicePackage', { name: 'Oil service', lines: [sampleLine(1120)] }).id },
    shows: 'Oil filter',
  }),
};
