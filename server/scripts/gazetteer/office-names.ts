import { capitalize, upperFirst } from 'es-toolkit';

const OFFICE_RANK = /[\s.]+(?:[HSB]\.? ?O|P\.? ?O|NDS\.O|ND|ED|Post Office|Delivery|Dely)\.?$/i;

const WRITTEN_OUT: [RegExp, string][] = [
  [/\bExtn?\b\.?|\bExtention\b/gi, 'Extension'],
  [/\bIndl\b\.?/gi, 'Industrial'],
  [/\bSec(?:t|tor)?[-. ]*(?=\d|[IVX]+\b)/gi, 'Sector '],
  [/\bPh(?:ase)?[-. ]+(?=\d|[IVX]+\b)/gi, 'Phase '],
  [/(?<=\b[IVX]+ )Bk$/g, 'Block'],
  [/\bLay Out\b/gi, 'Layout'],
  [/"/g, "'"],
  [/\s+/g, ' '],
];

/** A post office's name as a place's: without its rank, such as H.O, and its bracketed district. */
export function tidyName(written: string) {
  const bare = written
    .replace(/\( ?(East|West|North|South) ?\)/gi, ' $1')
    .replace(/\(.*?(?:\)+(?:so$)?|$)/g, ' ')
    .trim()
    .replace(/G\.? ?P\.? ?O\.?$/, 'GPO')
    .replace(OFFICE_RANK, '')
    .replace(OFFICE_RANK, '')
    .replace(/(?<=[a-z]{3})\.$/, '');
  const name = WRITTEN_OUT.reduce((text, [short, full]) => text.replace(short, full), bare).trim();
  return upperFirst(name.replace(/[A-Z]{6,}/g, capitalize));
}

const INSTITUTIONS = `bha[vw]an building bldg house office offices courts? secretariate? collectorate
  kutchery college school university institute academy campus hospital factory mills? depot bank exchange
  centre complex hall board station airport aerodrome hub counter foreign gpo rs`;

const INSTITUTION = new RegExp(String.raw`\b(?:${INSTITUTIONS.split(/\s+/).join('|')})\b`, 'i');

/** Nobody says that they live in "High Court" or "A.G.C.R.". */
export const isInstitution = (name: string) =>
  INSTITUTION.test(name.replaceAll('.', '')) || !/[a-z]{2}/.test(name);

/** "Koramangala" of "Koramangala VI Block". */
export const withoutDivision = (name: string) =>
  name.replace(
    /[- ]+(?:\w{1,4} (?:block|stage|phase)|(?:sector|phase|node|pkt)[- ]+\w+|[IV]+|[A-Z]-\d)$|-\d$/i,
    '',
  );
