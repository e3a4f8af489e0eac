import PropTypes from 'prop-types';
import { useLocale } from '../../hooks/useLocale';
import { field } from '../../theme';
import { isDay, today } from '../../utils/calendarDate';
import { EARLIEST_VISIT } from '../../utils/listEntry';

export default function DayPicker({ date, onPick }) {
  const { t } = useLocale();
  return (
    <input
      type="date"
      aria-label={t('entry.precision.day')}
      min={EARLIEST_VISIT}
      max={today()}
      // Uncontrolled, because a year passes through 0002 and 0020 as it is typed.
      defaultValue={isDay(date) ? date : ''}
      onChange={({ target }) => target.value && onPick(target.value)}
      style={{ ...field, borderStyle: 'solid', boxSizing: 'border-box', fontFamily: 'system-ui' }}
    />
  );
}

DayPicker.propTypes = { date: PropTypes.string, onPick: PropTypes.func.isRequired };
