import { useSelector } from 'react-redux';

import { selectNow } from '../../../store/clock';

/** The server's time, to within a few seconds. The component renders again as it moves on. */
export const useNow = () => useSelector(selectNow);
