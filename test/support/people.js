import { randomUUID } from 'node:crypto';

import { homeGrid } from '@sevenish/domain/geo';
import sharp from 'sharp';

import { addMember } from '../../dev/samples/addMember.js';
import { stepsOn } from '../../dev/samples/steps.js';

const CELLS_PER_KM = 2;

export const PICTURE = await sharp({
  create: { width: 48, height: 64, channels: 3, background: '#f4b183' },
})
  .jpeg()
  .toBuffer();

/** A point this far north of the metro's centre. */
export const kmOut = (km) => homeGrid.centreOf({ row: km * CELLS_PER_KM, column: 0 });

/** Adds members and their dates to a local backend, with defaults for all that a test leaves out. */
export const withPeople = (backend) => {
  const member = async (displayName, { km = 0, isPremium = false, ...details } = {}) => {
    const person = await addMember(backend, {
      displayName,
      contact: `${randomUUID()}@example.com`,
      birthDate: '1996-05-14',
      interests: ['Books'],
      home: kmOut(km),
      neighbourhood: 'The Loop',
      templateIds: ['coffee'],
      pictures: [{ file: PICTURE }],
      ...details,
    });
    if (isPremium)
      await person.call('premium.redeem', { receipt: backend.standIns.appStore.buy(person.id) });
    return person;
  };

  return {
    ...backend,
    ...stepsOn(backend),
    member,
    read: async (path) => (await backend.firestore.doc(path).get()).data(),
    readAll: async (path) =>
      (await backend.firestore.collection(path).get()).docs.map((one) => ({
        id: one.id,
        ...one.data(),
      })),
    codeFor: (target) => backend.standIns.codes.all().findLast(({ to }) => to === target)?.code,
    pushesTo: ({ id }) => backend.standIns.pushes.all().filter(({ userId }) => userId === id),
  };
};
