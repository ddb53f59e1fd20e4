import { useShortPronunciation } from '../../hooks/useShortPronunciation.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Divider from '../ui/Divider.js';
import Explanation from './Explanation.js';

export default function ExampleCard({ example }) {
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
      <Explanation example={example} />
    </Card>
  );
}
