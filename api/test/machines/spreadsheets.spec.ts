import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { encode } from 'iconv-lite';
import { ok, refusal, signUpOwner, useServer } from '../support';
import { addMachine, allPages } from './fixtures';
import { workbook } from './workbook';

const server = useServer();

let owner;
beforeEach(async () => {
  owner = await signUpOwner(server);
});
const upload = (file, query = {}, account = owner) =>
  account
    .post(`${account.yard}/machines/import`)
    .query(query)
    .attach('file', Buffer.from(file), 'fleet');
const preview = (file) => ok(upload(file, { preview: true }));
const withoutIds = (machines) => machines.map(({ id, businessId, ...rest }) => rest);
const fleetOf = async (account = owner) =>
  withoutIds(await allPages(account, `${account.yard}/machines`, { status: 'all', limit: 100 }));

const PLAIN = `Name,Category,Make,Year,Serial,Hour meter,Location,Daily rate,Deposit,Listed
Pelle à chenilles,excavator,Mécalac,2018,000912,3120.5,"Dépôt, quai 4",1180.50,2500.00,yes
Boom lift,other,JLG,,,,,75.00,0,no
`;
const EUROPEAN = `Parc 2027;;;;;;;;;;\r
;;;;;;;;;;\r
Valeur;MACHINE;Catégorie;Marque;Année;N° de série;Heures;Lieu;Rate per day (USD);Caution;Listed\r
84.000;Pelle à chenilles ;Pelles;Mécalac;2018;="000912";3.120,5 h;Dépôt, quai 4;1.180,50;2.500;VRAI\r
;;;;;;;;;;\r
9.000;Boom lift;Nacelle;JLG;-;;n/a;;75;0;non\r
93.000;Total;;;;;;;;;\r
`;

