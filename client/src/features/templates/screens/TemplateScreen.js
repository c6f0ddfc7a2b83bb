import { useNavigation } from '@react-navigation/native';
import { hasPosition } from '@roamfold/domain/geo';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { useProfile } from '../../../hooks/useProfiles';
import { useSession } from '../../../store/SessionProvider';
import { RouteMap } from '../../journeys/components/RouteMap';
import { ElementList } from '../../posts/components/ElementList';
import { useSectionElements } from '../../posts/hooks/useSectionElements';
import { RedactionBanner } from '../../publishing/components/RedactionBanner';
import { ContentMenuButton } from '../../safety/components/ContentMenuButton';
import { LoadState } from '../../social/components/LoadState';
import { PersonAvatar } from '../../social/components/PersonAvatar';
import { useSocialAction } from '../../social/hooks/useSocialAction';
import { TemplateActions } from '../components/TemplateActions';
import { TemplateSummary } from '../components/TemplateCard';
import { getTemplateDraftKey, useTemplate } from '../hooks/useTemplates';
import { TEMPLATE_KINDS } from '../templateKinds';

const DELETION_OPTIONS = {
  confirmation: {
    title: 'Delete this for good?',
    message: 'If you posted it, the post goes too. Trips made from it stay as they are.',
    confirmLabel: 'Delete',
  },
  successMessage: 'Deleted',
};

/** By the present visibility. */
const VISIBILITY_CHANGES = {
  private: {
    label: 'Add to the Library',
    subtitle: 'Everyone can find and use it',
    icon: 'earth-outline',
    visibility: 'public',
  },
  public: {
    label: 'Remove from the Library',
    subtitle: 'A post of it stays until you delete that',
    icon: 'lock-closed-outline',
    visibility: 'private',
  },
};

function TemplateMenuButton({ template, owner }) {
  const navigation = useNavigation();
  const { userId, deviceValues } = useSession();
  const { runAction } = useSocialAction();
  const target = { templateId: template.id };
  const { visibility, ...visibilityRow } = VISIBILITY_CHANGES[template.visibility];

  async function deleteTemplate() {
    if (!(await runAction('deleteTemplate', target, DELETION_OPTIONS))) return;
    deviceValues.setValue(getTemplateDraftKey(template.id), null);
    navigation.goBack();
  }

  const ownerActions = [
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('TemplateEditor', target),
    },
    {
      label: 'Publish as a post',
      icon: 'paper-plane-outline',
      onPress: () => navigation.navigate('PublishTemplate', target),
    },
    {
      ...visibilityRow,
      onPress: () => runAction('setTemplateVisibility', { ...target, visibility }),
    },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteTemplate },
  ];
  return (
    <ContentMenuButton
      label="Options"
      target={{ type: 'template', ...target }}
      author={owner}
      actions={owner.id === userId ? ownerActions : []}
      onBlocked={() => navigation.goBack()}
    />
  );
}

function TemplateDetail({ template }) {
  const navigation = useNavigation();
  const { id: templateId, kind, legs, ownerId } = template;
  const owner = useProfile(ownerId);
  const sectionElements = useSectionElements(template, template.sections);
  const header = (
    <Stack key="header" gap="sm">
      <TemplateSummary template={template} role="heading" aria-level={2} variant="page" />
      <RedactionBanner
        redactions={template.redactions ?? []}
        titlePrefix={
          template.visibility === 'public' ? 'Others and new trips get' : 'New trips get'
        }
        nextStep="save this again"
      />
      <ListRow
        leading={<PersonAvatar person={owner} size={40} />}
        title={owner.displayName}
        subtitle={owner.handle && `@${owner.handle}`}
        onPress={() => navigation.navigate('Person', { userId: ownerId })}
      />
      {kind === 'itinerary' && legs.some(hasPosition) && <RouteMap legs={legs} />}
    </Stack>
  );
  return (
    <Screen
      title={TEMPLATE_KINDS[kind].label}
      actions={<TemplateMenuButton template={template} owner={owner} />}
      footer={<TemplateActions locator={{ templateId }} kind={kind} ownerId={ownerId} />}
    >
      <ElementList elements={[header, ...sectionElements]} />
    </Screen>
  );
}

export function TemplateScreen({ route }) {
  const { template, query } = useTemplate({ templateId: route.params.templateId });
  if (template) return <TemplateDetail key={template.id} template={template} />;
  return (
    <Screen title="Template">
      <LoadState query={query} subject="This template" />
    </Screen>
  );
}
