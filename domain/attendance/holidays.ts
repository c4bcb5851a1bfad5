import { z } from 'zod';
import { members } from '../access';
import { endpoint } from '../endpoint';
import { blankable, changes, date, done, listQuery, pageOf, text } from '../fields';

export const holiday = z.object({
  id: z.string(),
  name: z.string(),
  date: z.string(),
  /** The last day. Equal to `date` for a holiday of one day. */
  endDate: z.string(),
  version: z.number(),
});
export type Holiday = z.infer<typeof holiday>;

const fields = z.object({ name: text(), date, endDate: blankable(date) });
const office = ['admin:academics'] as const;

export const listHolidays = endpoint({
  method: 'GET',
  path: '/holidays',
  summary: "The institution's holidays, latest first",
  access: members,
  input: listQuery({}),
  reply: pageOf(holiday),
});

export const createHoliday = endpoint({
  method: 'POST',
  path: '/holidays',
  summary: 'Add a holiday of one day or several',
  access: office,
  input: fields,
  reply: holiday,
});

export const updateHoliday = endpoint({
  method: 'PUT',
  path: '/holidays/:id',
  summary: "Change a holiday's name or dates",
  access: office,
  input: changes(fields),
  reply: holiday,
});

export const deleteHoliday = endpoint({
  method: 'DELETE',
  path: '/holidays/:id',
  summary: 'Delete a holiday',
  access: office,
  reply: done,
});
