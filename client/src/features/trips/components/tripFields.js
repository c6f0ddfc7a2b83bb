import { formatCount } from '@roamfold/domain/text';
import { formatWeekdayDate, getDayCount, isCalendarDate } from '@roamfold/domain/time';
import { STYLE_TAGS } from '@roamfold/domain/tripForms';
import { getDateRangeProblem } from '@roamfold/domain/trips';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field } from '../../../components/form/Field';
import { ChoiceField, DateField } from '../../../components/form/fields';
import { Row } from '../../../components/Stack';

function describeDateRange(startDate, endDate) {
  if (![startDate, endDate].every(isCalendarDate) || getDateRangeProblem(startDate, endDate))
    return null;
  const dates = [...new Set([startDate, endDate])].map(formatWeekdayDate).join(' to ');
  return `${formatCount(getDayCount(startDate, endDate), 'day')}, ${dates}`;
}

export function DateRangeFields({ form }) {
  const { control } = form;
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  // A range error is shown on the end date, but either date can correct it.
  const revalidateEndDate = () => form.getFieldState('endDate').invalid && form.trigger('endDate');
  return (
    <Field hint={describeDateRange(startDate, endDate)}>
      <Row align="flex-start">
        <DateField
          control={control}
          name="startDate"
          label="Start date"
          onChange={revalidateEndDate}
          style={styles.date}
        />
        <DateField
          control={control}
          name="endDate"
          label="End date"
          minDate={startDate}
          style={styles.date}
        />
      </Row>
    </Field>
  );
}

/** `extraTags` are offered too, so that a trip's own tags stay editable. */
export function StyleTagsField({ control, extraTags = [] }) {
  const options = [...new Set([...STYLE_TAGS, ...extraTags])].map((tag) => ({
    value: tag,
    label: tag,
  }));
  return (
    <ChoiceField
      control={control}
      name="styleTags"
      label="Travel style (optional)"
      options={options}
      isMultiple
    />
  );
}

const styles = StyleSheet.create({ date: { flex: 1 } });
