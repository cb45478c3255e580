import { planImport } from '../../src/domain/clientImport/plan';
import { readClientTable } from '../../src/domain/clientImport/table';
import { runWithoutPausing } from '../../src/domain/clientImport/pausable';

const ANA = {
  name: 'Ana Ruiz',
  phone: '(512) 555-0101',
  email: 'ana@example.com',
  address: '412 Alder Ln., Austin',
};

function planRows(lines: string[], existingContacts = []) {
  const table = runWithoutPausing(
    readClientTable(['Name,Phone,Email,Address', ...lines].join('\n')),
  );
  return runWithoutPausing(planImport(table, existingContacts, {}));
}

test.each([
  ['the phone in another format', 'ANA  RUÍZ,+1 512 555 0101', 'duplicate'],
  ['the email and a new phone', 'Ana Ruiz,555-0199,ANA@example.com', 'duplicate'],
  ['only the address', 'Ana Ruiz,,,412 Alder Ln Austin', 'duplicate'],
  ['the address and another phone', 'Ana Ruiz,555-0199,,412 Alder Ln Austin', 'new'],
  ['only the name', 'Ana Ruiz', 'new'],
  ['the phone and another name', 'Luis Ruiz,(512) 555-0101', 'new'],
])('compares with an existing client a row that has %s', (_description, line, status) => {
  expect(planRows([line], [ANA])).toMatchObject([{ status }]);
});

test.each([
  ['different phones', ['Ana Ruiz,555-0101', 'Ana Ruiz,555-0102']],
  ['different addresses', ['Ana Ruiz,,,1 Elm St', 'Ana Ruiz,,,2 Oak St']],
  ['no details', ['Ana Ruiz', 'Ana Ruiz']],
])('two rows with one name and %s stay two clients', (_description, lines) => {
  expect(planRows(lines)).toMatchObject([{ status: 'new' }, { status: 'new' }]);
});

test('a later row of the same client adds its details to the first', () => {
  const plan = planRows(['Ana,555-0101,,1 Elm St', 'Bo', 'Ana,555-0101,ana@example.com,2 Oak St']);

  expect(plan).toMatchObject([
    { client: { email: 'ana@example.com', address: '1 Elm St', notes: '2 Oak St' } },
    { client: { name: 'Bo' } },
    { rowNumber: 4, status: 'duplicate', reason: 'earlierRow', firstRowNumber: 2 },
  ]);
});

test.each([
  ['faulty', 'missingName', ',555-0101'],
  ['faulty', 'nameTooLong', 'x'.repeat(501)],
  ['faulty', 'notesTooLong', `Ana,,,${'x'.repeat(20_001)}`],
  ['faulty', 'extraCells', 'Ruiz, Ana,555-0101,ana@example.com,1 Elm St'],
  ['faulty', 'totalRow', 'Total'],
  ['new', 'malformedEmail', 'Ana,,ana.example.com'],
  ['new', 'roundedPhone', 'Ana,8.49123E+10'],
])('reports a %s row with the reason %s', (status, reason, line) => {
  expect(planRows([line])).toMatchObject([{ rowNumber: 2, status, reason }]);
});

test('row numbers count empty rows but not quoted line breaks', () => {
  const plan = planRows(['Ana,,,"1 Elm St\nAustin"', '', 'Bo']);

  expect(plan.map((row) => row.rowNumber)).toEqual([2, 4]);
});

test('a file without a header keeps every row, even one with a cell that reads Mobile', () => {
  const table = runWithoutPausing(readClientTable('Ana;555-0101;Home\nBo;555-0102;Mobile'));

  expect(table.headerRowNumber).toBeNull();
  expect(table.rows.map((row) => row.cells[0])).toEqual(['Ana', 'Bo']);
});

test('a row with a phone matches an existing client that has only its name and address', () => {
  const existingClient = { ...ANA, phone: null, email: null };

  expect(planRows(['Ana Ruiz,555-0199,,412 Alder Ln Austin'], [existingClient])).toMatchObject([
    { status: 'duplicate' },
  ]);
});
