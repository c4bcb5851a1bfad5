import { appendToGroup } from '@chalkline/domain/collections';
import { createSection, type Section } from '@chalkline/domain/sections';
import { counted } from '@chalkline/domain/words';
import { newId } from '../../../db/db';
import { nameKey, splitWords } from '../../../db/search';
import { createRowError, validateValue } from '../fields/field';
import { toAsciiDigits } from '../reading/cells';
import { formatList, type ImportContext } from './importer';
import type { StudentValues } from './studentFields';

/** A stored section, or one that the import creates. */
export type PlannedSection = Pick<Section, 'id' | 'className' | 'name' | 'label' | 'year'>;

const maxNewSectionCount = 2000;
const fillerWords = new Set(['class', 'std', 'standard', 'grade', 'sec', 'section', 'div', 'division']);
const romanNumerals = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];

/** Equal for "Class 5 A", "5A", "Std. V-A" and "5th A". */
export const getLabelKey = (label: string) =>
  splitWords(toAsciiDigits(label).replace(/(?<=\d)(st|nd|rd|th|\.0)\b|(?<=\b[a-z])\./gi, ''))
    .flatMap((word) => word.match(/\d+|\D+/g) ?? [])
    .filter((word) => !fillerWords.has(word))
    .map((word) => romanNumerals.indexOf(word) + 1 || word.replace(/^0+(?=\d)/, ''))
    .join(' ');

/** Splits a label such as "Class 5 A" or "5A" before its last word. */
function splitLabel(label: string): { className: string; name: string } | undefined {
  const [, className, name] = /^(.+?)(?:[ /–-]+|(?<=\d)(?=\p{L}$))([^ /–-]+)$/u.exec(label) ?? [];
  return className && name && getLabelKey(className) ? { className, name } : undefined;
}

/** "3 new sections in 2026: Class 5 (A, B), Class 6 (A)." */
export function describeNewSections(sections: PlannedSection[]): string {
  const { compare } = new Intl.Collator('en', { numeric: true });
  const namesByClass = new Map<string, string[]>();
  for (const { className, name } of sections) appendToGroup(namesByClass, className, name);
  const classes = [...namesByClass].map(
    ([className, names]) => `${className} (${formatList(names.sort(compare))})`,
  );
  return `${counted(sections.length, 'new section')} in ${sections[0]?.year}: ${formatList(classes.sort(compare))}.`;
}

export function createSectionPlanner(ctx: ImportContext) {
  const { id: institutionId, currentYear } = ctx.institution;
  const storedSections = ctx.db.all<Section>('SELECT * FROM sections WHERE institutionId = ?', institutionId);
  const sectionsById = new Map<string | null, PlannedSection>(
    storedSections.map((section) => [section.id, section]),
  );
  const sectionsByName = new Map<string, PlannedSection>();
  const sectionsByKey = new Map<string, PlannedSection>();
  const sectionsByClassKey = new Map<string, PlannedSection[]>();
  const newSections = new Set<PlannedSection>();

  function indexSection(section: PlannedSection): void {
    const classKey = getLabelKey(section.className);
    sectionsByName.set(nameKey(section.label), section);
    sectionsByKey.set(getLabelKey(section.label), section);
    sectionsByClassKey.set(classKey, [...(sectionsByClassKey.get(classKey) ?? []), section]);
  }
  storedSections.filter(({ year }) => year === currentYear).forEach(indexSection);

  /** A student stays in a section of another year that has the same label. */
  function findByLabel(label: string, current?: PlannedSection): PlannedSection | undefined {
    if (current && nameKey(label) === nameKey(current.label)) return current;
    const exactMatch = sectionsByName.get(nameKey(label));
    if (exactMatch) return exactMatch;
    const labelKey = getLabelKey(label);
    return current && labelKey === getLabelKey(current.label) ? current : sectionsByKey.get(labelKey);
  }

  function findOrDraftSection(
    naming: { className: string; name: string },
    current?: PlannedSection,
  ): PlannedSection {
    const existing = findByLabel(`${naming.className} ${naming.name}`, current);
    if (existing) return existing;
    // Fee heads bill by class name, so a new section takes the spelling that its class already has.
    const className =
      sectionsByClassKey.get(getLabelKey(naming.className))?.[0]?.className ?? naming.className;
    const name = naming.name.length === 1 ? naming.name.toUpperCase() : naming.name;
    return {
      ...validateValue(createSection.input, { className, name, year: currentYear }),
      id: newId(),
      label: `${className} ${name}`,
    };
  }

  function resolveClassCell(className: string, current?: PlannedSection): PlannedSection {
    const classKey = getLabelKey(className);
    if (current && classKey === getLabelKey(current.className)) return current;
    const [onlySection, secondSection] = sectionsByClassKey.get(classKey) ?? [];
    if (secondSection)
      throw createRowError(`${secondSection.className} has several sections. Say which one.`);
    const naming = splitLabel(className);
    return (
      onlySection ??
      findByLabel(className, current) ??
      findOrDraftSection(naming && /^[a-h]$/i.test(naming.name) ? naming : { className, name: 'A' })
    );
  }

  /** The section that a row names, or `current` when it names none. Pass a new one to `planSection`. */
  function resolveSection(
    { className, section }: StudentValues,
    current?: PlannedSection,
  ): PlannedSection | undefined {
    if (!section) return className ? resolveClassCell(className, current) : current;
    const naming = splitLabel(section);
    if (className) {
      const repeatsClass = naming && getLabelKey(naming.className) === getLabelKey(className);
      return (
        findByLabel(`${className} ${section}`, current) ??
        findOrDraftSection({ className, name: repeatsClass ? naming.name : section }, current)
      );
    }
    const existing = findByLabel(section, current);
    if (existing) return existing;
    if (naming) return findOrDraftSection(naming, current);
    if (current) return findOrDraftSection({ className: current.className, name: section }, current);
    throw createRowError(`Section “${section}” needs a class.`);
  }

  function planSection(section: PlannedSection): void {
    if (sectionsById.has(section.id) || newSections.has(section)) return;
    if (newSections.size >= maxNewSectionCount)
      throw createRowError(
        `An import creates at most ${maxNewSectionCount} sections. Check which column is read as Section.`,
      );
    newSections.add(section);
    indexSection(section);
  }

  return { sectionsById, newSections, resolveSection, planSection };
}
