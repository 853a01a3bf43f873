import namesByCategory from './compounds.json';
import { PEPTIDE_CATEGORIES, type PeptideCategory } from './model';

export const MAX_NAME_LENGTH = 60;

export interface Compound {
  name: string;
  category: PeptideCategory;
}

export const COMPOUNDS: Compound[] = PEPTIDE_CATEGORIES.flatMap((category) =>
  namesByCategory[category].map((name) => ({ name, category })),
);

export function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

export function isSameName(left: string, right: string): boolean {
  return normalizeName(left).toLowerCase() === normalizeName(right).toLowerCase();
}

export function findCompound(name: string): Compound | undefined {
  return COMPOUNDS.find((compound) => isSameName(compound.name, name));
}

function toSearchKey(text: string): string {
  return text.toLowerCase().replace(/[\s\-\u2010-\u2015]/g, '');
}

/** Ignores case, spaces and hyphens. */
export function matchesSearch(name: string, query: string): boolean {
  return toSearchKey(name).includes(toSearchKey(query));
}
