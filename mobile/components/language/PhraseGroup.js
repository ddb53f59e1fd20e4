import RowGroup from '../ui/RowGroup.js';
import PhraseRow from './PhraseRow.js';

export default function PhraseGroup({ phrases, getNote, style }) {
  return (
    <RowGroup style={style}>
      {phrases.map((phrase) => (
        <PhraseRow key={phrase.id} phrase={phrase} note={getNote?.(phrase)} />
      ))}
    </RowGroup>
  );
}