describe('reading a file', () => {
  it('reads a plain file', async () => {
    expect(await preview(PLAIN)).toMatchObject({
      saved: false,
      problems: [],
      machines: [
        {
          name: 'Pelle à chenilles',
          serial: '000912',
          hourMeter: 3120.5,
          dailyRate: 118050,
          listed: true,
        },
        { name: 'Boom lift', year: null, meterReadOn: null, dailyRate: 7500, listed: false },
      ],
    });
    expect(await fleetOf()).toEqual([]);
  });

  let plain;
  const total = (text) => text.replace('93.000;Total', 'Total;');
  it.each([
    ['semicolons and decimal commas', `\uFEFF${total(EUROPEAN)}`],
    ['a total that is not in the first column', EUROPEAN],
    ['Windows-1252', encode(EUROPEAN, 'windows-1252')],
    ['UTF-16 with tabs', encode(EUROPEAN.replaceAll(';', '\t'), 'utf-16')],
    ['big-endian UTF-16', encode(`\uFEFF${PLAIN}`, 'utf-16be')],
    ["Excel's separator line", `sep=;\r\n${EUROPEAN}`],
    ['scientific notation and a ruled line', `${PLAIN.replace('3120.5', '3.1205E+03')}-----\n`],
    ['a note in an ignored column', `${EUROPEAN}see invoices;;;;;;;;;;`],
    ['no-break spaces', PLAIN.replaceAll(' ', '\u00a0')],
    ['old Mac line ends', PLAIN.replaceAll('\n', '\r')],
    [
      'a workbook with a cover sheet',
      workbook({
        Cover: [['Our fleet']],
        Fleet: [
          [
            'Title',
            'Category',
            'Brand',
            'Year',
            'S/N',
            'Hours',
            'Site',
            'Day rate',
            'Deposit',
            'Listed',
          ],
          [
            'Pelle à chenilles',
            'Excavator',
            'Mécalac',
            2018,
            '000912',
            3120.5,
            'Dépôt, quai 4',
            1180.5000000000002,
            2500,
            true,
          ],
          ['Boom lift', '', 'JLG', '', '', '', '', '$75', 0, false],
        ],
      }),
    ],
  ])('gives the same fleet from %s', async (_, file) => {
    const { machines, problems, columns } = await preview(file);
    expect(problems).toEqual([]);
    plain ??= await preview(PLAIN);
    // The French sheets name categories in their own words, which are kept as types.
    const types = columns.some(({ heading }) => heading === 'Catégorie')
      ? ['Pelles', 'Nacelle']
      : ['', ''];
    expect(withoutIds(machines)).toEqual(
      withoutIds(plain.machines).map((machine, at) => ({ ...machine, typeName: types[at] })),
    );
  });

  it.each([
    ['windows-1252', 'Pelle à chenilles de Besançon'],
    ['utf-8', 'The digger at the yard in Sète'],
    ['windows-1251', 'Экскаватор гусеничный'],
    ['windows-1250', 'Koparka gąsienicowa, Łódź'],
    ['shiftjis', '油圧ショベルの北ヤード'],
  ])('reads %s', async (encoding, name) => {
    expect((await preview(encode(`Name;Make\n${name};\n`, encoding))).machines).toMatchObject([
      { name },
    ]);
  });

  it('shows how each column was read, and takes no other price for the daily rate', async () => {
    const { columns, machines } = await preview(
      'Unit #,Price,Purchase price,Rate (weekly),Rate/hr,Deposit %,Meter (hrs),Description\n7,1,2,3,4,5,6,Roller',
    );
    expect(columns.map(({ field }) => field)).toEqual([
      'unitNumber',
      null,
      'purchasePrice',
      'weeklyRate',
      null,
      null,
      'hourMeter',
      'name',
    ]);
    expect(machines).toMatchObject([{ name: 'Roller', category: 'other', dailyRate: 0 }]);
  });

  it("takes no other currency's prices for the business's own", async () => {
    const { problems } = await preview('Name;Rate (EUR);Deposit\nA;1;150 kr\nB;1;9 GBP\nC;1;9 USD');
    expect(problems.map(({ row, message }) => `${row} ${message.split(',')[0]}`)).toEqual([
      '1 Daily rate "Rate (EUR)": This business keeps its prices in USD',
      '2 Deposit "150 kr": This business keeps its prices in USD',
      '3 Deposit "9 GBP": This business keeps its prices in USD',
    ]);
    expect(await preview('Name;Rate (all in)\nA;150')).toMatchObject({
      machines: [{ dailyRate: 15000 }],
      problems: [],
    });
    owner = await signUpOwner(server, { currency: 'SEK' });
    expect((await preview('Name;Rate (SEK)\nA;1 250,50 kr')).machines).toMatchObject([
      { dailyRate: 125050 },
    ]);
  });

  it("takes a workbook's failed formula for a problem, not for an empty cell", async () => {
    const file = workbook({
      Fleet: [
        ['Name', 'Deposit'],
        ['Roller', '#N/A'],
      ],
    });
    expect((await preview(file)).problems).toEqual([
      { row: 2, message: 'Deposit "#N/A": Enter a number.' },
    ]);
  });

  it('reads a workbook as it is shown, and says what is hidden', async () => {
    const file = readFileSync(join(__dirname, 'saved-by-libreoffice.xlsx'));
    const digger = { category: 'excavator', dailyRate: 125000, deposit: 0 };
    expect(await preview(file)).toMatchObject({
      machines: [
        { ...digger, name: 'Digger 1', serial: '06791', meterReadOn: '2027-02-03' },
        { ...digger, name: 'Digger 2', serial: '00042' },
        { name: 'Pump & hose', serial: '123456789012', dailyRate: 16667 },
      ],
      problems: [],
      warnings: [
        { row: 2, message: 'The sheet "Old" is hidden, so it is left out.' },
        { row: 2, message: 'Column E is hidden, so it is left out.' },
        { row: 5, message: 'Rows 5 to 6 are hidden, so they are left out.' },
      ],
    });
  });

  it('takes no amount from a cell that shows something else', async () => {
    const text = (words) => `<c t="inlineStr"><is><t>${words}</t></is></c>`;
    const rows = [
      text('Deposit'),
      '<c s="1"><v>0.1</v></c>',
      '<c s="2"><v>90</v></c>',
      '<c><f>C4*2</f><v/></c>',
      '<c s="3"><v>0</v></c><c><f>C4*2</f></c><c r="XFD5"><v>1</v></c>',
    ].map((cells, at) => `<row>${text(at ? 'Roller' : 'Name')}${cells}</row>`);
    const formats = ['0%', '#,##0.00 [$€-407]', '$* #,##0.00;$* (#,##0.00);$* "-"??'];
    const { problems, machines } = await preview(workbook({ Fleet: rows.join('') }, formats));
    expect(problems.map(({ row, message }) => `${row} ${message.slice(0, 41)}`)).toEqual([
      '2 Deposit "10%": Enter a number.',
      '3 Deposit "90,00 €": This business keeps it',
      '4 A formula in this row has no saved result',
    ]);
    expect(machines).toMatchObject([{ deposit: 0 }]);
  });

  it('names each problem by row, and saves nothing', async () => {
    const rows = [
      'Good;;10;',
      '',
      ';;10;',
      'A;;1.250;',
      'B;;;yes',
      'C;;€ 10;',
      'D;-5;10;maybe',
      'E;;#REF!;',
      'F;;10;no;extra',
    ];
    const { problems, saved } = await ok(upload(['Name;Hours;Rate;Listed', ...rows].join('\n')));
    expect(problems.map(({ row, message }) => `${row} ${message.slice(0, 45)}`)).toEqual([
      '4 Name: Enter a name for the machine.',
      '5 Daily rate: "1.250" could mean two things. Wr',
      '6 Daily rate: A listed machine needs a daily ra',
      '7 Daily rate "€ 10": This business keeps its pr',
      '8 Hour meter "-5": Enter zero or more.',
      '8 Listed "maybe": Write yes or no.',
      '9 Daily rate "#REF!": Enter a number.',
      '10 This row has more cells than there are headin',
    ]);
    expect([saved, await fleetOf()]).toEqual([false, []]);
  });

  it('reads every row of a file of many chunks', async () => {
    const rows = Array.from(
      { length: 2500 },
      (_, at) => `"Row\r\n${at}","${'é'.repeat(at % 200)}"\r\n`,
    );
    const { machines } = await preview(`Name,Location\r\n${rows.join('')}`);
    expect(machines.map(({ name }) => name)).toEqual(rows.map((_, at) => `Row\r\n${at}`));
  });

  it.each([
    ['an empty file', ''],
    ['no name column', 'Colour,Weight\nred,3'],
    ['an open quote', 'Name,Make\n"Roller,Bomag\nPump,Honda\n'],
    ['a picture', Buffer.from('89504e470d0a1a0a0000000d49484452000000010000', 'hex')],
    ['half a workbook', workbook({ Fleet: [['Name'], ['Roller']] }).subarray(0, 300)],
  ])('refuses %s', async (_, file) => {
    expect(await refusal(upload(file))).toEqual([400, 'invalid']);
  });

  it.each([
    ['20,000 rows', `Name\n${'A\n'.repeat(20_001)}`],
    ['10 MB', 'x'.repeat(10 * 1024 * 1024 + 1)],
    ['1,000,000 cells', workbook({ Fleet: '<row><c r="SF1"><v>1</v></c></row>'.repeat(2001) })],
    ['1,000,000 cells', `Name\n${`${','.repeat(499)}A\n`.repeat(2001)}`],
  ])('names the limit of %s', async (limit, file) => {
    const { status, body } = await upload(file);
    expect([status, body.message]).toEqual([413, expect.stringContaining(limit)]);
  });

  it('answers a damaged file with a result or a refusal', async () => {
    const damage = fc.array(
      fc.tuple(fc.nat(PLAIN.length), fc.constantFrom(0, 10, 13, 34, 44, 45, 59, 200, 255)),
    );
    await fc.assert(
      fc.asyncProperty(damage, async (changes) => {
        const file = Buffer.from(PLAIN);
        for (const [at, byte] of changes) file[at] = byte;
        expect([200, 201, 400]).toContain((await upload(file)).status);
      }),
      { seed: 3, numRuns: 25 },
    );
  });
});

