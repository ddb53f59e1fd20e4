import PhraseCategoryScreen from '../../screens/language/PhraseCategoryScreen.js';
import PhraseDisplayScreen from '../../screens/language/PhraseDisplayScreen.js';
import PhraseScreen from '../../screens/language/PhraseScreen.js';
import QuizScreen from '../../screens/language/QuizScreen.js';

export default [
  { name: 'Phrase', component: PhraseScreen, path: 'phrases/:id' },
  { name: 'PhraseCategory', component: PhraseCategoryScreen, path: 'phrasebook/:id' },
  { name: 'PhraseDisplay', component: PhraseDisplayScreen, options: { animation: 'fade' } },
  { name: 'Quiz', component: QuizScreen, options: { animation: 'slide_from_bottom' } },
];
