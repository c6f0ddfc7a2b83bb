export const groupMessages = {
  'invitee-unknown': 'We couldn’t find anyone with that handle. Check the spelling.',
  'invitation-unavailable': 'This invitation is no longer open.',
  'member-unknown': 'That person is no longer on this trip.',
  'owner-cannot-leave': 'Make someone else the owner before you leave.',
  'poll-closed': 'This poll has closed.',
  'poll-immutable': 'A poll can’t be changed once it has started. Start a new one.',
  'poll-vote-invalid': 'That vote doesn’t fit this poll. Vote again.',
  'poll-option-not-winning': 'That option hasn’t won the poll.',
};
