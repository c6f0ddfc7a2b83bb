import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Stack';
import { createId } from '../../../services/ids';
import { useSession } from '../../../store/SessionProvider';
import { useSocialAction } from '../../social/hooks/useSocialAction';
import { ApplyTemplateSheet } from './ApplyTemplateSheet';

/** `locator` is `{ templateId, postId? }`. */
export function TemplateActions({ locator, kind, ownerId, isDisabled }) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { runAction, isRunning } = useSocialAction();
  const [isApplying, setIsApplying] = useState(false);
  // The id changes only after a success, so a retry is not counted again.
  const [copyId, setCopyId] = useState(createId);

  async function startTrip() {
    if (ownerId !== userId && !(await runAction('recordTemplateCopy', { ...locator, copyId })))
      return;
    setCopyId(createId());
    navigation.navigate('NewTrip', locator);
  }

  return (
    <Row>
      {kind !== 'guide' && (
        <Button
          label="Add to a trip"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => setIsApplying(true)}
        />
      )}
      <Button
        label={kind === 'guide' ? 'Start a trip from this guide' : 'Use template'}
        isLoading={isRunning}
        isDisabled={isDisabled}
        onPress={startTrip}
        style={styles.fill}
      />
      {isApplying && <ApplyTemplateSheet locator={locator} onClose={() => setIsApplying(false)} />}
    </Row>
  );
}

/** The first section of a template's post. A preview has no `post.id`. */
export function TemplateSection({ post: { id: postId, templateId, authorId }, section }) {
  return (
    <TemplateActions
      locator={{ templateId, postId }}
      kind={section.kind}
      ownerId={authorId}
      isDisabled={!postId}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
