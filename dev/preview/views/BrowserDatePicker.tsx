import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '@footing/domain/dates';
import type { DatePickerProps } from '../../../src/platform/views';

const LOCALE = 'en-US';
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

export function BrowserDatePicker({
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);
  const [month, setMonth] = useState(() => startOfMonth(parseCalendarDate(value)));
  const days = eachDayOfInterval({ start: startOfWeek(month), end: endOfMonth(month) });

  function renderDay(day: Date): ReactElement {
    const date = toCalendarDate(day);
    if (day < month) {
      return <span key={date} />;
    }
    return (
      <button
        key={date}
        aria-label={day.toLocaleDateString(LOCALE, { dateStyle: 'long' })}
        aria-pressed={date === selectedDate}
        disabled={minimumDate !== undefined && date < minimumDate}
        onClick={() => setSelectedDate(date)}
      >
        {day.getDate()}
      </button>
    );
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <div className="calendar-backdrop" onClick={onCancel}>
        <div className="calendar" onClick={event => event.stopPropagation()}>
          <header>
            <h2>{month.toLocaleDateString(LOCALE, { month: 'long', year: 'numeric' })}</h2>
            <button aria-label="Previous month" onClick={() => setMonth(addMonths(month, -1))}>
              ‹
            </button>
            <button aria-label="Next month" onClick={() => setMonth(addMonths(month, 1))}>
              ›
            </button>
          </header>
          <div className="calendar-days">
            {WEEKDAY_NAMES.map(name => (
              <span key={name}>{name}</span>
            ))}
            {days.map(renderDay)}
          </div>
          <footer>
            <button onClick={onCancel}>Cancel</button>
            <button onClick={() => onConfirm(selectedDate)}>Done</button>
          </footer>
        </div>
      </div>
    </Modal>
  );
}
