import { useLocale } from '../../hooks/useLocale.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import MixedScriptText from './MixedScriptText.js';

export default function Explanation({ example }) {
  const { language } = useLocale();
  return (
    <Row gap="md">
      <Illustration name="light-bulb" size={28} />
      <Column flex={1}>
        <MixedScriptText variant="caption" text={example.explanation[language]} />
      </Column>
    </Row>
  );
}