describe("a yard's own sheet", () => {
  const read = (...rows) => preview(rows.join('\n'));

  it('gives unit numbers, types and all three rates', async () => {
    const { machines } = await read(
      'Fleet #,Description,Class,Day,Week,Month',
      '0207,Tracked loader,Skid Steer,$260,$780,"$2,340"',
      '0208,19 ft scissor,Aerial lift,$120,0,-',
    );
    expect(machines).toMatchObject([
      {
        unitNumber: '0207',
        name: 'Tracked loader',
        typeName: 'Skid Steer',
        category: 'loader',
        dailyRate: 26000,
        weeklyRate: 78000,
        monthlyRate: 234000,
      },
      { typeName: 'Aerial lift', category: 'other', weeklyRate: null, monthlyRate: null },
    ]);
  });

  it.each([
    'Unit',
    'Unit No.',
    'Asset Tag',
    'ASSET',
    'Fleet ID',
    'Equip. #',
    'Eq no',
    'Equipment number',
  ])('takes "%s" for the unit number, and makes a name', async (heading) => {
    const { machines } = await read(`${heading},Type,Make,Model`, 'R-4,Roller,Bomag,BW120');
    expect(machines).toMatchObject([{ unitNumber: 'R-4', name: 'Roller Bomag BW120' }]);
  });

  it('tells the machine from its holder, and a name from a number', async () => {
    expect((await read('Name,Item Name', 'Night shift,Pump 2')).machines).toMatchObject([
      { name: 'Pump 2' },
    ]);
    expect((await read('Unit,Make', 'Pump 2,Honda')).machines).toMatchObject([
      { name: 'Pump 2', unitNumber: '' },
    ]);
  });

  it('leaves out and names sections and totals, and nothing else', async () => {
    const { machines, warnings } = await read(
      'Name,Make,Day',
      'COMPACTION',
      'Roller,Bomag,90',
      'Pallet forks',
      'Total station,Leica,70',
      'Wheel loaders',
      'Loader 1,Volvo,300',
      'Total units: 4',
    );
    expect(machines.map(({ name }) => name)).toEqual([
      'Roller',
      'Pallet forks',
      'Total station',
      'Loader 1',
    ]);
    expect(warnings).toEqual([
      { row: 2, message: '"COMPACTION" heads a section, so it is left out.' },
      { row: 6, message: '"Wheel loaders" heads a section, so it is left out.' },
      { row: 8, message: '"Total units: 4" is a row of totals, so it is left out.' },
    ]);
  });

  it("rounds a tracker's hours to the meter's tenths", async () => {
    const { machines } = await read(
      'Name,Hours',
      'A,1937.23',
      'B,230:30',
      'C,1937.256',
      'D,"1,250"',
    );
    expect(machines.map(({ hourMeter }) => hourMeter)).toEqual([1937.2, 230.5, 1937.3, 1250]);
  });

  it('reads dates in the order that the file shows, and guesses none', async () => {
    const days = async (...dates) => {
      const { machines, warnings } = await read(
        'Name;Date purchased',
        ...dates.map((date) => `A;${date}`),
      );
      return [warnings.length, ...machines.map(({ purchasedOn }) => purchasedOn)];
    };
    expect(await days('4/5/2020', '3-Mar-98')).toEqual([1, null, '1998-03-03']);
    expect(await days('4/5/2020', '12/25/21')).toEqual([0, '2020-04-05', '2021-12-25']);
    expect(await days('4/5/2020', '25/12/21')).toEqual([0, '2020-05-04', '2021-12-25']);
  });

  it('refuses one unit number on two rows', async () => {
    expect((await read('Name,Unit #', 'A,EX-14', 'B,ex 14')).problems).toEqual([
      { row: 3, message: 'Unit number "ex 14": Row 2 has this unit number too.' },
    ]);
  });

  it('reads columns as the person chooses, also under headings that it does not know', async () => {
    const choosing = (file, columns) => upload(file, { preview: true, columns });
    expect(
      await ok(choosing('Name,Price,Rate,Site\nPump,40,ask,North', '1:dailyRate,3:')),
    ).toMatchObject({
      machines: [{ dailyRate: 4000, locationText: '' }],
      columns: [{ field: 'name' }, { field: 'dailyRate' }, { field: null }, { field: null }],
    });
    expect(
      (await ok(choosing('Our gear\nWhat;Ours\nPump;7', '0:name,1:unitNumber'))).machines,
    ).toMatchObject([{ name: 'Pump', unitNumber: '7' }]);
    expect(await refusal(choosing(PLAIN, '0:constructor'))).toEqual([400, 'invalid']);
  });
});

