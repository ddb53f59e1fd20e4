import { LEGAL_DOCUMENT_BY_ID } from '@majung/common/content/legal/index.js';
import LegalContent from '../../components/legal/LegalContent.js';
import SupportCard from '../../components/legal/SupportCard.js';
import ErrorState from '../../components/ui/ErrorState.js';
import Row from '../../components/ui/Row.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import Tag from '../../components/ui/Tag.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function LegalDocumentScreen({ route }) {
  const { t, language, formatDate } = useLocale();
  const legalDocument = LEGAL_DOCUMENT_BY_ID.get(route.params.id);
  if (!legalDocument) {
    return (
      <Screen>
        <ErrorState error={{ code: 'NOT_FOUND' }} />
      </Screen>
    );
  }

  const date = formatDate(legalDocument.effectiveDate);
  return (
    <Screen title={legalDocument.title[language]}>
      <ScreenScrollView>
        <LegalContent content={legalDocument}>
          <Row>
            <Tag icon="calendar-outline" label={t('legal.effectiveDate', { date })} />
          </Row>
        </LegalContent>
        <SupportCard />
      </ScreenScrollView>
    </Screen>
  );
}
