// The fixtures were written from each product's list of columns, not taken from real exports.
import Papa from 'papaparse';
import { parseClientCsv } from '../../src/domain/clientCsv';
import { detectColumns } from '../../src/domain/clientImport/columns';
import { HEADER_ALIASES } from '../../src/domain/clientImport/headerAliases';
import { readClientFixture } from '../support/clientCsv';

const ANA = {
  name: 'Ana Ruiz',
  phone: '512-555-0101',
  email: 'ana@example.com',
  address: '412 Alder Ln, Austin, TX 78701',
  notes: 'Call first',
};
const BAKERY = {
  name: 'Harbor Street Bakery',
  phone: '(617) 555-0142',
  email: null,
  address: '18 Harbor St, Boston, MA 02110',
  notes: null,
};
const CABIN_ADDRESS = '9 Lake Rd, Burnet, TX 78611';
const UNIT_ADDRESS = '18 Harbor St, Unit 2, Boston, MA 02110';
const NO_DETAILS = { email: null, address: null, notes: null };

const EXPECTED_CLIENTS = {
  google: [
    {
      ...ANA,
      phone: '+1 512-555-0101',
      notes: `Dog in the yard\nCall first\n+1 512-555-0102\n+1 512-555-0103\nruiz@example.org\n${CABIN_ADDRESS}`,
    },
    BAKERY,
    { name: '山田太郎', phone: '09012345678', ...NO_DETAILS },
  ],
  'google-legacy': [
    { ...ANA, phone: '+1 512-555-0101' },
    { ...BAKERY, address: null },
  ],
  outlook: [
    { ...ANA, notes: 'Call first\nRuiz Realty\n512-555-0102\n512-555-0103\nruiz@example.org' },
    BAKERY,
  ],
  jobber: [
    { ...ANA, notes: `512-555-0102\n512-555-0103\nruiz@example.org\n${CABIN_ADDRESS}\nPO Box 7` },
    { ...BAKERY, address: UNIT_ADDRESS },
  ],
  'housecall-pro': [
    { ...ANA, phone: '5125550101', notes: `Call first\n5125550102\n${CABIN_ADDRESS}` },
    { ...BAKERY, phone: '6175550142', address: UNIT_ADDRESS },
  ],
  gorilladesk: [
    { ...ANA, notes: 'ruiz@example.org\nPO Box 7' },
    { ...BAKERY, address: '18 Harbor St' },
  ],
  quickbooks: [ANA, { ...BAKERY, address: UNIT_ADDRESS, notes: 'bakery at example.com' }],
  'home-made': [
    {
      name: 'Zoé Lefèvre',
      phone: '06 39 98 01 01',
      email: 'zoe@example.fr',
      address: '12, rue des Lilas, Lyon',
      notes: 'Code "B12"; chien',
    },
    { name: 'Éric Martin', phone: '+33 6 39 98 01 02', ...NO_DETAILS },
  ],
};

test.each(Object.entries(EXPECTED_CLIENTS))('parses the %s fixture', (name, expectedClients) => {
  expect(parseClientCsv(readClientFixture(name))).toEqual(expectedClients);
});

const VARIANTS: Record<string, (rows: string[][]) => string> = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: '\t' }),
  'CRLF line endings': (rows) => Papa.unparse(rows).replace(/\r?\n/g, '\r\n'),
  'CR line endings': (rows) => Papa.unparse(rows).replace(/\r?\n/g, '\r'),
  'mixed line endings': (rows) => Papa.unparse(rows).replace('\r\n', '\n'),
  'a byte order mark': (rows) => `\ufeff${Papa.unparse(rows, { quotes: true })}`,
  'upper-case headers': ([header, ...rows]) =>
    Papa.unparse([header.map((cell) => cell.toUpperCase()), ...rows]),
  'reversed columns': (rows) => Papa.unparse(rows.map((row) => [...row].reverse())),
  'title rows': (rows) =>
    `Customer\nCompany;Acme, Inc., 2027\n\n${Papa.unparse(rows, { delimiter: ';' })}`,
  'empty rows': (rows) => Papa.unparse(rows.flatMap((row) => [row, [], row.map(() => ' ')])),
  'a repeated header': (rows) => Papa.unparse([...rows, rows[0]]),
  'spaces inside quotes': (rows) => Papa.unparse(rows.map((row) => row.map((cell) => ` ${cell} `))),
  'spaces outside quotes': (rows) =>
    rows.map((row) => row.map((cell) => ` "${cell}" `).join(',')).join('\n'),
};

describe.each(['google', 'outlook', 'jobber', 'housecall-pro', 'gorilladesk'])('%s', (name) => {
  const rows = Papa.parse<string[]>(readClientFixture(name), { skipEmptyLines: true }).data;

  test.each(Object.entries(VARIANTS))('gives the same clients with %s', (_variant, buildText) => {
    expect(parseClientCsv(buildText(rows))).toEqual(EXPECTED_CLIENTS[name]);
  });
});

test.each(Object.entries(HEADER_ALIASES))('no alias of %s has another role', (role, aliases) => {
  const conflicts = aliases.split(',').filter((alias) => detectColumns([alias])[0].role !== role);

  expect(conflicts).toEqual([]);
});
