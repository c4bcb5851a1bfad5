import { splitWords } from '../../../db/search';
import type { FieldMap } from '../fields/field';
import { formatCell, listFilledCells, type Cell, type SheetRow } from './cells';
import { headingSearchRowCount } from './limits';

const synonymsByWord = {
  no: 'number num nos',
  admission: 'adm admn',
  phone: 'mobile mob ph cell contact telephone tel',
  email: 'mail',
  student: 'students pupil pupils child childs',
  father: 'fathers',
  mother: 'mothers',
  guardian: 'guardians parent parents',
  staff: 'employee employees emp teacher teachers faculty',
};
const canonicalWords = new Map(
  Object.entries(synonymsByWord).flatMap(([word, synonyms]) =>
    synonyms.split(' ').map((synonym) => [synonym, word]),
  ),
);

/** Equal for headings that mean the same, such as "Father's Mobile No." and "father_phone". */
const getHeadingKey = (heading: string) =>
  splitWords(
    heading
      .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
      .replace('#', ' no')
      .replace(/\be[- _]mail/i, 'email'),
  )
    .map((word) => canonicalWords.get(word) ?? word)
    .filter((word, index, words) => word !== 'the' && word !== 's' && word !== words[index - 1])
    .join('')
    .replace(/(?<=phone)no$|(?<=email)(id|address)$/, '');

const removeBrackets = (heading: string) => heading.replace(/\([^()]*\)|\[[^[\]]*\]/g, '');

const maxHeadingLength = 120;
export const formatHeading = (cell: Cell | undefined) => formatCell(cell).slice(0, maxHeadingLength);

/** The field key, or null, of each heading. A field prefers its title, then its aliases in order. */
export function matchHeadings(headings: string[], fields: FieldMap): (string | null)[] {
  const columnFields: (string | null)[] = headings.map(() => null);
  // The second pass drops remarks, as in "DOB (dd/mm/yyyy)".
  for (const headingKeys of [headings.map(getHeadingKey), headings.map(removeBrackets).map(getHeadingKey)]) {
    for (const [
      fieldKey,
      { title, aliases, getContextualAliases, headingPattern, repeatable },
    ] of Object.entries(fields)) {
      const aliasKeys = [title, ...aliases, ...(getContextualAliases?.(columnFields) ?? [])].map(
        getHeadingKey,
      );
      for (const aliasKey of [...aliasKeys, ...headingKeys.filter((key) => headingPattern?.test(key))]) {
        headingKeys.forEach((headingKey, index) => {
          if (!headingKey || headingKey !== aliasKey || columnFields[index]) return;
          if (repeatable || !columnFields.includes(fieldKey)) columnFields[index] = fieldKey;
        });
      }
    }
  }
  return columnFields;
}

/** The number of known headings, plus a fraction that ranks wider rows first. */
function scoreHeadingRow(row: SheetRow, fields: FieldMap): number {
  const headings = listFilledCells(row).slice(0, 999).map(formatHeading);
  return matchHeadings(headings, fields).filter(Boolean).length + headings.length / 1000;
}

/** The first of the top rows that looks most like headings. */
export function findHeadingRow(rows: SheetRow[], fields: FieldMap): { index: number; score: number } {
  const scores = rows.slice(0, headingSearchRowCount).map((row) => scoreHeadingRow(row, fields));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}
