import { Button } from '../../../components/Button';
import { MAX_FULL_NAME_LIST_LENGTH } from '../hooks/useMemberNames';

/** Shown only when one of `userIdLists` is long enough for `useMemberNames` to abbreviate it. */
export function AllNamesToggle({ userIdLists, isAbbreviated, onChange }) {
  if (userIdLists.every(({ length }) => length <= MAX_FULL_NAME_LIST_LENGTH)) return null;
  return (
    <Button
      variant="plain"
      isCompact
      icon={isAbbreviated ? 'chevron-down' : 'chevron-up'}
      label={isAbbreviated ? 'Show all names' : 'Show fewer names'}
      onPress={() => onChange(!isAbbreviated)}
    />
  );
}
