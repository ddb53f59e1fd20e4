import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useLocale } from '../../../hooks/useLocale.js';
import DateTimeSheet from '../../../modals/DateTimeSheet.js';
import { spacing } from '../../../theme/index.js';
import AppText from '../../ui/AppText.js';
import Button from '../../ui/Button.js';
import Chip from '../../ui/Chip.js';
import IconButton from '../../ui/IconButton.js';
import LabeledField from '../../ui/LabeledField.js';
import Row from '../../ui/Row.js';
import RowGroup from '../../ui/RowGroup.js';
import SwitchRow from '../../ui/SwitchRow.js';
import Tag from '../../ui/Tag.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];
const DEFAULT_PERIOD = { opensAt: '10:00', closesAt: '22:00' };
const MAX_PERIODS_PER_DAY = 3;

function assignPeriods(periods, weekdays) {
  return weekdays.flatMap((weekday) => periods.map((period) => ({ ...period, weekday })));
}

export const DEFAULT_HOURS = assignPeriods([DEFAULT_PERIOD], WEEKDAYS);

function TimeChip({ title, value, onChange }) {
  const { formatTimeOfDay } = useLocale();
  const sheet = useDisclosure();
  const label = formatTimeOfDay(value);
  return (
    <>
      <Chip label={label} aria-label={`${title}, ${label}`} onPress={sheet.open} />
      {sheet.isOpen && (
        <DateTimeSheet
          mode="time"
          title={title}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

function PeriodRow({ day, period, onChange, children }) {
  const { t } = useLocale();
  const renderChip = (name) => (
    <TimeChip
      title={t(`businessForm.${name}`, { day })}
      value={period[name]}
      onChange={(time) => onChange({ ...period, [name]: time })}
    />
  );
  return (
    <Row gap="none" style={styles.period}>
      <Row gap="xs" wraps flex={1}>
        {renderChip('opensAt')}
        <AppText color="textSecondary">–</AppText>
        {renderChip('closesAt')}
        {period.closesAt <= period.opensAt && <Tag tone="info" label={t('businessForm.nextDay')} />}
      </Row>
      {children}
    </Row>
  );
}

function DayEditor({ day, periods, onChange }) {
  const { t } = useLocale();
  const isOpen = periods.length > 0;
  const handleAddPress = () =>
    onChange([...periods, { opensAt: periods.at(-1).closesAt, closesAt: '00:00' }]);

  return (
    <View>
      <SwitchRow
        title={day}
        subtitle={!isOpen && t('stores.dayOff')}
        value={isOpen}
        onChange={() => onChange(isOpen ? [] : [DEFAULT_PERIOD])}
      />
      {periods.map((period, index) => (
        <PeriodRow
          key={index}
          day={day}
          period={period}
          onChange={(changedPeriod) =>
            onChange(periods.map((other) => (other === period ? changedPeriod : other)))
          }
        >
          {index === 0 ? (
            <IconButton
              icon="add-circle-outline"
              label={t('businessForm.addPeriod', { day })}
              disabled={periods.length >= MAX_PERIODS_PER_DAY}
              onPress={handleAddPress}
            />
          ) : (
            <IconButton
              icon="remove-circle-outline"
              color="danger"
              label={t('businessForm.removePeriod', { day })}
              onPress={() => onChange(periods.filter((other) => other !== period))}
            />
          )}
        </PeriodRow>
      ))}
    </View>
  );
}

function WeekEditor({ hours, onChange }) {
  const { t } = useLocale();
  const listPeriods = (weekday) => hours.filter((period) => period.weekday === weekday);
  const openWeekdays = WEEKDAYS.filter((weekday) => listPeriods(weekday).length > 0);

  function handleDayChange(weekday, periods) {
    onChange([
      ...hours.filter((period) => period.weekday !== weekday),
      ...assignPeriods(periods, [weekday]),
    ]);
  }

  return (
    <RowGroup>
      {WEEKDAYS.map((weekday) => (
        <View key={weekday}>
          <DayEditor
            day={t(`businessForm.weekdays.${weekday}`)}
            periods={listPeriods(weekday)}
            onChange={(periods) => handleDayChange(weekday, periods)}
          />
          {weekday === openWeekdays[0] && (
            <Button
              isSmall
              variant="secondary"
              icon="copy-outline"
              label={t('businessForm.copyHours')}
              style={styles.copyButton}
              onPress={() => onChange(assignPeriods(listPeriods(weekday), openWeekdays))}
            />
          )}
        </View>
      ))}
    </RowGroup>
  );
}

export default function HoursFields({ control }) {
  const { t } = useLocale();
  const { value: hours, onChange } = useController({ control, name: 'hours' }).field;
  return (
    <>
      <LabeledField
        hint={t('businessForm.hoursHint')}
        error={hours?.length === 0 && t('businessForm.hoursRequired')}
      >
        <RowGroup>
          <SwitchRow
            title={t('businessForm.alwaysOpen')}
            value={hours === null}
            onChange={(isAlwaysOpen) => onChange(isAlwaysOpen ? null : DEFAULT_HOURS)}
          />
        </RowGroup>
      </LabeledField>
      {hours && <WeekEditor hours={hours} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  period: { marginTop: -spacing.xs, marginBottom: spacing.sm },
  copyButton: { marginBottom: spacing.md },
});
