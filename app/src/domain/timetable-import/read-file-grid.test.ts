import { strToU8, zipSync } from 'fflate';

import { MAX_TIMETABLE_BYTES } from './import-types';
import { parseTimeCell } from './parse-time-cell';
import { readFileGrid } from './read-file-grid';
import { readTextGrid } from './read-text-grid';

function createWorkbook(rowsXml: string) {
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relationships}"><sheets><sheet name="A" sheetId="1" r:id="r1"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="r1" Type="${relationships}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`),
  });
}

it('reads a workbook’s fraction of a day as a time', async () => {
  expect(await readFileGrid(createWorkbook('<row r="1"><c r="A1"><v>0.25</v></c></row>'))).toEqual([
    ['06:00'],
  ]);
});

it.each([
  ['pdf', () => strToU8('%PDF-1.7')],
  ['picture', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['unsupportedFormat', () => zipSync({ 'word/document.xml': strToU8('<document/>') })],
  ['tooLarge', () => new Uint8Array(MAX_TIMETABLE_BYTES + 1)],
])('refuses a file with the code %s', async (code, createBytes) => {
  await expect(readFileGrid(createBytes())).rejects.toMatchObject({ code });
});

it('splits pasted text at spaces, except before AM and PM', () => {
  expect(readTextGrid('1 Mon  5:06 AM 1:11 p.m.')).toEqual([['1', 'Mon', '5:06 AM', '1:11 p.m.']]);
});

it.each([
  ['17h05', [1025]],
  ['٥:٠٥ م', [1025]],
  ['5:05:30 PM', [1025.5]],
  ['17.3', [1050]],
  ['0,71875', [1035]],
  ['2027-02-08 17:05', [1025]],
  ['2027', []],
])('reads the cell %s as the minutes %j', (cell, expected) => {
  expect(parseTimeCell(cell)).toEqual(expected);
});
