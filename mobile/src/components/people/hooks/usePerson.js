import { skipToken } from '@reduxjs/toolkit/query';
import { partnerIn } from '@sevenish/domain/pair';
import { useDispatch } from 'react-redux';

import { recallPerson, usePersonQuery } from '../../../store/people';
import { useUserId } from '../../auth/hooks/useAccount';

/** `person` is their public card: undefined while it loads, and null once they have gone. */
export const usePerson = (personId) => {
  const dispatch = useDispatch();
  const query = usePersonQuery(personId ?? skipToken, { refetchOnReconnect: true });

  let person = personId === null ? null : query.currentData;
  if (person === undefined) person = dispatch(recallPerson(personId));
  const name = person?.displayName ?? (person === undefined && !query.error ? '…' : 'Someone');

  return { personId, person, name, query: { ...query, data: person } };
};

/** The other person in an invitation, a meeting or a conversation. */
export const usePartner = (shared) => {
  const userId = useUserId();
  return usePerson(shared ? partnerIn(shared, userId) : undefined);
};
