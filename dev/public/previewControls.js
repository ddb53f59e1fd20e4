// The controls beside the phone frame. Each sets one condition of the simulated phone.
const PERMISSION_CHOICES = {
  'Not asked yet': 'undetermined',
  Allowed: 'granted',
  Denied: 'denied',
};
const CONTROLS = [
  {
    key: 'connectionType',
    label: 'Connection',
    choices: {
      'Wi-Fi': 'wifi',
      'Mobile data': 'cellular',
      VPN: 'vpn',
      Unknown: 'unknown',
      'Airplane mode': 'none',
    },
  },
  {
    key: 'position',
    label: 'Position',
    choices: {
      Bangkok: { lat: 13.737, lng: 100.5604 },
      Vientiane: { lat: 17.9647, lng: 102.6069 },
      'Da Nang': { lat: 16.0612, lng: 108.2269 },
      Seoul: { lat: 37.5665, lng: 126.978 },
      'No GPS fix': null,
    },
  },
  {
    key: 'locationPermission',
    label: 'Location permission',
    choices: { Allowed: 'granted', ...PERMISSION_CHOICES },
  },
  { key: 'photoPermission', label: 'Photo permission', choices: PERMISSION_CHOICES },
  { key: 'notificationPermission', label: 'Notification permission', choices: PERMISSION_CHOICES },
  {
    key: 'deviceLock',
    label: 'Biometrics or passcode',
    choices: { Succeeds: 'accepts', Fails: 'rejects', 'Not set up': 'none' },
  },
  { key: 'isInForeground', label: 'App state', choices: { Foreground: true, Background: false } },
  { key: 'isSmallScreen', label: 'Screen', choices: { '390 × 844': false, '320 × 568': true } },
];

const frame = document.querySelector('iframe');
const conditions = {};

const createElement = (tagName, properties) =>
  Object.assign(document.createElement(tagName), properties);

function createControl({ key, label, choices }) {
  const select = createElement('select');
  select.append(...Object.keys(choices).map((choice) => new Option(choice)));
  select.value = sessionStorage.getItem(key) ?? select.value;

  function applyChoice() {
    sessionStorage.setItem(key, select.value);
    conditions[key] = choices[select.value];
    frame.classList.toggle('small', Boolean(conditions.isSmallScreen));
    frame.contentWindow.majungSimulator?.setState({ [key]: conditions[key] });
  }
  select.addEventListener('change', applyChoice);
  applyChoice();

  const labelElement = createElement('label', { textContent: label });
  labelElement.append(select);
  return labelElement;
}

function renderEvents({ notifications, openedUrls, tapNotification }) {
  const notificationButtons = notifications.map((notification) =>
    createElement('button', {
      textContent: [notification.date?.toLocaleString(), notification.title, notification.body]
        .filter(Boolean)
        .join(' · '),
      onclick: () => tapNotification(notification),
    }),
  );
  const links = openedUrls.map((url) =>
    createElement('a', { href: url, target: '_blank', textContent: url }),
  );
  document.querySelector('#events').replaceChildren(...notificationButtons, ...links);
}

const sampleTripButton = createElement('button', {
  textContent: 'Load sample passports and trip',
  async onclick() {
    await frame.contentWindow.majungStoreSampleTrip();
    frame.src = '/entry';
  },
});

document.querySelector('#controls').append(...CONTROLS.map(createControl), sampleTripButton);
window.majungPreview = {
  conditions,
  onSimulatorReady: (simulator) => simulator.subscribe(renderEvents),
};
frame.src = '/';
