/** Returns EmptyState's props for a search that matches nothing. */
export function buildNoResultsState(t) {
  return {
    illustration: 'magnifying-glass-tilted-left',
    title: t('states.noResultsTitle'),
    message: t('states.noResultsMessage'),
  };
}
