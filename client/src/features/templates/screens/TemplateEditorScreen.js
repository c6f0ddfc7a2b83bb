import { useNavigation } from '@react-navigation/native';
import {
  convertTemplateToValues,
  convertValuesToTemplate,
  EDITOR_SCHEMAS,
} from '@roamfold/domain/templates';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { confirmDiscard } from '../../../components/Dialog';
import { TextField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { PlaceField } from '../../../components/places/PlaceField';
import { Screen } from '../../../components/Screen';
import { getDeviceTimezone } from '../../../services/deviceTimezone';
import { useSession } from '../../../store/SessionProvider';
import { GuideFields } from '../../guides/components/GuideFields';
import { LoadState } from '../../social/components/LoadState';
import { useActionCaller } from '../../social/hooks/useSocialAction';
import { ItineraryFields, PackingFields } from '../components/editorFields';
import { VisibilityField } from '../components/VisibilityField';
import { getTemplateDraftKey, useTemplate } from '../hooks/useTemplates';
import { TEMPLATE_KINDS } from '../templateKinds';

function GuideBody({ header, footer, ...fieldProps }) {
  return (
    <>
      {header}
      <GuideFields {...fieldProps} />
      {footer}
    </>
  );
}

/** Hundreds of items need a virtualized list, so only a guide scrolls with the screen. */
const BODY_FIELDS = { itinerary: ItineraryFields, packing: PackingFields, guide: GuideBody };

/** Every change is stored as a draft on the device, so leaving loses nothing and asks nothing. */
function TemplateEditor({ templateId, defaultValues }) {
  const navigation = useNavigation();
  const callAction = useActionCaller();
  const { deviceValues } = useSession();
  const { kind } = defaultValues;
  const draftKey = getTemplateDraftKey(templateId);
  const hasDraft = useSelector((state) => Boolean(state.deviceValues[draftKey]));
  const [isUploading, setIsUploading] = useState(false);
  const form = useSchemaForm({
    schema: EDITOR_SCHEMAS[kind],
    defaultValues,
    async onSubmit(values) {
      const content = convertValuesToTemplate(values, getDeviceTimezone());
      await callAction('saveTemplate', { templateId, content, visibility: values.visibility });
      deviceValues.setValue(draftKey, null);
      navigation.popTo('Template', { templateId });
    },
  });
  const { control, watch } = form;
  const BodyFields = BODY_FIELDS[kind];

  useEffect(() => {
    let storedJson = JSON.stringify(defaultValues);
    return watch((values) => {
      const json = JSON.stringify(values);
      if (json === storedJson) return;
      storedJson = json;
      // The store freezes its values and the form mutates its own, so they share no object.
      deviceValues.setValue(draftKey, { kind: 'template', templateId, values: JSON.parse(json) });
    }).unsubscribe;
  }, [watch, deviceValues, draftKey, templateId, defaultValues]);

  async function discardDraft() {
    if (!(await confirmDiscard())) return;
    deviceValues.setValue(draftKey, null);
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable={kind === 'guide'}
      title={`Edit ${TEMPLATE_KINDS[kind].label.toLowerCase()}`}
      subtitle={hasDraft ? 'Draft kept on this device' : undefined}
      actions={
        hasDraft && (
          <Button
            label="Discard"
            accessibilityLabel="Discard draft"
            variant="plain"
            isCompact
            onPress={discardDraft}
          />
        )
      }
      footer={<SubmitButton form={form} label="Save" isDisabled={isUploading} />}
    >
      <BodyFields
        control={control}
        isUploading={isUploading}
        onUploadingChange={setIsUploading}
        header={
          <>
            <TextField control={control} name="title" label="Title" />
            {kind !== 'itinerary' && (
              <PlaceField
                control={control}
                name="destination"
                label="Destination (optional)"
                isClearable
              />
            )}
          </>
        }
        footer={
          <VisibilityField
            control={control}
            privateLabel={kind === 'guide' ? 'Only me (draft)' : undefined}
          />
        }
      />
    </Screen>
  );
}

function TemplateLoader({ templateId, kind }) {
  const { deviceValues } = useSession();
  const [defaultValues, setDefaultValues] = useState(
    () =>
      deviceValues.getValue(getTemplateDraftKey(templateId))?.values ??
      (Object.hasOwn(TEMPLATE_KINDS, kind) ? convertTemplateToValues({ kind }) : null),
  );
  const { template, query } = useTemplate(defaultValues ? {} : { templateId });
  if (defaultValues)
    return <TemplateEditor templateId={templateId} defaultValues={defaultValues} />;
  if (template && !query.isFetching) setDefaultValues(convertTemplateToValues(template));
  return (
    <Screen title="Template">
      <LoadState query={query} subject="This template" />
    </Screen>
  );
}

/** With the parameter `kind`, `templateId` is the id of a new template. */
export function TemplateEditorScreen({ route: { params } }) {
  return <TemplateLoader key={params.templateId} {...params} />;
}
