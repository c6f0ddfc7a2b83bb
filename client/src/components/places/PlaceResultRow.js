import { formatPlaceContext } from '@roamfold/domain/places';
import { joinDetails } from '@roamfold/domain/text';
import { IconCircle } from '../Icon';
import { ListRow } from '../ListRow';

const KIND_APPEARANCES = {
  town: { icon: 'business-outline' },
  airport: { icon: 'airplane-outline' },
  country: { icon: 'flag-outline', label: 'Country' },
  region: { icon: 'map-outline', label: 'Region' },
  island: { icon: 'sunny-outline', label: 'Island' },
  nature: { icon: 'leaf-outline' },
  landmark: { icon: 'camera-outline' },
};

export function PlaceResultRow({ place, onPress }) {
  const { icon, label } = KIND_APPEARANCES[place.kind];
  const subtitle = joinDetails(place.iataCode ?? label, formatPlaceContext(place));
  return (
    <ListRow
      title={place.name}
      subtitle={subtitle}
      label={`${place.name}, ${subtitle}`}
      leading={<IconCircle name={icon} tone="teal" />}
      onPress={onPress}
    />
  );
}