describe('importing again', () => {
  it('knows a machine by its unit number, whatever shares its name', async () => {
    await ok(upload('Name,Asset Tag\nPump,P-1\nPump,P-2'));
    await ok(upload('Name,Asset Tag\nPump,P-3\nBig pump,p2'));
    expect((await fleetOf()).map(({ unitNumber }) => unitNumber)).toEqual(['P-3', 'P-2', 'P-1']);
  });

  it('doubles none that was renamed, or given its serial on either side', async () => {
    const { machines } = await ok(upload('Name,Make\nPump,Honda\nRoller,Bomag\nSaw,Stihl'));
    await ok(owner.patch(`/machines/${machines[0].id}`, { name: 'Trash pump' }));
    await ok(owner.patch(`/machines/${machines[1].id}`, { serial: 'R55' }));
    const { counts } = await preview('Name,Make,Serial\nPump,Honda,\nRoller,Bomag,\nSaw,Stihl,S9');
    expect(counts).toMatchObject({ machines: 0, skipped: 3 });
  });

  it('shows what differs, and applies it only when asked', async () => {
    await ok(upload('Unit #,Name,Day,Hours,Site\n1,Pump,40,100,North\n2,Roller,90,500,North'));
    const file = 'Unit #,Type,Day,Hours,Site\n1,,45,120,\n2,,90,480,\n3,Saw,20,,';
    const differences = [
      {
        row: 2,
        message:
          '"Unit 1 · Pump": Hour meter from 100 h to 120 h; Daily rate from $40.00 to $45.00.',
      },
    ];
    expect(await ok(upload(file))).toMatchObject({
      differences,
      counts: { machines: 1, skipped: 2 },
    });
    expect((await fleetOf()).at(-1)).toMatchObject({ dailyRate: 4000, hourMeter: 100 });

    expect(await ok(upload(file, { update: true }))).toMatchObject({ saved: true, differences });
    expect(await fleetOf()).toMatchObject([
      { name: 'Saw' },
      { name: 'Roller', hourMeter: 500 },
      { name: 'Pump', dailyRate: 4500, hourMeter: 120, locationText: 'North' },
    ]);
  });

  it('applies nothing if one difference cannot be', async () => {
    await ok(upload('Unit #,Name,Day,Listed\n1,Pump,40,no\n2,Roller,90,yes'));
    const before = await fleetOf();
    expect(await ok(upload('Unit #,Day\n1,45\n2,0\n3,20', { update: true }))).toMatchObject({
      saved: false,
      problems: [{ row: 3, message: 'A listed machine needs a daily rate above zero.' }],
    });
    expect(await fleetOf()).toEqual(before);
  });

  it('adds only what is new, also at the same moment and after a rename', async () => {
    const file = `${PLAIN}Boom lift,other,JLG,,,,,75.00,0,no\n`;
    const results = await Promise.all([ok(upload(file)), ok(upload(file))]);
    expect(results.map(({ counts }) => counts.machines).sort()).toEqual([0, 3]);
    const [digger] = results.flatMap(({ machines }) => machines);
    await ok(owner.patch(`/machines/${digger.id}`, { name: 'No. 4' }));

    const { machines, skipped, warnings } = await ok(
      upload(`${file}Pump,other,Honda,,000912,,,,,\n`),
    );
    expect(machines).toMatchObject([{ name: 'Pump' }]);
    expect(skipped[0]).toEqual({ row: 2, message: 'Already in the fleet as "No. 4".' });
    expect(warnings).toEqual([{ row: 5, message: '"No. 4" has the same serial number.' }]);
    expect(await fleetOf()).toHaveLength(4);
  });
});

