import { useState, type ReactElement } from 'react';
import { toYearMonth, type LocalDate } from '../../domain/dates';
import { useFormatter } from '../../providers/RuntimeProvider';
import { Calendar } from '../controls/Calendar';
import { Sheet } from './Sheet';

interface DateSheetProps {
  title: string;
  value: LocalDate | null;
  isSelectable?: (date: LocalDate) => boolean;
  onSelect: (date: LocalDate) => unknown;
  onClose: () => void;
}

export function DateSheet({
  title,
  value,
  isSelectable,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const { today } = useFormatter();
  const [month, setMonth] = useState(toYearMonth(value ?? today));

  function selectDate(date: LocalDate): unknown {
    onClose();
    return onSelect(date);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Calendar
        month={month}
        onMonthChange={setMonth}
        selectedDate={value}
        isSelectable={isSelectable}
        onSelect={selectDate}
        hasFixedHeight
      />
    </Sheet>
  );
}
