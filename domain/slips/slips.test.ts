import { sampleLine, sampleScript } from '../../test/support/samples';
import { estimateSlip, jobCardSlip, paperLines, printerForm, slipAsText } from '.';

const { shop } = sampleScript();

describe('a work order on paper', () => {
  const job = {
    order: {
      prefix: 'K7Q',
      number: 7,
      createdAt: '2026-03-02T09:00:00.000Z',
      complaint: 'Brakes squeal',
      odometerIn: 84_210,
      customerNote: 'Tyres are low',
      staffNote: 'Slow to pay',
    },
    vehicle: { plate: 'ab12 cd' },
    lines: [
      sampleLine(6000, { name: 'Pads', state: 'approved', warranty: { months: 12 } }),
      sampleLine(9000, { name: 'Discs', state: 'proposed' }),
      sampleLine(1500, { name: 'Wipers', state: 'declined' }),
      sampleLine(2000, { name: 'Sensor', state: 'approved', free: { reason: 'warranty', orderNumber: 'K7Q-2' } }),
    ],
  };

  test('an estimate prices all but what is declined or free', () => {
    expect(slipAsText(estimateSlip(shop, job)).split(/\n */)).toEqual(
      expect.arrayContaining([
        'Estimate K7Q-7',
        'Vehicle: AB12 CD',
        'Warranty for 12 months',
        'Sensor: $0.00',
        'Warranty on K7Q-2',
        'Total: $150.00',
        'Without proposed work: $60.00',
        'Wipers',
      ]),
    );
  });

  test('a job card lists approved work to tick off, with no prices', () => {
    const card = slipAsText(jobCardSlip(shop, job));
    expect(card.match(/\[ \] \w+/g)).toEqual(['[ ] Pads', '[ ] Sensor']);
    expect(card).not.toContain('$');
  });

  test.each([estimateSlip, jobCardSlip])('%p leaves out the note for staff', layOut => {
    expect(slipAsText(layOut(shop, job))).toContain('Tyres are low');
    expect(slipAsText(layOut(shop, job))).not.toContain('Slow to pay');
  });
});

test('long labels wrap beside their value, and long values go below their label', () => {
  const lines = (label, value) => paperLines([{ kind: 'row', label, value, look: 'plain' }], 20).map(line => line.text);
  expect(lines('Front brake pad set 0123456789ABCDEF', '$64.50')).toEqual([
    'Front brake   $64.50',
    'pad set',
    '0123456789ABC',
    'DEF',
  ]);
  expect(lines('Customer', 'Northside Cabs and Couriers')).toEqual([
    'Customer',
    '  Northside Cabs and',
    '            Couriers',
  ]);
});

test.each([
  [' 127.000.000.001 ', '127.0.0.1'],
  ['127,0,0,1', '127.0.0.1'],
  ['localhost', 'localhost'],
  ['127.0.0.1:9100', 'Put the number after the colon'],
  ['127.0.0.300', "Enter the printer's IP address"],
  ['http://localhost', "Enter the printer's IP address"],
  ['', "Enter the printer's IP address"],
])('a printer address typed as "%s" gives %s', (typed, outcome) => {
  const { data, error } = printerForm.shape.host.safeParse(typed);
  expect(data ?? error.issues[0].message).toContain(outcome);
});
