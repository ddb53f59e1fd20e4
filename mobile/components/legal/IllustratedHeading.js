import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';

export default function IllustratedHeading({ illustration, title }) {
  return (
    <Row gap="md">
      <Illustration name={illustration} size={30} />
      <Column flex={1}>
        <AppText variant="subheading" role="heading">
          {title}
        </AppText>
      </Column>
    </Row>
  );
}
