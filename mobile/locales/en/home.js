export default {
  home: {
    betaLabel: 'Beta: send feedback',
    greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
    namedGreetings: {
      morning: 'Good morning, {{name}}',
      afternoon: 'Good afternoon, {{name}}',
      evening: 'Good evening, {{name}}',
    },
    shortcuts: {
      EntryPrep: 'Entry Prep',
      CountryInfo: 'Country Info',
      Stores: 'Stores',
      Emergency: 'Emergency',
    },
    rates: 'Exchange rates',
    calculator: 'Calculator',
    noPinnedPairsTitle: 'Keep your rates at hand',
    noPinnedPairsMessage: 'Star a pair in Exchange to see it here.',
    offlineTitle: 'Rates arrive once you’re online',
    offlineMessage: 'Entry Prep, Country Info and Emergency work without a connection.',
    weekForecast: '7 days',
    noForecast: 'No forecast',
  },
};
