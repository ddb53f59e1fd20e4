import { useLocale } from '../../hooks/useLocale.js';
import { useShortPronunciation } from '../../hooks/useShortPronunciation.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Divider from '../ui/Divider.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import MixedScriptText from './MixedScriptText.js';

export default function ExampleCard({ example }) {
  const { language } = useLocale();
  const pronunciation = useShortPronunciation(example);
  return (
    <Card gap="md">
      <Column gap="xxs">
        <AppText variant="subheading" selectable>
          {example.text}
        </AppText>
        {Boolean(pronunciation) && (
          <AppText variant="captionStrong" color="primaryText">
            {pronunciation}
          </AppText>
        )}
        <AppText color="textSecondary">{example.sourceText}</AppText>
      </Column>
      <Divider />
      <Row gap="md">
        <Illustration name="light-bulb" size={28} />
        <Column flex={1}>
          <MixedScriptText variant="caption" text={example.explanation[language]} />
        </Column>
      </Row>
    </Card>
  );
}
