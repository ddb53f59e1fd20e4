import { render, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import '../../locales/index.js';
import PagedList from './PagedList.js';

jest.mock('../../hooks/useConnection.js', () => ({ useIsOnline: () => true }));

function SheetList(listProps) {
  return <FlatList testID="list" {...listProps} />;
}

test("another list does not get FlashList's scroll anchoring option", () => {
  render(
    <PagedList ListComponent={SheetList} query={{ data: [{ id: 1 }] }} renderItem={() => null} />,
  );
  expect(screen.getByTestId('list').props.maintainVisibleContentPosition).toBeUndefined();
});
