import { readFileSync } from 'node:fs';
import path from 'node:path';
import { newTestShop, withBackend } from '../../test/support/testBackend';
import { editMember, listStaff, removeMember } from '../staff/staff';
import { loadAccounts } from './loadAccounts';
import { readAccounts } from './readAccounts';

const read = (content: string | Buffer, encoding?: string) => readAccounts(Buffer.from(content), encoding);

describe('a file of accounts', () => {
  const csv = (mark: string, end = '\r\n') =>
    [
      ['Shop ID', 'authSubject', ' E-Mail ', 'Full name', 'ROLE', 'Notes'],
      ['12', '007', ' Rene@Example.test', '"Côté, René"', 'Service advisor', ''],
      Array(6).fill(''),
    ]
      .map(cells => cells.join(mark) + end)
      .join('');
  const RENE = [
    {
      row: 2,
      'shop id': '12',
      'account id': '007',
      'e-mail': 'rene@example.test',
      name: 'Côté, René',
      role: 'advisor',
    },
  ];

  test.each([
    ['commas', csv(',', '\n')],
    ['semicolons and a byte order mark', `\ufeff${csv(';')}`],
    ["Excel's separator line", `sep=;\r\n${csv(';')}`],
    ['old Mac line ends', csv(',', '\r')],
    ['tabs', csv('\t')],
  ])('is read with %s', async (_, content) => {
    expect(await read(content)).toMatchObject(RENE);
  });

  test('is read from a workbook', async () => {
    expect(await read(readFileSync(path.join(__dirname, '../../test/server/accounts.xlsx')))).toMatchObject(RENE);
  });

  test('in another encoding needs it named', async () => {
    const content = Buffer.from(csv(';').replace('Côté', 'O\x92Côté'), 'latin1');
    await expect(read(content)).rejects.toThrow('--encoding windows-1252');
    expect(await read(content, 'windows-1252')).toMatchObject([{ name: 'O’Côté, René' }]);
    expect(await read(Buffer.from(`\ufeff${csv('\t')}`, 'utf16le'), 'utf-16')).toMatchObject(RENE);
  });

  test.each([
    ['', 'This file is empty'],
    ['name,role', 'no "e-mail" heading'],
    [csv(',').replace('René"', 'René'), 'Row 2: a quotation mark'],
    [csv(',').replace('007', '1.23457E+15'), 'Row 2, account id: A spreadsheet has rounded'],
    [csv(',').replace('Service advisor', 'Mechanic'), 'Row 2, role: Use owner'],
    [csv(',').replace('@', ' at '), 'Row 2, e-mail'],
    [`${csv(',')}12,007,b@example.test,B,cashier`, 'Row 4, account id: Row 2 has it too'],
  ])('with a fault is refused with its cause (%#)', async (content, cause) => {
    await expect(read(content)).rejects.toThrow(cause);
  });
});

describe('loading accounts', () => {
  const backend = withBackend();
  const HEADER = 'account id,email,name,role,shop id,shop name,currency,time zone';
  const load = async (...rows: string[]) => loadAccounts(backend.db, await read([HEADER, ...rows].join('\n')));
  const account = (subject: string) =>
    backend.db.selectFrom('users').selectAll().where('auth_subject', '=', subject).executeTakeFirst();

  test("again undoes none of the owner's changes, and follows a new e-mail", async () => {
    const rows = [
      'a1,a1@x.test,Ann,cashier,a',
      'a2,a2@x.test,Bo,owner,a,Elm Motors,gbp,Europe/London',
      'a3,a3@x.test,Cy,owner,a',
    ];
    expect(await load(...rows)).toEqual({ shopsCreated: 1, added: 3, updated: 0, unchanged: 0 });
    const [ann, cy] = [(await account('a1'))!, (await account('a3'))!];
    await removeMember(backend.db, ann.shop_id, ann.id);
    await editMember(backend.db, cy.shop_id, cy.id, { role: 'cashier' });

    expect(await load(...rows.map(row => row.replace('a2@', 'bo@')))).toEqual({
      shopsCreated: 0,
      added: 0,
      updated: 1,
      unchanged: 2,
    });
    expect(await listStaff(backend.db, cy.shop_id)).toMatchObject([
      { email: 'bo@x.test' },
      { name: 'Cy', role: 'cashier' },
    ]);
  });

  test('links someone whom the owner had already added', async () => {
    const { shop, staff } = await newTestShop(backend);
    await load(`b1,${staff.cashier.email},P. Nair,owner,${shop.id}`);
    expect(await account('b1')).toMatchObject({ id: staff.cashier.id, role: 'cashier' });
  });

  test('loads nothing if any row cannot be, and names each', async () => {
    const { staff } = await newTestShop(backend);
    await expect(
      load(
        'c1,c1@x.test,Di,owner,c,Oak Motors,USD,UTC',
        `c2,${staff.owner.email},Ed,cashier,c`,
        'd1,d1@x.test,Flo,cashier,d',
        'e1,e1@x.test,Gus,owner,e,Ash Motors,Euro,UTC',
      ),
    ).rejects.toThrow(/Row 3: .* already has an account.\nRow 4: Shop d is new.*\nRow 5: "Euro" is not/);
    expect(await account('c1')).toBeUndefined();
  });
});
