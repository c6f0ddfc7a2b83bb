import { assertCondition } from '@roamfold/domain/errors';
import { MAX_IDEA_COUNT } from '@roamfold/domain/itinerary';
import {
  convertTemplateToValues,
  listNewTripMutations,
  listTemplateDayIds,
  listUnscheduledItems,
} from '@roamfold/domain/templates';
import { formatCount } from '@roamfold/domain/text';
import { addDaysToDate, getDayCount, isCalendarDate } from '@roamfold/domain/time';
import { getDateRangeProblem } from '@roamfold/domain/trips';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/Button';
import { Field, PickerButton } from '../../../components/form/Field';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/States';
import { getErrorMessage } from '../../../services/errorMessages';
import { LoadState } from '../../social/components/LoadState';
import { useOwnTemplates, useTemplate } from '../hooks/useTemplates';
import { describeTemplate, TEMPLATE_KINDS } from '../templateKinds';

function OwnTemplateList({ onSelect }) {
  const templates = useOwnTemplates()?.filter(({ kind }) => kind !== 'guide');
  if (!templates) return <LoadState query={{}} subject="The list" rowCount={3} rowHeight={56} />;
  if (templates.length === 0) {
    return (
      <EmptyState
        icon="albums-outline"
        title="No templates yet"
        message="Save any trip as a template, or find one in the Library."
      />
    );
  }
  return (
    <View>
      {templates.map((template) => (
        <ListRow
          key={template.id}
          icon={TEMPLATE_KINDS[template.kind].icon}
          title={template.title}
          subtitle={describeTemplate(template)}
          onPress={() => onSelect({ templateId: template.id })}
        />
      ))}
    </View>
  );
}

/** A prefilled stop keeps its template days, so they follow it when the route is changed. */
function listTripDayIds({ isJourney, stops, startDate, endDate }) {
  if (isJourney) return stops.flatMap(({ dayIds }) => dayIds);
  const hasDates =
    [startDate, endDate].every(isCalendarDate) && !getDateRangeProblem(startDate, endDate);
  return listTemplateDayIds(hasDates ? getDayCount(startDate, endDate) : 0);
}

function describeDayDifference(template, dayIds) {
  if (!template?.dayCount || dayIds.length === 0) return null;
  const { length } = listUnscheduledItems(convertTemplateToValues(template).dayDocuments, dayIds);
  if (length > 0) {
    const limitText = length > MAX_IDEA_COUNT ? `, up to ${MAX_IDEA_COUNT}` : '';
    return `Your trip leaves out part of the template, so ${formatCount(length, 'item')} will go to Ideas${limitText}.`;
  }
  const extraDayCount = dayIds.length - template.dayCount;
  return (
    extraDayCount > 0 &&
    `Your trip is longer than the template, so it has ${formatCount(extraDayCount, 'free day')}.`
  );
}

/**
 * The optional template of New Trip's `form`, which it prefills. `ref` gets
 * `listMutations(tripArguments)`, which returns undefined while no template is chosen.
 */
export function TemplateField({ ref, form, initialLocator = {}, isJourney, onJourneyChange }) {
  const [locator, setLocator] = useState(initialLocator);
  const [isChoosing, setIsChoosing] = useState(false);
  const prefilledTitleRef = useRef('');
  const { template, query } = useTemplate(locator);
  const [stops, startDate, endDate] = useWatch({
    control: form.control,
    name: ['stops', 'startDate', 'endDate'],
  });
  const dayIds = listTripDayIds({ isJourney, stops, startDate, endDate });
  const dayDifference = describeDayDifference(template, dayIds);
  const setValue = (name, value) =>
    form.setValue(name, value, { shouldValidate: form.getFieldState(name).invalid });

  function proposeEndDate() {
    if (!template?.dayCount || !isCalendarDate(startDate)) return;
    setValue('endDate', addDaysToDate(startDate, template.dayCount - 1));
  }

  const prefillForm = useEffectEvent(() => {
    if (!template) return;
    const values = convertTemplateToValues(template);
    const isItinerary = template.kind === 'itinerary';
    if (isItinerary || !form.getValues('destination')) setValue('destination', values.destination);
    if (!isItinerary) return;
    if (form.getValues('title') === prefilledTitleRef.current) setValue('title', values.title);
    prefilledTitleRef.current = values.title;
    setValue('stops', values.stops);
    onJourneyChange(values.stops.length > 1);
    if (!endDate) proposeEndDate();
  });
  const handleStartDateChange = useEffectEvent(proposeEndDate);
  useEffect(() => prefillForm(), [template?.id, template?.revision]);
  useEffect(() => handleStartDateChange(), [startDate]);

  useImperativeHandle(ref, () => ({
    listMutations(tripArguments) {
      if (!locator.templateId) return undefined;
      assertCondition(
        template,
        'template-not-loaded',
        `template ${locator.templateId} is not loaded`,
      );
      return listNewTripMutations(template, tripArguments, dayIds);
    },
  }));

  function selectTemplate(nextLocator) {
    setIsChoosing(false);
    setLocator(nextLocator);
  }

  return (
    <Field
      label="Template (optional)"
      hint={template && !dayDifference && describeTemplate(template)}
      error={!template && query.error && getErrorMessage(query.error)}
    >
      <Row gap="xs">
        <View style={styles.picker}>
          <PickerButton
            label="Template"
            icon="albums-outline"
            text={template?.title}
            placeholder={query.isFetching ? 'Loading…' : 'Start from a template'}
            onPress={() => setIsChoosing(true)}
          />
        </View>
        {locator.templateId && (
          <IconButton icon="close" label="Clear template" onPress={() => setLocator({})} />
        )}
      </Row>
      {dayDifference && <Banner tone="accent" message={dayDifference} />}
      <Sheet isOpen={isChoosing} title="Your templates" onClose={() => setIsChoosing(false)}>
        <OwnTemplateList onSelect={selectTemplate} />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ picker: { flex: 1 } });