describe('export', () => {
  it.each(['USD', 'JPY', 'KWD'])('imports back unchanged in %s', async (currency) => {
    const [from, to] = [
      await signUpOwner(server, { currency }),
      await signUpOwner(server, { currency }),
    ];
    const pin = { latitude: -33.868, longitude: 151.209 };
    await addMachine(from, {
      name: '=1+1',
      make: "'=x",
      model: '-',
      serial: '007',
      dailyRate: 1250,
      listed: true,
      pin,
      unitNumber: '0014',
      typeName: 'Truck crane',
      weeklyRate: 4000,
      monthlyRate: 12000,
      description: '+ two buckets',
      notes: 'n'.repeat(4000),
      purchasedOn: '2020-04-05',
      purchasePrice: 4_200_000,
    });
    await addMachine(from, {
      name: 'Total',
      locationText: 'A, "B";\nC',
      hourMeter: 0,
      readOn: '2026-02-03',
      year: 1999,
    });
    const old = await addMachine(from, { name: '@Łyżka 🚜', serial: '007', deposit: 10 ** 12 });
    await ok(from.post(`/machines/${old.id}/archive`));

    const { text } = await from.get(`${from.yard}/machines.csv`);
    expect(text).toContain(`"'=1+1"`);
    await ok(upload(text, {}, to));
    expect(await fleetOf(to)).toEqual(await fleetOf(from));
    expect((await ok(upload(text, {}, from))).counts).toMatchObject({ machines: 0, skipped: 3 });
  });

  it('holds every machine of a large fleet', async () => {
    await ok(upload(`Name\n${Array.from({ length: 1001 }, (_, at) => `Pump ${at}`).join('\n')}`));
    const lines = (await owner.get(`${owner.yard}/machines.csv`)).text.trim().split('\r\n');
    expect(lines.slice(1).map((line) => line.split(',')[0])).toEqual(
      Array.from({ length: 1001 }, (_, at) => `Pump ${at}`),
    );
  });

  it('offers a template whose every column the import knows', async () => {
    const { columns } = await preview(
      (await owner.get(`${owner.yard}/machines-template.csv`)).text,
    );
    expect(columns.filter(({ field }) => field)).toHaveLength(19);
  });

  it("labels the business's own machines only", async () => {
    const machine = await addMachine(owner);
    const theirs = await addMachine(await signUpOwner(server));
    const labels = `${owner.yard}/machine-labels`;
    expect((await ok(owner.get(labels))).items).toMatchObject([
      { url: `${server.url}/machines/${machine.id}`, qr: expect.stringMatching(/^<svg/) },
    ]);
    expect(await refusal(owner.get(labels).query({ machineId: theirs.id }))).toEqual([
      404,
      'not_found',
    ]);
  });
});
