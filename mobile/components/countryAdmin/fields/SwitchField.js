import RowGroup from '../../ui/RowGroup.js';
import SwitchRow from '../../ui/SwitchRow.js';

export default function SwitchField({ label, hint, value, onChange }) {
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} value={value} onChange={onChange} />
    </RowGroup>
  );
}
