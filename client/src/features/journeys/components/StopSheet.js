import { formatCount } from '@roamfold/domain/text';
import { addDaysToDate, formatWeekdayDate } from '@roamfold/domain/time';
import { IconButton } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { createId } from '../../../services/ids';
import { TRANSPORT_OPTIONS } from '../journeyTexts';

const insertElement = (list, index, element) => [
  ...list.slice(0, index),
  element,
  ...list.slice(index),
];

function StopDays({ dayIds, startDate, dayDocuments, canAddDay, onChange }) {
  return (
    <Field label="Days" hint="A removed day’s items move to the day next to it.">
      {dayIds.map((dayId, index) => {
        const dateText = formatWeekdayDate(addDaysToDate(startDate, index));
        const itemCount = dayDocuments[dayId]?.items.length;
        return (
          <ListRow
            key={dayId}
            title={dateText}
            subtitle={itemCount ? formatCount(itemCount, 'item') : 'No plans'}
            trailing={
              <>
                <IconButton
                  variant="secondary"
                  icon="add"
                  label={`Insert a day before ${dateText}`}
                  isDisabled={!canAddDay}
                  onPress={() => onChange(insertElement(dayIds, index, createId()))}
                />
                <IconButton
                  variant="secondary"
                  icon="trash-outline"
                  label={`Remove ${dateText}`}
                  isDisabled={dayIds.length === 1}
                  onPress={() => onChange(dayIds.filter((id) => id !== dayId))}
                />
              </>
            }
          />
        );
      })}
    </Field>
  );
}

/** Edits `stops[stopIndex]`: its transport, its position in the route and its single days. */
export function StopSheet({ stops, stopIndex, onChange, onClose, ...dayProps }) {
  const stop = stops[stopIndex];
  const otherStops = stops.filter((other) => other !== stop);
  const updateStop = (fields) =>
    onChange(insertElement(otherStops, stopIndex, { ...stop, ...fields }));
  const moveStop = (offset) => onChange(insertElement(otherStops, stopIndex + offset, stop));
  const actions = [
    {
      label: 'Remove stop',
      icon: 'trash-outline',
      variant: 'danger',
      onPress: () => onChange(otherStops),
    },
    { label: 'Done', variant: 'primary', onPress: onClose },
  ];

  return (
    <Sheet title={stop.destinationName} footer={<ButtonRow actions={actions} />} onClose={onClose}>
      <ListRow
        title={`Stop ${stopIndex + 1} of ${stops.length}`}
        trailing={
          <>
            <IconButton
              variant="secondary"
              icon="arrow-up"
              label="Move earlier"
              isDisabled={stopIndex === 0}
              onPress={() => moveStop(-1)}
            />
            <IconButton
              variant="secondary"
              icon="arrow-down"
              label="Move later"
              isDisabled={stop === stops.at(-1)}
              onPress={() => moveStop(1)}
            />
          </>
        }
      />
      <Field label="Getting there">
        <ChipGroup
          label="Getting there"
          options={TRANSPORT_OPTIONS}
          value={stop.transport}
          onChange={(transport) => updateStop({ transport })}
        />
      </Field>
      {dayProps.dayDocuments && dayProps.startDate && (
        <StopDays
          {...dayProps}
          dayIds={stop.dayIds}
          onChange={(dayIds) => updateStop({ dayIds })}
        />
      )}
    </Sheet>
  );
}
