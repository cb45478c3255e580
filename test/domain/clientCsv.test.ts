import fc from 'fast-check';
import Papa from 'papaparse';
import { clientFormSchema } from '../../src/domain/client';
import { parseClientCsv } from '../../src/domain/clientCsv';
import { CHUNK_LENGTH } from '../../src/domain/clientImport/records';
import { CLIENT_FIELDS } from '../../src/domain/clientImport/roles';
import { buildObject } from '../../src/domain/collections';

describe('names', () => {
  test.each([
    ['First Name,Middle Name,Last Name\nAna,M.,Ruiz', 'Ana M. Ruiz'],
    ['Customer,First Name\nAna Ruiz,Ana', 'Ana Ruiz'],
    ['Nombre,Apellidos\nAna,Ruiz Gil', 'Ana Ruiz Gil'],
    ['Họ,Tên\nNguyễn Văn,An', 'Nguyễn Văn An'],
    ['성,이름\n김,민준', '김민준'],
    ['Name,Company\n,Acme', 'Acme'],
    ['Name\n"Ana\nRuiz"', 'Ana Ruiz'],
    ['Name\nRuiz, Ana', 'Ruiz, Ana'],
    ['Service Name,Customer\nTermites,Ana Ruiz', 'Ana Ruiz'],
  ])('%j gives %s', (text, name) => {
    expect(parseClientCsv(text)).toMatchObject([{ name, notes: null }]);
  });
});

describe('addresses', () => {
  test('a plain city belongs to the service address', () => {
    const text = 'Name,Billing Address,Service Address,City\nAna,PO Box 7,12 Austin Rd,Austin';

    expect(parseClientCsv(text)).toMatchObject([
      { address: '12 Austin Rd, Austin', notes: 'PO Box 7' },
    ]);
  });

  test('Address 1 and Address 2 are lines of one address', () => {
    const [client] = parseClientCsv('Name,Address 2,Address 1\nAna,Apt 4,12 Elm St');

    expect(client.address).toBe('12 Elm St, Apt 4');
  });

  test('an address that is too long for the form moves to the notes', () => {
    const address = 'x'.repeat(501);

    expect(parseClientCsv(`Name,Address\nAna,${address}`)).toMatchObject([
      { address: null, notes: address },
    ]);
  });
});

describe('phones and emails', () => {
  test.each([
    ['0412345678', '0412345678', null],
    ['555-0100 / 555-0101', '555-0100', '555-0101'],
    ['555-0100, ext. 2', '555-0100, ext. 2', null],
    ['8.49123E+10', null, '8.49123E+10'],
  ])('phone cell %j', (cell, phone, notes) => {
    expect(parseClientCsv(`Name,Phone\nAna,"${cell}"`)).toMatchObject([{ phone, notes }]);
  });

  test.each([
    ['ana@example', null, 'ana@example'],
    ['ana@example,com', null, 'ana@example,com'],
    ['none; ana@example.com', 'ana@example.com', 'none'],
    ['ana@example.com ruiz@example.org', 'ana@example.com', 'ruiz@example.org'],
  ])('email cell %j', (cell, email, notes) => {
    expect(parseClientCsv(`Name,Email\nAna,"${cell}"`)).toMatchObject([{ email, notes }]);
  });
});

test('a letterhead is not taken for the header', () => {
  const text = 'Company:,Acme,Phone:,555-0100,Email:,office@example.com\nName,Phone\nAna,555-0101';

  expect(parseClientCsv(text)).toMatchObject([{ name: 'Ana', phone: '555-0101' }]);
});

test('quoted line breaks survive the boundaries between chunks', () => {
  const notes = 'A "quoted" line, and more\n'.repeat(40).trim();
  const rowCount = Math.ceil((3 * CHUNK_LENGTH) / notes.length);
  const rows = Array.from({ length: rowCount }, (_, index) => ({ name: `Client ${index}`, notes }));

  expect(parseClientCsv(Papa.unparse(rows))).toMatchObject(rows);
});

test('the client form saves every parsed client unchanged', () => {
  const header = ['First Name', 'Company', 'Phone', 'Mobile', 'Email', 'Street', 'City', 'Notes'];
  const unit = fc.constantFrom(...'a0 \n\t,;"\'=@', ' ::: ', 'a@b.co', 'x'.repeat(300));
  const row = fc.tuple(...header.map(() => fc.string({ unit, maxLength: 6 })));

  fc.assert(
    fc.property(row, (cells) => {
      const [client] = parseClientCsv(Papa.unparse([header, cells, ['Ana']]));
      const formValues = buildObject(CLIENT_FIELDS, (field) => client[field] ?? '');
      expect(clientFormSchema.parse(formValues)).toEqual(client);
      expect([client.name, client.phone, client.email, client.address].join()).not.toContain('\n');
    }),
  );
});

test.each([
  ['a customer number column', 'Customer #,Customer,Phone\n1001,Ana Ruiz,555-0101'],
  ['a full name beside a first name', 'Name,First Name\nAna Ruiz,Ana'],
  [
    'one phone in two formats',
    'Name,Phone,Email,Address,Notes\nAna Ruiz,555-010-0142\nAna Ruiz,5550100142',
  ],
])('a file with %s gives one client named Ana Ruiz', (_description, text) => {
  expect(parseClientCsv(text)).toMatchObject([{ name: 'Ana Ruiz' }]);
});
