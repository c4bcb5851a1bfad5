import { createHash } from 'node:crypto';

/** A number in [0, 1) that depends only on `seedParts`, so the sample is the same on every machine. */
export const getSeededFraction = (...seedParts: (string | number)[]): number =>
  createHash('sha1').update(seedParts.join()).digest().readUInt32BE() / 2 ** 32;

/** The item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`No item at index ${index} of ${items.length} items`);
  return item;
}

export const pickSeededItem = <Item>(items: readonly Item[], ...seedParts: (string | number)[]): Item =>
  getCyclicItem(items, Math.floor(getSeededFraction(...seedParts) * items.length));

const childNames =
  `Aarav Aditi Advait Ananya Arjun Ayaan Diya Farhan Gauri Harpreet Ira Ishaan Jiya Kabir Kavya Krish Lavanya Manav
  Meher Naina Neel Omkar Pari Pranav Rehan Riya Rohan Saanvi Sara Shaurya Tanvi Tara Vedant Vihaan Yash Zoya`.split(
    /\s+/,
  );
const adultNames =
  `Amit Anjali Asha Deepak Farida Girish Imran Jyoti Kiran Lata Mahesh Nandini Nitin Pooja Prakash Rekha Sameer
  Shalini Sunil Thomas Usha Vikram`.split(/\s+/);
const surnames =
  `Banerjee Bhosale Chavan Das Deshmukh D'Souza Fernandes Gaikwad Gill Gupta Iyer Jadhav Joshi Kamble Khan Kulkarni
  Mehta Menon Nair Naik Patel Patil Pillai Rao Reddy Shaikh Shetty Singh Thakur Verma`.split(/\s+/);

/** Steps through both name lists, so that a small staff has no two people of one name. */
export function createStaffName(institutionName: string, staffIndex: number): string {
  const nameIndex = Math.floor(getSeededFraction(institutionName) * 1000) + staffIndex * 7;
  return `${getCyclicItem(adultNames, nameIndex)} ${getCyclicItem(surnames, nameIndex)}`;
}

export function createFamilyNames(...seedParts: (string | number)[]): {
  childName: string;
  adultName: string;
} {
  const surname = pickSeededItem(surnames, 'surname', ...seedParts);
  return {
    childName: `${pickSeededItem(childNames, 'child', ...seedParts)} ${surname}`,
    adultName: `${pickSeededItem(adultNames, 'adult', ...seedParts)} ${surname}`,
  };
}
