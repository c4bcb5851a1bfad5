import { addDays } from '@chalkline/domain/dates';
import { attendEvent, createEvent } from '@chalkline/domain/events/events';
import { markMessageRead, replyToMessage, sendMessage } from '@chalkline/domain/messages/messages';
import type { SampleInstitution } from './institution';
import { getCyclicItem, getSeededFraction } from './random';

const eventTemplates = [
  {
    daysAhead: -6,
    title: 'Science exhibition',
    times: ['10:00', '15:00'],
    venue: 'Main hall',
    description: 'Working models from every class. Families are welcome all day.',
  },
  {
    daysAhead: 3,
    title: 'Parent–teacher meeting',
    times: ['09:00', '12:30'],
    venue: 'Classrooms',
    description: "Meet each subject teacher and go through this term's progress. Parking is at Gate 2.",
  },
  {
    daysAhead: 9,
    title: 'Annual sports day',
    times: ['08:00', '14:00'],
    venue: 'Sports ground',
    description: 'Students report by 7:30 am in house colours. Bring a cap and a water bottle.',
  },
  {
    daysAhead: 34,
    title: "Founders' day concert",
    times: ['17:30', '20:00'],
    venue: 'Auditorium',
    description: 'Music, dance and prize-giving. Two seats are kept for each family.',
  },
];

async function seedEvents({ admin, sections, today }: SampleInstitution) {
  for (const { daysAhead, times, ...details } of eventTemplates) {
    const date = addDays(today, daysAhead);
    const period = { start: `${date}T${times[0]}:00`, end: `${date}T${times[1]}:00` };
    const { id } = await admin.call(createEvent, { ...details, ...period, audience: ['all'] });
    for (const { name, parent } of getCyclicItem(sections, 0).students) {
      if (getSeededFraction(name, details.title) < 0.5) await parent.call(attendEvent, { id });
    }
  }
  const meetingDate = addDays(today, 1);
  await admin.call(createEvent, {
    title: 'Staff meeting',
    start: `${meetingDate}T14:30:00`,
    end: `${meetingDate}T15:30:00`,
    venue: 'Staff room',
    audience: ['staff'],
  });
}

async function seedThreads({ admin, teachers, sections, today, advanceTo }: SampleInstitution) {
  const teacher = getCyclicItem(teachers, 0);
  const section = getCyclicItem(sections, 0);
  const { parent, name: childName } = getCyclicItem(section.students, 0);

  await advanceTo(addDays(today, -5), '11:15');
  const circular = await admin.call(sendMessage, {
    audience: ['all'],
    subject: 'New pick-up arrangements',
    body: 'From Monday, cars enter by Gate 2 only. Gate 1 is kept for buses and for those on foot.\n\nPlease carry your pick-up card.',
  });

  await advanceTo(addDays(today, -3), '15:40');
  const praise = await teacher.call(sendMessage, {
    audience: [`user:${parent.user.id}`],
    body: `${childName} explained a hard problem to the whole class today. I thought you would like to know.`,
  });
  await advanceTo(addDays(today, -3), '19:05');
  await parent.call(markMessageRead, { id: praise.id });
  const thanks = await parent.call(replyToMessage, {
    id: praise.id,
    body: 'Thank you! That made our evening.',
  });
  await teacher.call(markMessageRead, { id: thanks.id });

  await advanceTo(addDays(today, -1), '13:20');
  const outing = await teacher.call(sendMessage, {
    audience: [`section:${section.id}`],
    subject: 'Museum visit next week',
    body: 'We leave at 9 am and are back by 2 pm. Please send the signed consent slip and a packed lunch.',
  });
  await advanceTo(addDays(today, -1), '17:45');
  for (const student of section.students) {
    if (student.parent !== parent && getSeededFraction(student.name, 'read') > 0.7) continue;
    for (const { id } of [circular, outing]) await student.parent.call(markMessageRead, { id });
  }
  await parent.call(replyToMessage, {
    id: outing.id,
    body: 'Do you need a parent to come along? I am free.',
  });

  await advanceTo(today, '08:05');
  await admin.call(sendMessage, {
    audience: ['staff'],
    subject: 'Fire drill tomorrow',
    body: 'The bell rings during period 3. Take your register with you to the sports ground.',
  });
  await admin.call(sendMessage, {
    audience: [`class:${section.className}`],
    subject: 'Identity card photographs',
    body: 'The photographer comes this week. Students should wear the full uniform.',
  });
}

export async function seedMessages(institution: SampleInstitution): Promise<void> {
  await seedEvents(institution);
  await seedThreads(institution);
}
