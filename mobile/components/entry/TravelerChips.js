import { toAlpha2Code } from '@majung/common/rules/countryNames.js';
import { formatPassportName } from '@majung/common/rules/passport.js';
import { StyleSheet } from 'react-native';
import ChipGroup from '../ui/ChipGroup.js';

/** Switches between `passports` by id. It is absent when there is no choice. */
export default function TravelerChips({ passports, value, onChange }) {
  if (passports.length < 2) return null;
  const options = passports.map((passport) => ({
    value: passport.id,
    label: formatPassportName(passport),
    countryCode: toAlpha2Code(passport.nationality),
    style: styles.chip,
  }));
  return <ChipGroup isScrollable options={options} value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  chip: { maxWidth: 200 },
});
