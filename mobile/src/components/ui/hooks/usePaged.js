import { PAGE_SIZE } from '@sevenish/domain/limits';
import { useState } from 'react';

/** A live list that starts with one page, and takes in another at each `loadMore`. */
export const usePaged = (useListQuery, arg) => {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useListQuery({ ...arg, limit });
  const loadMore = () => {
    if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
  };
  return { ...query, loadMore };
};
