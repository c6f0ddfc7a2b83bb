import { shallowEqual, useSelector } from 'react-redux';
import { selectTrips } from '../../../sync/selectors';

/** `isLoading` holds until a stored or live list arrives; trips created offline show regardless. */
export function useTrips() {
  const trips = useSelector(selectTrips, shallowEqual);
  const isLoading = useSelector(({ sync }) => sync.listedTrips === null);
  return { trips, isLoading };
}
