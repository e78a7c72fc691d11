/** Ana and Ben, two kilometres apart. */
export const strangers = async (world, anaDetails, benDetails) => ({
  ana: await world.member('Ana', anaDetails),
  ben: await world.member('Ben', { km: 2, ...benDetails }),
});

/** The same two with a date in two days, which has got as far as `step`: "agree" or "confirm". */
export const couple = async (world, step, ...details) => {
  const { ana, ben } = await strangers(world, ...details);
  return { ana, ben, ...(await world[step](ana, ben, { startsAt: world.evening(2) })) };
};

export const openChat = async (phone, { name }) => {
  await phone.openTab('Chats');
  await phone.tap(new RegExp(`^${name}`));
  await phone.isOn(name);
  return phone;
};

export const openFromMe = async (phone, ...rows) => {
  await phone.tap('Me', 'tab');
  for (const row of rows) await phone.tap(new RegExp(`^${row}`));
  return phone;
};

export const seesCard = (phone, name) => phone.isOn(new RegExp(`^${name}, \\d+$`));

/** A suggested time is the only choice whose name holds both a day and a time. */
export const SUGGESTED_TIME = / · /;

export const enterBirthDate = async (phone, { month, day, year }) => {
  await phone.type('Month', String(month));
  await phone.type('Day', String(day));
  await phone.type('Year', String(year));
  await phone.tap('Continue');
};
