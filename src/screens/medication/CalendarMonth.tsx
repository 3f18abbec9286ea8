import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package's index also loads its agenda, timeline and list views.
import Calendar from 'react-native-calendars/src/calendar';

import type { Dose } from '../../../server/src/domain/doses';
import type { LocalDate } from '../../../server/src/domain/records';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { getDayAdherence } from '../../lib/medication/adherence';
import { WEEKDAYS } from '../../lib/medication/scheduleText';
import { AdherenceMark } from './AdherenceMark';

const MARK_SIZE = 34;
const MAX_DAY_TEXT_SCALE = 1.2;
const DAY_TEXT_COLORS = { all: 'surface', partial: 'text', none: 'danger' } as const;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** The days share the card's whole width, so that each touch target is as wide as it can be. */
const CALENDAR_STYLE = { paddingLeft: 0, paddingRight: 0 };

interface CalendarMonthProps {
  firstDate: LocalDate;
  today: LocalDate;
  doses: Dose[];
  onDayPress(date: LocalDate): void;
}

// The library memoizes each day, and passes it none of our props.
const MonthContext = createContext<CalendarMonthProps | null>(null);

function WeekdayHeader(): ReactElement {
  const { t } = useTranslation('medication');
  return (
    <View aria-hidden className="flex-row pb-1">
      {WEEKDAYS.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          color="muted"
          maxScale={MAX_DAY_TEXT_SCALE}
          className="flex-1 text-center"
        >
          {t(`weekdays.${weekday}`)}
        </Text>
      ))}
    </View>
  );
}

function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const { t } = useTranslation('medication');
  const { formatDate } = useFormatter();
  const month = useContext(MonthContext);
  if (!month || !dateData) return null;

  const { dateString: date, day } = dateData;
  const adherence = getDayAdherence(month.doses, date, month.today);
  const dateText = formatDate(date, 'dayWithWeekday');
  const isToday = date === month.today;
  return (
    <Pressable
      role="button"
      aria-label={
        adherence
          ? t('calendar.dayLabel', { date: dateText, mark: t(`calendar.marks.${adherence}`) })
          : dateText
      }
      disabled={date > month.today}
      onPress={() => month.onDayPress(date)}
      className="h-touch w-full items-center justify-center active:opacity-70"
    >
      {isToday && <View className="absolute size-[41px] rounded-full border-2 border-accent" />}
      {adherence && (
        <View className="absolute">
          <AdherenceMark adherence={adherence} size={MARK_SIZE} />
        </View>
      )}
      <Text
        weight={adherence || isToday ? 'medium' : 'regular'}
        color={adherence ? DAY_TEXT_COLORS[adherence] : 'muted'}
        maxScale={MAX_DAY_TEXT_SCALE}
      >
        {day}
      </Text>
    </Pressable>
  );
}

export function CalendarMonth(props: CalendarMonthProps): ReactElement {
  return (
    <MonthContext.Provider value={props}>
      <View className="-mx-4">
        <Calendar
          // Changing the month of a mounted calendar announces it in English.
          key={props.firstDate}
          current={props.firstDate}
          hideExtraDays
          style={CALENDAR_STYLE}
          theme={CALENDAR_THEME}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
        />
      </View>
    </MonthContext.Provider>
  );
}
