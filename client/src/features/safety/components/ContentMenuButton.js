import { useState } from 'react';
import { ActionMenu } from '../../../components/ActionMenu';
import { IconButton } from '../../../components/Button';
import { useSession } from '../../../store/SessionProvider';
import { useSocialAction } from '../../social/hooks/useSocialAction';
import { ReportSheet } from './ReportSheet';

const TARGET_NOUNS = { post: 'post', comment: 'comment', person: 'account', template: 'template' };

/** A menu of `actions`, followed by Report and Block when `author` is someone else. */
export function ContentMenuButton({ label, color, target, author, actions = [], onBlocked }) {
  const { userId } = useSession();
  const { runAction } = useSocialAction();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const reportLabel = `Report ${TARGET_NOUNS[target.type]}`;

  async function blockAuthor() {
    const confirmation = {
      title: `Block ${author.displayName}?`,
      message:
        'You won’t see each other’s posts or comments, and they can’t mention or invite you. ' +
        'Follows, invitations, likes and comments between you are removed for good, ' +
        'with everyone’s replies to them. ' +
        'Trips you already share stay shared.',
      confirmLabel: 'Block',
    };
    const options = { confirmation, successMessage: `Blocked ${author.displayName}` };
    if (await runAction('setBlock', { userId: author.id, isBlocked: true }, options)) onBlocked?.();
  }

  const safetyActions = [
    { label: reportLabel, icon: 'flag-outline', onPress: () => setOpenSheetName('report') },
    !author.isBlocked && {
      label: `Block ${author.displayName}`,
      icon: 'ban-outline',
      isDestructive: true,
      onPress: blockAuthor,
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        color={color}
        onPress={() => setOpenSheetName('menu')}
      />
      {openSheetName === 'menu' && (
        <ActionMenu
          title={label}
          actions={author.id === userId ? actions : [...actions, ...safetyActions]}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'report' && (
        <ReportSheet title={reportLabel} target={target} onClose={closeSheet} />
      )}
    </>
  );
}
