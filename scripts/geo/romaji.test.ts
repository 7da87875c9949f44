import { expect, it } from 'vitest';
import { municipalityRomaji, townRomaji } from './romaji';

it.each([
  ['NERIMA KU', 'Nerima-ku'],
  ['KATTA GUN ZAO MACHI', 'Katta-gun Zao-machi'],
  ['', null],
])('writes the municipality "%s" as %s', (source, expected) => {
  expect(municipalityRomaji(source)).toBe(expected);
});

it.each([
  ['豊玉北', 'TOYOTAMAKITA 6', 'Toyotamakita'],
  ['北一条西', 'KITA1-JONISHI 1', 'Kita 1-jo Nishi'],
  ['平塩', 'TAIRA SHIO', 'Taira Shio'],
  ['長者町', 'CHOJAMACHI', 'Chojamachi'],
  ['長良葵町', 'NAGARA AOICHO 2', 'Nagara Aoicho'],
  ['平良', 'HIRARA IKEMA', 'Hirara'],
  ['今福町', 'IMAFUKUCHOURAMEN', 'Imafukucho'],
  ['十文字町', 'JUMONJIMACHI AKEBONOCHO', 'Jumonjimachi'],
  ['湯田', 'YUDA19-CHIWARI-YUDA21-CHIWARI', 'Yuda'],
  ['六丁目', 'IKANIKEISAIGANAIBAAI 6', null],
  ['勿来町窪田町通', ' 1', null],
])('reads %s, given as "%s", as %s', (name, source, expected) => {
  expect(townRomaji(name, source)).toBe(expected);
});
