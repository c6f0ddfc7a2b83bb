export const AUDIENCE_OPTIONS = [
  { value: 'everyone', label: 'Everyone', icon: 'earth-outline' },
  { value: 'followers', label: 'Followers', icon: 'people-outline' },
];

export function describeAudience(audience, { shouldApproveFollowers }) {
  if (audience === 'everyone') return 'Anyone on Roamfold can see it, also in Discover.';
  return shouldApproveFollowers
    ? 'Only your followers can see it: those you have now, and any you approve later.'
    : 'Only your followers can see it, but anyone can follow you. To choose who, turn on “Approve followers” in your profile.';
}
