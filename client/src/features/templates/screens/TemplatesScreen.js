import { useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { ActionMenu } from '../../../components/ActionMenu';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { createId } from '../../../services/ids';
import { selectDrafts } from '../../../sync/draftState';
import { ElementList } from '../../posts/components/ElementList';
import { LoadState } from '../../social/components/LoadState';
import { TemplateCard } from '../components/TemplateCard';
import { useOwnTemplates } from '../hooks/useTemplates';
import { TEMPLATE_KINDS } from '../templateKinds';

const selectTemplateDrafts = (state) =>
  selectDrafts(state).filter(({ kind }) => kind === 'template');

export function TemplatesScreen({ navigation }) {
  const templates = useOwnTemplates();
  const drafts = useSelector(selectTemplateDrafts, shallowEqual);
  const [isCreating, setIsCreating] = useState(false);
  const openEditor = (params) => navigation.navigate('TemplateEditor', params);

  const elements = [
    ...drafts.map(({ templateId, values: { kind, title } }) => (
      <Banner
        key={`draft-${templateId}`}
        tone="accent"
        icon="create-outline"
        title={title.trim() || TEMPLATE_KINDS[kind].label}
        message="Not saved yet"
        action={{ label: 'Continue', onPress: () => openEditor({ templateId }) }}
      />
    )),
    ...(templates ?? []).map((template) => <TemplateCard key={template.id} template={template} />),
  ];
  const emptyState = templates ? (
    <EmptyState
      icon="albums-outline"
      title="Plan once, use it again"
      message="Open a trip and choose “Save as template”, or make one from scratch."
    />
  ) : (
    <LoadState query={{}} subject="The list" />
  );
  return (
    <Screen
      title="Your templates"
      footer={<Button label="New template" icon="add" onPress={() => setIsCreating(true)} />}
    >
      {elements.length > 0 ? <ElementList elements={elements} windowSize={5} /> : emptyState}
      <ActionMenu
        isOpen={isCreating}
        title="New template"
        actions={Object.entries(TEMPLATE_KINDS).map(([kind, { label, icon }]) => ({
          label,
          icon,
          onPress: () => openEditor({ templateId: createId(), kind }),
        }))}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}
