import * as z from 'zod';

export const DELETE_WORD = 'DELETE';

export const deleteAccountInput = z.strictObject({
  confirmation: z
    .string()
    .trim()
    .toUpperCase()
    .refine((word) => word === DELETE_WORD, `Type ${DELETE_WORD} to confirm.`),
});

/** @returns {'deleted' | 'suspended' | 'newcomer' | 'underage' | 'adult' | 'member'} */
export const standingOf = (user) => {
  if (!user || user.status === 'deleted') return 'deleted';
  if (user.status === 'suspended') return 'suspended';
  if (!user.birthDate) return 'newcomer';
  if (!user.isAdult) return 'underage';
  return user.isSetUp ? 'member' : 'adult';
};
