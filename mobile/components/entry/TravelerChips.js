import { toAlpha2Code } from '@majung/common/rules/countryNames.js';
import { formatPassportName } from '@majung/common/rules/passport.js';
import { StyleSheet } from 'react-native';
import ChipGroup from '../ui/ChipGroup.js';

const MAX_FULL_NAME_LENGTH = 16;

/** A family shares its surname, so a long name is shortened to the given names. */
function formatShortName(passport) {
  const fullName = formatPassportName(passport);
  return fullName.length > MAX_FULL_NAME_LENGTH && passport.givenNames
    ? passport.givenNames
    : fullName;
}

/** Switches between `passports` by id. It is absent when there is no choice. */
export default function TravelerChips({ passports, value, onChange }) {
  if (passports.length < 2) return null;
  const options = passports.map((passport) => ({
    value: passport.id,
    label: formatShortName(passport),
    countryCode: toAlpha2Code(passport.nationality),
    style: styles.chip,
  }));
  return <ChipGroup isScrollable options={options} value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  chip: { maxWidth: 200 },
});
