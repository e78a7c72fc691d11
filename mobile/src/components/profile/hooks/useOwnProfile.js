import { ageOn } from '@sevenish/domain/age';
import { metroDate } from '@sevenish/domain/metroTime';
import { openPlansOf, toPlan } from '@sevenish/domain/plans';

import { useOwnPhotosQuery } from '../../../store/photos';
import { useOwnPlansQuery, useProfileQuery } from '../../../store/profile';
import { useAccount } from '../../auth/hooks/useAccount';
import { useNow } from '../../ui/hooks/useNow';

/** The member's own profile, photos and plans, and the card that they make. `pending` is a query yet to load. */
export const useOwnProfile = () => {
  const account = useAccount();
  const now = useNow();
  const queries = [
    useProfileQuery(),
    useOwnPlansQuery(),
    useOwnPhotosQuery(undefined, { refetchOnReconnect: true }),
  ];
  const [profile, plans = [], photos = []] = queries.map(({ data }) => data);

  const card = profile &&
    account.birthDate && {
      ...profile,
      age: ageOn(metroDate(now), account.birthDate),
      distanceKm: 0,
      plans: openPlansOf({ ...account, plans: plans.map(toPlan) }, now),
      photoUrls: photos.filter(({ status }) => status !== 'rejected').map(({ url }) => url),
    };

  return { profile, plans, photos, card, pending: queries.find(({ data }) => !data) };
};
