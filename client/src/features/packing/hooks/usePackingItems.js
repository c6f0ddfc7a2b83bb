import { getPackingKind, packingItemKind, privatePackingItemKind } from '@roamfold/domain/packing';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectTripDocuments } from '../../../sync/tripView';
import { useTripRecords } from '../../tripData/hooks/useTrip';

/** Returns the group's items and the user's private ones, in no particular order. */
export function usePackingItems(tripId) {
  const groupItems = useTripRecords(tripId, packingItemKind.collectionName);
  const privateItems = useTripRecords(tripId, privatePackingItemKind.collectionName);
  return useMemo(() => [...groupItems, ...privateItems], [groupItems, privateItems]);
}

/** Returns one live item, or undefined once it is deleted. */
export function usePackingItem(tripId, { id, scope }) {
  const { collectionName } = getPackingKind(scope);
  return useSelector((state) => selectTripDocuments(state, tripId)[collectionName]?.[id]);
}
