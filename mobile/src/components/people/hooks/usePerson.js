import { skipToken } from '@reduxjs/toolkit/query';
import { partnerIn } from '@sevenish/domain/pair';
import { useSelector } from 'react-redux';

import { selectCard } from '../../../store/cards';
import { usePersonQuery } from '../../../store/people';
import { useUserId } from '../../auth/hooks/useAccount';

const FRESH_FOR_SECONDS = 300;
const OPTIONS = {
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
  selectFromResult: ({ error }) => ({ error }),
};

/** `person` is their public card: undefined while it loads, and null once they have gone. */
export const usePerson = (personId) => {
  const { error, refetch } = usePersonQuery(personId ?? skipToken, OPTIONS);
  const person = useSelector((state) => personId && selectCard(state, personId));
  const name = person?.displayName ?? (person === undefined && !error ? '…' : 'Someone');

  return { personId, person, name, query: { data: person, error, refetch } };
};

/** The other person in an invitation, a meeting or a conversation. */
export const usePartner = (shared) => {
  const userId = useUserId();
  return usePerson(shared ? partnerIn(shared, userId) : undefined);
};
