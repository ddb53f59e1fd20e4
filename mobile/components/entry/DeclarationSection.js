import { countFilledFields } from '@majung/common/rules/declarationAnswers.js';
import { useLocale } from '../../hooks/useLocale.js';
import RowGroup from '../ui/RowGroup.js';
import SectionHeader from '../ui/SectionHeader.js';
import Tag from '../ui/Tag.js';
import DeclarationFieldRow from './DeclarationFieldRow.js';

function ProgressTag({ fields }) {
  const { t } = useLocale();
  const counts = countFilledFields(fields);
  if (counts.totalCount === 0) return <Tag tone="neutral" label={t('declaration.optional')} />;
  const label = t('declaration.filledCount', counts);
  const isComplete = counts.filledCount === counts.totalCount;
  return isComplete ? <Tag icon="checkmark" label={label} /> : <Tag tone="neutral" label={label} />;
}

export default function DeclarationSection({ section, onAnswerChange }) {
  const { t, language } = useLocale();
  const tag = section.isReferenceOnly ? (
    <Tag tone="neutral" label={t('declaration.referenceOnly')} />
  ) : (
    <ProgressTag fields={section.fields} />
  );
  return (
    <>
      <SectionHeader title={section.title[language]} trailing={tag} />
      <RowGroup>
        {section.fields.map((field) => (
          <DeclarationFieldRow
            key={field.key}
            field={field}
            onChange={onAnswerChange && ((text) => onAnswerChange(field.key, text))}
          />
        ))}
      </RowGroup>
    </>
  );
}
